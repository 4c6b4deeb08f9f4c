import { useTranslation } from 'react-i18next';
import useResumeDeletion from '../../hooks/account/useResumeDeletion';
import useResumeViewer from '../../hooks/account/useResumeViewer';
import { formatShortDate } from '../../utils/fairTime';
import { formatFileSize } from '../../utils/text';
import { Button, ButtonRow, ConfirmDialog, IconTile, ListRow } from '../common';
import FutureBookingsSheet from './FutureBookingsSheet';

export default function CurrentResume({ resume, disabled, onReplace }) {
  const { t } = useTranslation('profile');
  const { openResume, openingResumeId } = useResumeViewer();
  const { requestDeletion, bookingsSheetProps, deletionDialogProps } = useResumeDeletion();
  const details = t('resume.details', {
    size: formatFileSize(resume.sizeBytes),
    date: formatShortDate(resume.uploadedAt),
  });

  return (
    <>
      <ListRow
        leading={<IconTile icon="document-text-outline" tone="error" size={44} />}
        title={resume.fileName}
        subtitle={openingResumeId ? t('resume.opening') : details}
        disabled={disabled}
        hasChevron={!disabled}
        onPress={() => openResume({ resumeId: resume.id, fileName: resume.fileName })}
      />
      <ButtonRow>
        <Button
          isCompact
          variant="outlined"
          icon="cloud-upload-outline"
          label={t('resume.replace')}
          disabled={disabled}
          onPress={onReplace}
        />
        <Button
          isCompact
          tone="error"
          icon="trash-outline"
          label={t('common:delete')}
          disabled={disabled}
          onPress={requestDeletion}
        />
      </ButtonRow>
      <FutureBookingsSheet {...bookingsSheetProps} />
      <ConfirmDialog {...deletionDialogProps} />
    </>
  );
}
