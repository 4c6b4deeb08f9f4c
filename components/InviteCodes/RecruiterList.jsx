import { useTranslation } from 'react-i18next';
import useEmployerRecruiters from '../../hooks/counselor/useEmployerRecruiters';
import { joinDetails } from '../../utils/text';
import {
  ConfirmDialog,
  IconButton,
  InitialsAvatar,
  ListRow,
  LoadingSkeleton,
  RowGroup,
  SectionBoundary,
  SectionTitle,
} from '../common';

export default function RecruiterList({ employerId }) {
  const { t } = useTranslation('counselor', { keyPrefix: 'invites' });
  const { recruitersQuery, requestRemoval, removalDialogProps } = useEmployerRecruiters(employerId);
  const recruiters = recruitersQuery.data ?? [];

  return (
    <>
      <SectionTitle title={t('signedUp')} />
      <SectionBoundary
        query={recruitersQuery}
        skeleton={<LoadingSkeleton rowCount={2} />}
        errorTitle={t('recruitersFailed')}
      >
        <RowGroup>
          {recruiters.length === 0 && (
            <ListRow
              icon="people-outline"
              title={t('noRecruiters')}
              subtitle={t('noRecruitersDetail')}
            />
          )}
          {recruiters.map((recruiter) => (
            <ListRow
              key={recruiter.id}
              leading={<InitialsAvatar name={recruiter.displayName} size={36} />}
              title={recruiter.displayName}
              subtitle={joinDetails([recruiter.title, recruiter.email])}
              action={
                <IconButton
                  isPlain
                  color="error"
                  icon="person-remove-outline"
                  label={t('remove', { name: recruiter.displayName })}
                  onPress={() => requestRemoval(recruiter)}
                />
              }
            />
          ))}
        </RowGroup>
      </SectionBoundary>
      <ConfirmDialog {...removalDialogProps} />
    </>
  );
}
