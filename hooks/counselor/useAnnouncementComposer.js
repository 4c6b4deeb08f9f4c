import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createAnnouncement } from '../../services/api/announcements.service';
import { queryKeys } from '../../services/api/queryKeys';
import { showToast } from '../../services/toast';
import { announcementSchema, EMPTY_ANNOUNCEMENT } from '../../utils/announcementForm';
import useApiMutation from '../common/useApiMutation';
import useDiscardGuard from '../common/useDiscardGuard';
import useForm from '../common/useForm';

/** Submitting `form` opens the dialog of `sendDialogProps`, and confirming that sends it. */
export default function useAnnouncementComposer(fairId) {
  const { t } = useTranslation('inbox', { keyPrefix: 'announcements' });
  const [prompt, setPrompt] = useState(null);
  const sendMutation = useApiMutation(createAnnouncement, {
    invalidatedKeys: [queryKeys.announcements(fairId)],
    showsErrorInline: true,
  });

  /** A retry of the same text repeats its id, so that a lost response notifies nobody twice. */
  function sendAnnouncement({ title, body }) {
    const { isError, variables } = sendMutation;
    const isRetry = isError && variables.title === title && variables.body === body;
    const id = isRetry ? variables.id : randomUUID();
    return sendMutation.mutateAsync({ fairId, id, title, body });
  }

  const form = useForm({
    initialValues: EMPTY_ANNOUNCEMENT,
    validationSchema: announcementSchema,
    async onSubmit(values) {
      const announcement = announcementSchema.cast(values);
      const isConfirmed = await new Promise((resolve) => setPrompt({ announcement, resolve }));
      setPrompt(null);
      if (!isConfirmed) return;

      await sendAnnouncement(announcement);
      form.resetForm();
      showToast({ title: t('sent') });
    },
  });
  const { discardDialogProps } = useDiscardGuard(form.isDirty);

  return {
    form,
    isSending: sendMutation.isPending,
    discardDialogProps,
    sendDialogProps: {
      visible: prompt !== null,
      title: t('confirm.title'),
      body: t('confirm.body', { title: prompt?.announcement.title }),
      confirmLabel: t('confirm.action'),
      cancelLabel: t('confirm.cancel'),
      onConfirm: () => prompt.resolve(true),
      onDismiss: () => prompt.resolve(false),
    },
  };
}
