import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { TOUCH_TARGET } from '../../constants/theme';
import useIsOnline from '../../hooks/common/useIsOnline';
import { Button, IconButton } from '../common';

/** Opens `resume` (`{ id, fileName }`) through `viewer`, the screen's `useResumeViewer`. */
export default function ResumeButton({ resume, studentName, viewer, hasLabel = false }) {
  const { colors } = useTheme();
  const { t } = useTranslation('recruiter', { keyPrefix: 'resume' });
  const label = t('open', { name: studentName });
  const isOpening = viewer.openingResumeId === resume.id;
  const buttonProps = {
    icon: 'document-text-outline',
    disabled: !useIsOnline(),
    onPress: () => viewer.openResume({ resumeId: resume.id, fileName: resume.fileName }),
  };

  if (hasLabel) {
    return (
      <Button
        isCompact
        tone="brand"
        label={t('title')}
        aria-label={label}
        isLoading={isOpening}
        style={styles.pill}
        {...buttonProps}
      />
    );
  }
  return isOpening ? (
    <ActivityIndicator aria-label={label} color={colors.primary} style={styles.spinner} />
  ) : (
    <IconButton isPlain color="primary" label={label} {...buttonProps} />
  );
}

const styles = StyleSheet.create({
  pill: { borderRadius: TOUCH_TARGET / 2 },
  spinner: { width: TOUCH_TARGET },
});
