import { useTranslation } from 'react-i18next';
import { Tag } from '../common';

export default function FairBookingTag({ fair }) {
  const { t } = useTranslation('fairs');

  return fair.bookingEnabled ? (
    <Tag tone="brand" label={t('bookingAvailable')} />
  ) : (
    <Tag label={t('walkUpOnly')} />
  );
}
