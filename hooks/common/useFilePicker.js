import { useTranslation } from 'react-i18next';
import { showToast } from '../../services/toast';
import { formatFileSize } from '../../utils/text';
import useServices from './useServices';

/** Returns a function that resolves to the picked file, or to null if cancelled or refused. */
export default function useFilePicker({ mimeTypes, maxBytes }) {
  const { files } = useServices();
  const { t } = useTranslation();

  function refuseFile(title) {
    showToast({ tone: 'error', title });
    return null;
  }

  return async function pickFile() {
    const file = await files
      .pickFile(mimeTypes)
      .catch(() => refuseFile(t('errors:file_unavailable')));
    if (file?.size > maxBytes) {
      return refuseFile(t('fileTooLarge', { size: formatFileSize(maxBytes) }));
    }
    return file;
  };
}
