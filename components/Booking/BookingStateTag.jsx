import { useTranslation } from 'react-i18next';
import { Tag } from '../common';

const TONES_BY_STATE = {
  booked: 'brand',
  attended: 'success',
  noShow: 'warning',
  cancelled: 'neutral',
};

export default function BookingStateTag({ state }) {
  const { t } = useTranslation();

  return <Tag tone={TONES_BY_STATE[state]} label={t(`bookingStates.${state}`)} />;
}
