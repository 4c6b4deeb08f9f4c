import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MAX_RESUME_BYTES } from '../../constants/limits';
import useResumeUpload from '../../hooks/account/useResumeUpload';
import useIsOnline from '../../hooks/common/useIsOnline';
import { getErrorMessage } from '../../utils/errorMessages';
import { formatFileSize } from '../../utils/text';
import {
  Button,
  Callout,
  IconTile,
  ListRow,
  ProgressMeter,
  SectionTitle,
  SurfaceCard,
} from '../common';
import CurrentResume from './CurrentResume';

export default function ResumeSection({ resume }) {
  const { t } = useTranslation('profile');
  const isOnline = useIsOnline();
  const { progress, uploadingFile, uploadError, chooseResume, retryUpload, cancelUpload } =
    useResumeUpload({
      isReplacement: resume !== null,
    });

  function renderCardContent() {
    if (uploadingFile) {
      return (
        <>
          <ListRow
            leading={<IconTile icon="cloud-upload-outline" tone="brand" size={44} />}
            title={uploadingFile.name}
            subtitle={t('resume.uploadProgress', { percent: Math.floor(progress * 100) })}
          />
          <ProgressMeter label={t('resume.uploading')} progress={progress} />
          <Button
            isCompact
            variant="outlined"
            label={t('common:cancelUpload')}
            onPress={cancelUpload}
            style={styles.cancelButton}
          />
        </>
      );
    }
    if (resume) {
      return <CurrentResume resume={resume} disabled={!isOnline} onReplace={chooseResume} />;
    }
    return (
      <>
        <ListRow
          leading={<IconTile icon="document-text-outline" tone="brand" size={44} />}
          title={t('resume.emptyTitle')}
          subtitle={t('resume.emptyBody', { size: formatFileSize(MAX_RESUME_BYTES) })}
        />
        <Button
          icon="cloud-upload-outline"
          label={t('resume.upload')}
          disabled={!isOnline}
          onPress={chooseResume}
        />
      </>
    );
  }

  return (
    <>
      <SectionTitle title={t('resume.title')} />
      <SurfaceCard style={styles.card}>{renderCardContent()}</SurfaceCard>
      {uploadError && (
        <Callout
          tone="error"
          title={getErrorMessage(uploadError)}
          action={uploadError.isRetryable && { label: t('common:tryAgain'), onPress: retryUpload }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The ListRow at the top has padding of its own.
  card: { gap: 0, paddingTop: 4 },
  cancelButton: { marginTop: 16 },
});
