import { useTranslation } from 'react-i18next';
import useIsOnline from '../../hooks/common/useIsOnline';
import useAnnouncementComposer from '../../hooks/counselor/useAnnouncementComposer';
import {
  Button,
  ConfirmDialog,
  DisabledReason,
  ErrorCallout,
  SurfaceCard,
  TextField,
} from '../common';

export default function AnnouncementComposer({ fairId }) {
  const { t } = useTranslation('inbox', { keyPrefix: 'announcements' });
  const isOnline = useIsOnline();
  const { form, isSending, sendDialogProps, discardDialogProps } = useAnnouncementComposer(fairId);

  return (
    <SurfaceCard>
      <TextField
        label={t('titleLabel')}
        placeholder={t('titlePlaceholder')}
        {...form.getTextFieldProps('title', { nextName: 'body' })}
      />
      <TextField
        multiline
        label={t('bodyLabel')}
        placeholder={t('bodyPlaceholder')}
        hint={t('bodyHint')}
        {...form.getTextFieldProps('body')}
      />
      <ErrorCallout error={form.submitError} />
      {!isOnline && <DisabledReason text={t('offline')} />}
      <Button
        icon="megaphone-outline"
        label={t('send')}
        disabled={!isOnline}
        isLoading={isSending}
        onPress={form.submitForm}
      />
      <ConfirmDialog {...sendDialogProps} />
      <ConfirmDialog {...discardDialogProps} />
    </SurfaceCard>
  );
}
