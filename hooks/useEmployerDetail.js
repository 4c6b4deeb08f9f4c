import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import favoritesSlice from '../redux/slices/favorites';
import notesSlice from '../redux/slices/notes';
import { showToast } from '../services/toast';
import { findHeldBooking, findOfferRestriction } from '../utils/bookingRules';
import { getFairPhase } from '../utils/fairTime';
import useAccount from './account/useAccount';
import useFairBookings from './booking/useFairBookings';
import useNow from './common/useNow';
import useServices from './common/useServices';
import useFairPrefetch from './fair/useFairPrefetch';
import useFairSubscription from './live/useFairSubscription';
import { useDirectoryQuery, useFairQuery, useStudentBookingsQuery } from './queries';

/** Returns `{ id, name }` from the student's own records, which outlive a directory item. */
function useRecordedEmployer(employerId) {
  // Tombstones and cancelled bookings count: the star can be removed here, and a withdrawal
  // cancels the employer's bookings.
  const favoritesByKey = useSelector(favoritesSlice.selectRecordsByKey);
  const notes = useSelector(notesSlice.selectLiveRecords);
  const { data: bookings = [] } = useStudentBookingsQuery();

  const namingRecord = [...Object.values(favoritesByKey), ...notes, ...bookings].find(
    (record) => record.employerId === employerId,
  );
  return namingRecord && { id: employerId, name: namingRecord.employerName };
}

export default function useEmployerDetail({ fairId, employerId }) {
  // A link opens this screen without the fair's tabs, which otherwise make these two calls.
  useFairPrefetch(fairId);
  useFairSubscription(fairId);

  const { t } = useTranslation('employers');
  const { system } = useServices();
  const { user } = useAccount();
  const now = useNow();
  const fairQuery = useFairQuery(fairId);
  const directoryQuery = useDirectoryQuery(fairId);
  const booking = findHeldBooking(useFairBookings(fairId), employerId);
  const recordedEmployer = useRecordedEmployer(employerId);

  const fair = fairQuery.data;
  const employer = directoryQuery.data?.find(({ id }) => id === employerId);
  const isFairOver = fair !== undefined && getFairPhase(fair, now) === 'past';
  const restriction = findOfferRestriction({ fair, employer, user, isFairOver });
  // Staff see what a student would, with the booking button disabled.
  const isStaff = restriction === 'staff';

  return {
    fairQuery,
    directoryQuery,
    employer,
    recordedEmployer,
    booking,
    restriction: isStaff ? undefined : restriction,
    isStaff,
    refreshEmployer: () => Promise.all([fairQuery.refetch(), directoryQuery.refetch()]),
    openWebsite: (url) =>
      system
        .openWebsite(url)
        .catch(() => showToast({ tone: 'error', title: t('detail.websiteFailed') })),
  };
}
