import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IMAGE_MIME_TYPES, MAX_IMAGE_BYTES } from '../constants/limits';
import { ROUTES } from '../constants/routes';
import { uploadFloorPlan } from '../services/api/floorPlan.service';
import { queryKeys } from '../services/api/queryKeys';
import { showToast } from '../services/toast';
import { countPlacements } from '../utils/planBooths';
import useAbortController from './common/useAbortController';
import useApiMutation from './common/useApiMutation';
import useFilePicker from './common/useFilePicker';
import useIsOnline from './common/useIsOnline';
import useServices from './common/useServices';
import useFairBooths from './floorPlan/useFairBooths';

export default function useFloorPlanSetup(fairId) {
  const { t } = useTranslation('boothEditor');
  const navigation = useNavigation();
  const { queryClient } = useServices();
  const isOnline = useIsOnline();
  const fairBooths = useFairBooths(fairId);
  const counts = countPlacements(fairBooths.booths);
  const pickFile = useFilePicker({ mimeTypes: IMAGE_MIME_TYPES, maxBytes: MAX_IMAGE_BYTES });
  const [unconfirmedFile, setUnconfirmedFile] = useState(null);
  const [progress, setProgress] = useState(0);
  const { createSignal, abortRequest } = useAbortController();

  const uploadMutation = useApiMutation(uploadFloorPlan, {
    invalidatedKeys: [queryKeys.fair(fairId), queryKeys.fairList()],
    onSuccess(fair) {
      queryClient.setQueryData(queryKeys.fairDetail(fairId), fair);
      showToast({ title: t('setup.uploaded') });
    },
  });

  function startUpload(file) {
    setUnconfirmedFile(null);
    setProgress(0);
    uploadMutation.mutate({ fairId, file, signal: createSignal(), onProgress: setProgress });
  }

  async function chooseImage() {
    const file = await pickFile();
    if (!file) return;
    if (counts.placedCount > 0) setUnconfirmedFile(file);
    else startUpload(file);
  }

  return {
    ...fairBooths,
    counts,
    isOnline,
    upload: uploadMutation.isPending
      ? { fileName: uploadMutation.variables.file.name, progress }
      : null,
    cancelUpload() {
      abortRequest();
      uploadMutation.reset();
    },
    uploadButtonProps: {
      disabled: !isOnline,
      isLoading: uploadMutation.isPending,
      onPress: chooseImage,
    },
    replaceDialogProps: {
      visible: unconfirmedFile !== null,
      title: t('setup.replaceTitle'),
      body: t('setup.replaceBody', { count: counts.placedCount, fileName: unconfirmedFile?.name }),
      confirmLabel: t('setup.replaceConfirm'),
      onConfirm: () => startUpload(unconfirmedFile),
      onDismiss: () => setUnconfirmedFile(null),
    },
    openEditor: (employerId) => navigation.navigate(ROUTES.boothEditor, { fairId, employerId }),
    openRoster: () => navigation.navigate(ROUTES.employerRoster, { fairId }),
  };
}
