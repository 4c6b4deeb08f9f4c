import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { ROUTES } from '../../constants/routes';
import { selectExpiredUser, updateUser } from '../../redux/slices/account';
import { fetchUser } from '../../services/api/accounts.service';
import { queryKeys } from '../../services/api/queryKeys';
import useServices from '../common/useServices';
import useAccount from './useAccount';
import { isAuthRoute } from './useAuthNavigation';

// Stored, so that a user who dismissed Sign in is not sent there again at each launch.
const EXPIRY_PROMPTED_KEY = 'isSessionExpiryPrompted';

/** Refreshes the stored user at launch, on foreground and on reconnect. */
function useUserRefresh() {
  const { httpClient, store } = useServices();
  const { user, ownerId } = useAccount();

  useQuery({
    queryKey: queryKeys.user(ownerId),
    async queryFn({ signal }) {
      const currentUser = await fetchUser(httpClient, { signal });
      store.dispatch(updateUser(currentUser));
      return currentUser;
    },
    enabled: user !== null,
    staleTime: 0,
    notifyOnChangeProps: [],
  });
}

/** Opens Sign in once for each expired session. */
function useExpiryPrompt() {
  const rootNavigation = useNavigation();
  const { storage, store } = useServices();
  const isSessionExpired = useSelector(selectExpiredUser) !== null;

  useEffect(() => {
    async function promptSignIn() {
      const wasPrompted = await storage.getItem(EXPIRY_PROMPTED_KEY);
      if (wasPrompted || !selectExpiredUser(store.getState())) return;
      if (!isAuthRoute(rootNavigation.getCurrentRoute())) rootNavigation.navigate(ROUTES.signIn);
      await storage.setItem(EXPIRY_PROMPTED_KEY, 'true');
    }

    if (isSessionExpired) promptSignIn();
    else storage.removeItem(EXPIRY_PROMPTED_KEY);
  }, [isSessionExpired, rootNavigation, storage, store]);
}

export default function useSessionMonitor() {
  useUserRefresh();
  useExpiryPrompt();
}
