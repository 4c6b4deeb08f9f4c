import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { ROUTES } from '../constants/routes';
import { selectExpiredUser } from '../redux/slices/account';
import useAccount from './account/useAccount';
import useDaySchedule from './booking/useDaySchedule';
import useFairNavigation from './fair/useFairNavigation';
import { useDirectoryQuery, useFairQuery, useStudentBookingsQuery } from './queries';

export default function useMyDay(fairId) {
  const navigation = useNavigation();
  const { openTab } = useFairNavigation(fairId);
  const { user } = useAccount();
  const expiredUser = useSelector(selectExpiredUser);
  const fairQuery = useFairQuery(fairId);
  const directoryQuery = useDirectoryQuery(fairId);
  const bookingsQuery = useStudentBookingsQuery();
  const { appointments, visits, withdrawnFavorites } = useDaySchedule(fairId);

  const isStudent = user?.role === 'student';
  const dayQueries = isStudent ? [bookingsQuery, directoryQuery] : [directoryQuery];
  const hasAppointments = appointments.length > 0;
  const hasFavorites = visits.length + withdrawnFavorites.length > 0;
  const isEmpty = !hasAppointments && !hasFavorites;

  return {
    fair: fairQuery.data,
    // The part of the day that has loaded shows at once. Calling it empty takes both parts.
    requiredQueries: isEmpty ? [fairQuery, ...dayQueries] : [fairQuery],
    isIncomplete: dayQueries.some(({ data, isError }) => isError && data === undefined),
    freshnessQuery: dayQueries[0],
    appointments,
    visits,
    withdrawnFavorites,
    hasAppointments,
    hasFavorites,
    isEmpty,
    needsSignIn: hasAppointments && expiredUser !== null,
    canShareCalendar: hasAppointments && isStudent && fairQuery.data !== undefined,
    refreshDay: () => Promise.all(dayQueries.map(({ refetch }) => refetch())),
    browseEmployers: () => openTab(ROUTES.employerList),
    openSignIn: () => navigation.navigate(ROUTES.signIn),
  };
}
