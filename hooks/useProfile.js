import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useSelector } from 'react-redux';
import { ROUTES } from '../constants/routes';
import { selectExpiredUser } from '../redux/slices/account';
import { queryKeys } from '../services/api/queryKeys';
import useAccount from './account/useAccount';
import useAuthNavigation from './account/useAuthNavigation';
import useBookingDetour from './account/useBookingDetour';
import useServices from './common/useServices';

export default function useProfile() {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { queryClient } = useServices();
  const { user, ownerId } = useAccount();
  const expiredUser = useSelector(selectExpiredUser);
  const bookingDetour = useBookingDetour();
  const { openAuthScreen } = useAuthNavigation();

  const isReadyToBook = Boolean(isFocused && bookingDetour && user?.resume);
  // `popTo` replaces this screen, unless the slots are already open under it.
  const continueBooking = useEffectEvent(() =>
    navigation.popTo(ROUTES.bookTime, bookingDetour.params),
  );

  useEffect(() => {
    if (isReadyToBook) continueBooking();
  }, [isReadyToBook]);

  return {
    user,
    expiredUser,
    bookingDetour,
    refreshAccount: () => queryClient.invalidateQueries({ queryKey: queryKeys.account(ownerId) }),
    openEditor: () => navigation.navigate(ROUTES.profileEditor),
    openResumeAccess: () => navigation.navigate(ROUTES.resumeAccess),
    openSignIn: () => openAuthScreen(ROUTES.signIn),
    openSignUp: () => openAuthScreen(ROUTES.signUp),
  };
}
