import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_RESUME_BYTES } from '../../constants/limits';
import { uploadResume } from '../../services/api/resumes.service';
import { showToast } from '../../services/toast';
import useAbortController from '../common/useAbortController';
import useFilePicker from '../common/useFilePicker';
import useProfileMutation from './useProfileMutation';

export default function useResumeUpload({ isReplacement }) {
  const { t } = useTranslation('profile', { keyPrefix: 'resume' });
  const pickFile = useFilePicker({ mimeTypes: ['application/pdf'], maxBytes: MAX_RESUME_BYTES });
  const [progress, setProgress] = useState(0);
  const { createSignal, abortRequest } = useAbortController();

  const mutation = useProfileMutation(uploadResume, {
    getUserChanges: (resume) => ({ resume }),
    showsErrorInline: true,
    // A replacement often has the same name, so the card alone would not show the change.
    onSuccess: () => isReplacement && showToast({ title: t('replaced'), body: t('replacedBody') }),
  });

  function startUpload(file) {
    setProgress(0);
    mutation.mutate({ file, signal: createSignal(), onProgress: setProgress });
  }

  return {
    progress,
    uploadingFile: mutation.isPending ? mutation.variables.file : null,
    uploadError: mutation.error,
    retryUpload: () => startUpload(mutation.variables.file),
    cancelUpload() {
      abortRequest();
      mutation.reset();
    },
    async chooseResume() {
      const file = await pickFile();
      if (file) startUpload(file);
    },
  };
}
