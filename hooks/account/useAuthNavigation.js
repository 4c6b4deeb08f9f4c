import { CommonActions, useNavigation } from '@react-navigation/native';
import { ROUTES } from '../../constants/routes';
import { getBookingEntryRoute } from '../fair/useFairNavigation';
import useBookingDetour from './useBookingDetour';

const AUTH_ROUTE_NAMES = [ROUTES.signIn, ROUTES.signUp, ROUTES.passwordReset];
const DETOUR_ROUTE_NAMES = [...AUTH_ROUTE_NAMES, ROUTES.profile, ROUTES.bookTime];
const HOME_STACK = [{ name: ROUTES.home }];

export function isAuthRoute(route) {
  return AUTH_ROUTE_NAMES.includes(route.name);
}

/** Moves into, between and out of the authentication screens, keeping a booking detour. */
export default function useAuthNavigation() {
  const navigation = useNavigation();
  const params = useBookingDetour()?.params;

  function replaceStack(getRoutes) {
    navigation.dispatch((state) => {
      const routes = getRoutes(state.routes);
      return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
    });
  }

  /** With `keepsOpenScreens`, the screens that led to signing in stay in the stack. */
  function leaveAuthScreens(user, { keepsOpenScreens }) {
    const continuesBooking =
      params !== undefined && user.role === 'student' && navigation.isFocused();
    const closedNames = continuesBooking ? DETOUR_ROUTE_NAMES : AUTH_ROUTE_NAMES;
    replaceStack((routes) => [
      ...(keepsOpenScreens ? routes.filter(({ name }) => !closedNames.includes(name)) : HOME_STACK),
      ...(continuesBooking ? [{ name: getBookingEntryRoute(user), params }] : []),
    ]);
  }

  return {
    leaveAuthScreens,
    openAuthScreen: (routeName, email) => navigation.navigate(routeName, { ...params, email }),
    switchAuthScreen: (routeName, email) => navigation.replace(routeName, { ...params, email }),
    resetToHome: () => replaceStack(() => HOME_STACK),
  };
}
