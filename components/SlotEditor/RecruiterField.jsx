import { useTranslation } from 'react-i18next';
import useAccount from '../../hooks/account/useAccount';
import useRecruitersQuery from '../../hooks/recruiter/useRecruitersQuery';
import { SectionBoundary, SelectField } from '../common';

/** Offers the signed-in recruiter at once, and the teammates when they have loaded. */
export default function RecruiterField(fieldProps) {
  const { t } = useTranslation('recruiter', { keyPrefix: 'editor' });
  const { employerId, recruiterId, displayName, title } = useAccount().user;
  const recruitersQuery = useRecruitersQuery(employerId);

  const ownOption = {
    value: recruiterId,
    label: t('ownName', { name: displayName }),
    description: title,
  };
  const teammateOptions = (recruitersQuery.data ?? [])
    .filter(({ id }) => id !== recruiterId)
    .map((other) => ({ value: other.id, label: other.displayName, description: other.title }));

  return (
    <>
      <SelectField
        label={t('recruiter')}
        placeholder={t('chooseRecruiter')}
        options={[ownOption, ...teammateOptions]}
        {...fieldProps}
      />
      <SectionBoundary query={recruitersQuery} errorTitle={t('teamFailed')} />
    </>
  );
}
