import { useTranslation } from 'react-i18next';
import { Button, ProgressMeter, Text } from '../common';

/** The upload's progress, or else the next step. `setup` is the result of useFloorPlanSetup. */
export default function SetupFooter({ setup }) {
  const { t } = useTranslation('boothEditor');
  const { upload, planSize, counts, uploadButtonProps, openRoster, openEditor } = setup;

  if (upload) {
    const uploadText = t('setup.uploading', { fileName: upload.fileName });
    return (
      <>
        <Text aria-live="polite" variant="labelLarge" numberOfLines={2}>
          {uploadText}
        </Text>
        <ProgressMeter label={uploadText} progress={upload.progress} />
        <Button
          isCompact
          variant="outlined"
          label={t('common:cancelUpload')}
          onPress={setup.cancelUpload}
        />
      </>
    );
  }
  if (!planSize) {
    return <Button icon="cloud-upload-outline" label={t('setup.upload')} {...uploadButtonProps} />;
  }
  if (counts.totalCount === 0)
    return <Button label={t('noEmployers.action')} onPress={openRoster} />;
  return <Button label={t('title')} onPress={() => openEditor()} />;
}
