import { useTranslation } from 'react-i18next';
import { SwitchRow } from '../common';

export default function FairBookingSwitch({ value, onChange }) {
  const { t } = useTranslation('counselor', { keyPrefix: 'booking' });

  return (
    <SwitchRow
      icon="calendar-outline"
      tone="brand"
      title={t('title')}
      subtitle={value ? t('on') : t('off')}
      value={value}
      onChange={onChange}
    />
  );
}
