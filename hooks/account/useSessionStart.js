import { adoptGuestData } from '../../redux/actions';
import { GUEST_OWNER_ID, selectOwnerId, setGuestDataPromptOpen } from '../../redux/slices/account';
import { openSession } from '../../services/account/sessionLifecycle';
import useServices from '../common/useServices';
import useAuthNavigation from './useAuthNavigation';

/** The steps after the server has accepted a sign-in or sign-up. */
export default function useSessionStart() {
  const services = useServices();
  const { leaveAuthScreens } = useAuthNavigation();

  async function enterAccount({ token, user }, { isNewAccount = false } = {}) {
    const { store } = services;
    const formerOwnerId = selectOwnerId(store.getState());
    const wasGuest = formerOwnerId === GUEST_OWNER_ID;
    const isStudent = user.role === 'student';

    await openSession(services, { token, user });
    if (isStudent && wasGuest) {
      store.dispatch(isNewAccount ? adoptGuestData(user.id) : setGuestDataPromptOpen(true));
    }
    // Screens that another account left open can still show its data.
    const keepsOpenScreens = isStudent && (wasGuest || formerOwnerId === user.id);
    leaveAuthScreens(user, { keepsOpenScreens });
  }

  return { enterAccount };
}
