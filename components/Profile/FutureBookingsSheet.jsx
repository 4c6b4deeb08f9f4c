import { useTranslation } from 'react-i18next';
import { ROUTES } from '../../constants/routes';
import useNow from '../../hooks/common/useNow';
import useFairNavigation from '../../hooks/fair/useFairNavigation';
import { formatTimestamp } from '../../utils/fairTime';
import { joinDetails } from '../../utils/text';
import { EmployerLogo, ListRow, RowGroup, Sheet, Text } from '../common';

function FutureBookingRow({ booking, onOpen }) {
  const { fairId, fairName, employerName, startsAt, timezone } = booking;
  const { openTab } = useFairNavigation(fairId);
  const now = useNow();

  function openMyDay() {
    onOpen();
    openTab(ROUTES.myDay);
  }

  return (
    <ListRow
      leading={<EmployerLogo name={employerName} size={40} />}
      title={employerName}
      subtitle={joinDetails([formatTimestamp(startsAt, timezone, now), fairName])}
      onPress={openMyDay}
    />
  );
}

/** Leads to the `bookings` that keep a résumé from being deleted. */
export default function FutureBookingsSheet({ visible, bookings, onDismiss }) {
  const { t } = useTranslation('profile');

  return (
    <Sheet visible={visible} title={t('resume.inUseTitle')} onDismiss={onDismiss}>
      <Text color="onSurfaceVariant">{t('resume.inUseBody')}</Text>
      <RowGroup>
        {bookings.map((booking) => (
          <FutureBookingRow key={booking.id} booking={booking} onOpen={onDismiss} />
        ))}
      </RowGroup>
    </Sheet>
  );
}
