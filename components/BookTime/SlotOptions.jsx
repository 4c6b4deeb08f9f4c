import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MAX_BOOKINGS_PER_FAIR } from '../../constants/limits';
import { ROUTES } from '../../constants/routes';
import useFairNavigation from '../../hooks/fair/useFairNavigation';
import { formatAppointmentStart } from '../../utils/appointmentDates';
import { groupByKey } from '../../utils/grouping';
import { Callout, EmptyView, Tag, Text, WrapRow } from '../common';
import RecruiterSlotsCard from './RecruiterSlotsCard';
import WaitlistCard from './WaitlistCard';

export default function SlotOptions({
  fair,
  employerId,
  slotOptions,
  heldBooking,
  usedBookingCount,
  selectedSlotId,
  onSelectSlot,
}) {
  const { t } = useTranslation('booking');
  const { openTab } = useFairNavigation(fair.id);
  const slotsByRecruiterId = groupByKey(slotOptions, (slot) => slot.recruiterId);

  return (
    <>
      <WrapRow style={styles.captions}>
        <Text variant="bodySmall" color="onSurfaceMuted">
          {t('timezone', { timezone: fair.timezoneAbbreviation })}
        </Text>
        <Tag
          label={t('bookingsUsed', { usedCount: usedBookingCount, limit: MAX_BOOKINGS_PER_FAIR })}
        />
      </WrapRow>
      {heldBooking && (
        <Callout
          tone="success"
          title={t('currentBooking.title', { time: formatAppointmentStart(fair, heldBooking) })}
          body={t('currentBooking.body')}
        />
      )}
      {[...slotsByRecruiterId].map(([recruiterId, slots]) => (
        <RecruiterSlotsCard
          key={recruiterId}
          fair={fair}
          slots={slots}
          selectedSlotId={selectedSlotId}
          onSelectSlot={onSelectSlot}
        />
      ))}
      {!heldBooking && (
        <WaitlistCard fairId={fair.id} employerId={employerId} slotOptions={slotOptions} />
      )}
      {heldBooking && slotOptions.length === 0 && (
        <EmptyView
          icon="hourglass-outline"
          title={t('noOtherTimes.title')}
          body={t('noOtherTimes.body')}
          action={{ label: t('openMyDay'), onPress: () => openTab(ROUTES.myDay) }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  captions: { justifyContent: 'space-between' },
});
