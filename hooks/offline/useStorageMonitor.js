import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../services/toast';
import useServices from '../common/useServices';
import useSaveFailure from './useSaveFailure';

const RETRY_INTERVAL_MS = 5000;

/** Gets the store's state onto the phone, and tells the user when that fails. */
export default function useStorageMonitor() {
  const { persistor, stateStorage } = useServices();
  const { t } = useTranslation('notes');
  const hasSaveFailed = useSaveFailure();

  // redux-persist writes on a timer, and timers stop in the background.
  useEffect(() => focusManager.subscribe(() => persistor.flush()), [persistor]);

  useEffect(() => {
    if (!hasSaveFailed) return undefined;
    showToast({ tone: 'error', title: t('saveFailed.title'), body: t('saveFailed.body') });
    const intervalId = setInterval(stateStorage.writeUnsavedValues, RETRY_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [hasSaveFailed, stateStorage, t]);
}
