import { useTranslation } from 'react-i18next';
import BookingFooter from '../components/BookTime/BookingFooter';
import BookingSummarySheet from '../components/BookTime/BookingSummarySheet';
import RestrictionView from '../components/BookTime/RestrictionView';
import SlotOptions from '../components/BookTime/SlotOptions';
import {
  ErrorCallout,
  LoadingSkeleton,
  QueryBoundary,
  ScreenLayout,
  ScrollContent,
  StaleDataCallout,
} from '../components/common';
import useBookTime from '../hooks/useBookTime';
import { formatAppointmentStart } from '../utils/appointmentDates';
import { formatBooth, joinDetails } from '../utils/text';

export default function BookTimeScreen({ route }) {
  const { fairId, employerId } = route.params;
  const { t } = useTranslation('booking');
  const {
    requiredQueries,
    slotsQuery,
    fair,
    employer,
    restriction,
    heldBooking,
    usedBookingCount,
    slotOptions,
    confirmation,
    refreshTimes,
  } = useBookTime({ fairId, employerId });
  const { selectedSlot, refusal, selectSlot, openSummary } = confirmation;

  function renderFooter() {
    if (restriction) return null;
    // The refused slot may have been the last open one.
    if (slotOptions.length === 0) return refusal && <ErrorCallout error={refusal} />;
    const time = selectedSlot && formatAppointmentStart(fair, selectedSlot);
    return (
      <BookingFooter
        error={refusal}
        label={selectedSlot ? t('continue', { time }) : t('chooseTime')}
        disabled={!selectedSlot}
        onPress={openSummary}
      />
    );
  }

  return (
    <ScreenLayout
      title={t('title', { context: heldBooking && 'reschedule' })}
      subtitle={employer && joinDetails([employer.name, formatBooth(employer.boothCode)])}
      footer={renderFooter()}
    >
      <QueryBoundary
        query={requiredQueries}
        errorTitle={t('slotsFailed')}
        skeleton={<LoadingSkeleton blockHeights={[22, 200, 200]} rowCount={0} />}
      >
        {restriction ? (
          <RestrictionView fairId={fairId} employerId={employerId} restriction={restriction} />
        ) : (
          <>
            <ScrollContent onRefresh={refreshTimes}>
              <StaleDataCallout query={slotsQuery} timezone={fair.timezone} />
              <SlotOptions
                fair={fair}
                employerId={employerId}
                slotOptions={slotOptions}
                heldBooking={heldBooking}
                usedBookingCount={usedBookingCount}
                selectedSlotId={selectedSlot?.id}
                onSelectSlot={selectSlot}
              />
            </ScrollContent>
            <BookingSummarySheet
              fair={fair}
              employer={employer}
              heldBooking={heldBooking}
              confirmation={confirmation}
            />
          </>
        )}
      </QueryBoundary>
    </ScreenLayout>
  );
}
