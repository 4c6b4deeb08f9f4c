import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useTheme } from 'react-native-paper';
import useResumeViewer from '../../hooks/account/useResumeViewer';
import useIsOnline from '../../hooks/common/useIsOnline';
import { ListRow } from '../common';

/** A student's `resume` (`{ id, fileName }` or null), as a recruiter or counselor sees it. */
export default function ResumeRow({ resume }) {
  const { colors } = useTheme();
  const { t } = useTranslation('recruiter', { keyPrefix: 'resume' });
  const isOnline = useIsOnline();
  const { openResume, openingResumeId } = useResumeViewer();
  const isOpening = openingResumeId !== undefined;

  if (!resume) {
    return <ListRow icon="document-outline" title={t('none')} subtitle={t('noneDetail')} />;
  }
  return (
    <ListRow
      icon="document-text-outline"
      tone={isOnline ? 'brand' : 'neutral'}
      title={t('openFile')}
      subtitle={isOnline ? resume.fileName : t('offline')}
      trailing={isOpening && <ActivityIndicator aria-hidden color={colors.primary} />}
      aria-busy={isOpening}
      disabled={!isOnline}
      hasChevron={isOnline && !isOpening}
      onPress={() => openResume({ resumeId: resume.id, fileName: resume.fileName })}
    />
  );
}
