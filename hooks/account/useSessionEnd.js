import { closeSession } from '../../services/account/sessionLifecycle';
import { showToast } from '../../services/toast';
import useServices from '../common/useServices';
import useAuthNavigation from './useAuthNavigation';

/** Returns a function that clears the account from the phone and opens the guest's home screen. */
export default function useSessionEnd() {
  const services = useServices();
  const { resetToHome } = useAuthNavigation();

  return async function leaveAccount(toastTitle) {
    resetToHome();
    await closeSession(services);
    showToast({ title: toastTitle });
  };
}
