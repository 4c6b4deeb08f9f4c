import { useTranslation } from 'react-i18next';
import useNow from '../../hooks/common/useNow';
import { getFairPhase } from '../../utils/fairTime';
import { Callout } from '../common';

/** Says whether `fair` takes bookings. While `isStale`, it omits the invitation to book. */
export default function BookingBanner({ fair, isStale = false }) {
  const { t } = useTranslation('employers');
  const now = useNow();

  if (fair.isCancelled) return <Callout tone="warning" title={t('banner.cancelled')} />;
  if (getFairPhase(fair, now) === 'past') {
    return <Callout icon="flag-outline" title={t('banner.ended')} />;
  }
  if (!fair.bookingEnabled) return <Callout title={t('banner.off')} body={t('banner.offBody')} />;
  if (isStale) return null;
  return <Callout tone="brand" icon="calendar-outline" title={t('banner.on')} />;
}
