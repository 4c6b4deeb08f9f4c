import { useTranslation } from 'react-i18next';
import { countBookableSpots } from '../../utils/candidates';
import { ProgressMeter, StatRow, SurfaceCard } from '../common';

/** `bookings` holds no cancelled booking. `slots` is undefined until it has loaded. */
export default function StatsCard({ bookings, slots, now }) {
  const { t } = useTranslation('recruiter');
  const openSpotCount = countBookableSpots(slots ?? [], now);
  const spotCount = bookings.length + openSpotCount;
  const getStateStat = (state) => ({
    value: bookings.filter((booking) => booking.state === state).length,
    label: t(`common:bookingStates.${state}`),
  });

  const stats = [
    { value: bookings.length, label: t('common:bookingStates.booked') },
    {
      value: slots ? openSpotCount : t('stats.unknown'),
      label: t('stats.openSpots', { count: openSpotCount }),
    },
    getStateStat('attended'),
    getStateStat('noShow'),
  ];

  return (
    <SurfaceCard>
      <StatRow stats={stats} />
      {slots && spotCount > 0 && (
        <ProgressMeter label={t('stats.meter')} progress={bookings.length / spotCount} />
      )}
    </SurfaceCard>
  );
}
