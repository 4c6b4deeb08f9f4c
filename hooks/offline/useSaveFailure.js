import { useSyncExternalStore } from 'react';
import useServices from '../common/useServices';

/** Returns whether the phone's storage has refused the latest favorites, notes or settings. */
export default function useSaveFailure() {
  const { stateStorage } = useServices();
  return useSyncExternalStore(stateStorage.subscribe, stateStorage.hasWriteFailed);
}
