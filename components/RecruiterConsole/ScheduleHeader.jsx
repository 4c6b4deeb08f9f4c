import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CARD_GAP } from '../../constants/theme';
import { Callout, SegmentedControl, StaleDataCallout } from '../common';
import ScheduleEmptyView from './ScheduleEmptyView';
import StatsCard from './StatsCard';

const VIEWS = ['bookings', 'slots'];

/** `schedule` is the result of `useTeamSchedule`. */
export default function ScheduleHeader({ schedule }) {
  const { t } = useTranslation('recruiter', { keyPrefix: 'console' });
  const { fair, bookings, bookingsQuery, slotsQuery, now } = schedule;

  return (
    <View style={styles.header}>
      <StaleDataCallout query={bookingsQuery} timezone={fair.timezone} />
      {schedule.isBookingOff && (
        <Callout tone="warning" title={t('bookingOffTitle')} body={t('bookingOffBody')} />
      )}
      <StatsCard bookings={bookings} slots={slotsQuery.data} now={now} />
      <SegmentedControl
        label={t('view')}
        options={VIEWS.map((value) => ({ value, label: t(`views.${value}`) }))}
        value={schedule.view}
        onChange={schedule.setView}
      />
      {schedule.items.length === 0 && <ScheduleEmptyView schedule={schedule} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: CARD_GAP },
});
