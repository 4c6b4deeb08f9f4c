import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import useAppointmentActions from '../../hooks/booking/useAppointmentActions';
import useNow from '../../hooks/common/useNow';
import { formatAppointmentStart, groupByFairDate } from '../../utils/appointmentDates';
import { ConfirmDialog, RowGroup, SectionTitle } from '../common';
import AppointmentRow from './AppointmentRow';
import AppointmentSheet from './AppointmentSheet';

export default function AppointmentSection({ fair, appointments }) {
  const { t } = useTranslation('myDay');
  const now = useNow();
  const { appointment: selectedAppointment, ...actions } = useAppointmentActions(appointments, now);
  const days = groupByFairDate(fair, appointments, ({ booking }) => booking.startsAt);

  return (
    <>
      {days.map(({ dateText, items }) => (
        <Fragment key={dateText}>
          <SectionTitle title={dateText || t('appointments')} />
          <RowGroup>
            {items.map((appointment) => (
              <AppointmentRow
                key={appointment.booking.id}
                appointment={appointment}
                timezone={fair.timezone}
                now={now}
                onPress={() => actions.openSheet(appointment.booking)}
              />
            ))}
          </RowGroup>
        </Fragment>
      ))}
      {selectedAppointment && (
        <>
          <AppointmentSheet
            visible={actions.overlay === 'sheet'}
            fair={fair}
            appointment={selectedAppointment}
            changeRestriction={actions.changeRestriction}
            onCancelBooking={actions.requestCancellation}
            onDismiss={actions.closeOverlay}
          />
          <ConfirmDialog
            visible={actions.overlay === 'dialog'}
            title={t('cancellation.title')}
            body={t('cancellation.body', {
              time: formatAppointmentStart(fair, selectedAppointment.booking),
              employerName: selectedAppointment.employer.name,
            })}
            confirmLabel={t('cancellation.confirm')}
            cancelLabel={t('cancellation.dismiss')}
            isDestructive
            isLoading={actions.isCancelling}
            onConfirm={actions.confirmCancellation}
            onDismiss={actions.closeOverlay}
          />
        </>
      )}
    </>
  );
}
