import { useTranslation } from 'react-i18next';
import { sumBookableCapacity } from '../../utils/candidates';
import { ProgressMeter, StatRow, SurfaceCard } from '../common';

/** `bookings` holds no cancelled booking. `slots` is undefined until it has loaded. */
export default function StatsCard({ bookings, slots, now }) {
  const { t } = useTranslation('recruiter');
  const bookableCapacity = sumBookableCapacity(slots ?? [], now);
  const totalCapacity = bookings.length + bookableCapacity;
  const getStateStat = (state) => ({
    value: bookings.filter((booking) => booking.state === state).length,
    label: t(`common:bookingStates.${state}`),
  });

  const stats = [
    { value: bookings.length, label: t('common:bookingStates.booked') },
    {
      value: slots ? bookableCapacity : t('stats.unknown'),
      label: t('stats.openSpots', { count: bookableCapacity }),
    },
    getStateStat('attended'),
    getStateStat('noShow'),
  ];

  return (
    <SurfaceCard>
      <StatRow stats={stats} />
      {slots && totalCapacity > 0 && (
        <ProgressMeter label={t('stats.meter')} progress={bookings.length / totalCapacity} />
      )}
    </SurfaceCard>
  );
}
