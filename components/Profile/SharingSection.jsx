import { useTranslation } from 'react-i18next';
import useCounselorSharing from '../../hooks/account/useCounselorSharing';
import useResumeAccessQuery from '../../hooks/account/useResumeAccessQuery';
import useIsOnline from '../../hooks/common/useIsOnline';
import useNow from '../../hooks/common/useNow';
import { formatEmployerAccess, formatLatestAccess } from '../../utils/accountText';
import { ListRow, RowGroup, SectionTitle, SwitchRow } from '../common';

export default function SharingSection({ student, onOpenAccess }) {
  const { t } = useTranslation('profile', { keyPrefix: 'sharing' });
  const isOnline = useIsOnline();
  const now = useNow();
  const { isEnabled, isSaving, setIsEnabled } = useCounselorSharing(student);
  const { data: access } = useResumeAccessQuery();

  return (
    <>
      <SectionTitle title={t('title')} />
      <RowGroup>
        <SwitchRow
          icon="school-outline"
          title={t('counselors')}
          subtitle={isEnabled ? student.schoolName : t('counselorsOff')}
          value={isEnabled}
          disabled={!isOnline || isSaving}
          onChange={setIsEnabled}
        />
        <ListRow
          icon="business-outline"
          title={access ? formatEmployerAccess(access.readers) : t('employersUnknown')}
          subtitle={access ? formatLatestAccess(access.history, now) : t('historyUnknown')}
          onPress={onOpenAccess}
        />
      </RowGroup>
    </>
  );
}
