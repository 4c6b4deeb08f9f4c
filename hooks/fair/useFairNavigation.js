import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { ROUTES } from '../../constants/routes';
import useAccount from '../account/useAccount';

/** Returns the screen that `user` needs next in order to book. */
export function getBookingEntryRoute(user) {
  if (!user) return ROUTES.signIn;
  return user.resume ? ROUTES.bookTime : ROUTES.profile;
}

export function openFairTab(navigation, fairId, screen, params) {
  // `pop` returns to the fair's tabs if they are in the stack, and opens them otherwise.
  navigation.navigate(ROUTES.fairHome, { fairId, screen, params }, { pop: true });
}

export default function useFairNavigation(fairId) {
  const navigation = useNavigation();
  const { user } = useAccount();

  return useMemo(() => {
    const openTab = (screen, params) => openFairTab(navigation, fairId, screen, params);

    return {
      openTab,
      showOnMap: (employerId) => openTab(ROUTES.floorPlan, { employerId }),
      openEmployer: (employerId) =>
        navigation.navigate(ROUTES.employerDetail, { fairId, employerId }),
      openNoteEditor: (employerId, noteId) =>
        navigation.navigate(ROUTES.noteEditor, { fairId, employerId, noteId }),
      startBooking: (employerId) =>
        navigation.navigate(getBookingEntryRoute(user), { fairId, employerId }),
    };
  }, [fairId, navigation, user]);
}
