import { useTranslation } from 'react-i18next';
import { InitialsAvatar, ListRow, RowGroup, SectionTitle } from '../common';

export default function RecruiterSection({ recruiters }) {
  const { t } = useTranslation('employers');

  return (
    <>
      <SectionTitle title={t('detail.recruiters')} />
      <RowGroup>
        {recruiters.length === 0 && (
          <ListRow
            icon="people-outline"
            title={t('detail.noRecruiters')}
            subtitle={t('detail.noRecruitersBody')}
          />
        )}
        {recruiters.map(({ id, displayName, title }) => (
          <ListRow
            key={id}
            leading={<InitialsAvatar name={displayName} />}
            title={displayName}
            subtitle={title}
          />
        ))}
      </RowGroup>
    </>
  );
}
