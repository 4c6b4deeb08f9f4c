import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { MAX_NAME_LENGTH } from '../constants/limits';
import { ROUTES } from '../constants/routes';
import { fetchBookingPage } from '../services/api/bookings.service';
import { queryKeys } from '../services/api/queryKeys';
import { fetchStudentPage } from '../services/api/students.service';
import useAccount from './account/useAccount';
import useResumeViewer from './account/useResumeViewer';
import usePagedQuery from './common/usePagedQuery';
import useSearchText from './common/useSearchText';
import { useFairQuery } from './queries';

// Longer than for a local search, because each applied text is a request.
const SEARCH_DELAY_MS = 300;

/** `view` is 'students' or 'bookings'. `listQuery` holds the records of that view. */
export default function useStudents(fairId) {
  const navigation = useNavigation();
  const { ownerId } = useAccount();
  const [view, setView] = useState('students');
  const { searchText, appliedSearchText, setSearchText } = useSearchText(SEARCH_DELAY_MS);
  const search = [...appliedSearchText.trim()].slice(0, MAX_NAME_LENGTH).join('');

  const studentsQuery = usePagedQuery({
    queryKey: queryKeys.students(ownerId, search),
    fetchPage: fetchStudentPage,
    params: { search },
    enabled: view === 'students',
  });
  const bookingsQuery = usePagedQuery({
    queryKey: queryKeys.linkedBookings(ownerId, { fairId, search }),
    fetchPage: fetchBookingPage,
    params: { fairId, search },
    enabled: view === 'bookings',
  });

  return {
    fairQuery: useFairQuery(fairId),
    listQuery: view === 'students' ? studentsQuery : bookingsQuery,
    resumeViewer: useResumeViewer(),
    view,
    search,
    searchText,
    setView,
    setSearchText,
    openStudent: (student) => navigation.navigate(ROUTES.studentDetail, { student }),
  };
}
