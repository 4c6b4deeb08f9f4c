import { useTranslation } from 'react-i18next';
import useFairNavigation from '../../hooks/fair/useFairNavigation';
import { isOnFloorPlan } from '../../utils/planGeometry';
import AppointmentSummary from '../Booking/AppointmentSummary';
import { Button, ButtonRow, DisabledReason, Sheet } from '../common';

export default function AppointmentSheet({
  visible,
  fair,
  appointment: { booking, employer },
  changeRestriction,
  onCancelBooking,
  onDismiss,
}) {
  const { t } = useTranslation('myDay');
  const { openEmployer, showOnMap, startBooking } = useFairNavigation(fair.id);
  const isRestricted = changeRestriction !== undefined;

  function getLinkProps(openTarget) {
    return {
      isCompact: true,
      variant: 'outlined',
      onPress() {
        onDismiss();
        openTarget(employer.id);
      },
    };
  }

  return (
    <Sheet visible={visible} title={t('yourBooking')} onDismiss={onDismiss}>
      <AppointmentSummary fair={fair} employer={employer} appointment={booking} />
      <ButtonRow>
        <Button label={t('details')} {...getLinkProps(openEmployer)} />
        {isOnFloorPlan(fair, employer) && (
          <Button label={t('showOnMap')} {...getLinkProps(showOnMap)} />
        )}
      </ButtonRow>
      {isRestricted && <DisabledReason text={t(`changeRestrictions.${changeRestriction}`)} />}
      <ButtonRow>
        <Button label={t('reschedule')} disabled={isRestricted} {...getLinkProps(startBooking)} />
        <Button
          isCompact
          tone="error"
          label={t('cancellation.confirm')}
          disabled={isRestricted}
          onPress={onCancelBooking}
        />
      </ButtonRow>
    </Sheet>
  );
}
