import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CARD_GAP } from '../../constants/theme';
import { CardSegment, SectionTitle, Text, TextButton } from '../common';
import BookingRow from './BookingRow';
import CurrentBookingCard from './CurrentBookingCard';
import SlotRow from './SlotRow';

/** Renders an item of utils/consoleItems.js. The list's first heading carries the filter. */
export default function ScheduleItem({ item, index, schedule }) {
  const { t } = useTranslation('recruiter');
  const { type, appointment, isFirst, isLast } = item;
  const { isOwnFilterEnabled, setIsOwnFilterEnabled } = schedule;

  if (type === 'heading') {
    const filterToggle = index === 0 && (
      <TextButton
        role="checkbox"
        aria-checked={isOwnFilterEnabled}
        icon={isOwnFilterEnabled ? 'checkbox' : 'square-outline'}
        label={t('console.onlyMine')}
        onPress={() => setIsOwnFilterEnabled(!isOwnFilterEnabled)}
      />
    );
    return (
      <SectionTitle
        title={t(`sections.${item.key}`)}
        action={filterToggle}
        style={styles.heading}
      />
    );
  }
  if (type === 'date') {
    return (
      <Text
        role="heading"
        variant="labelLarge"
        color="onSurfaceVariant"
        style={[styles.date, !isFirst && styles.followingDate]}
      >
        {item.dateText}
      </Text>
    );
  }
  if (type === 'currentBooking') {
    return <CurrentBookingCard booking={appointment} isFirst={isFirst} schedule={schedule} />;
  }
  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      {type === 'slot' ? (
        <SlotRow slot={appointment} schedule={schedule} />
      ) : (
        <BookingRow booking={appointment} schedule={schedule} />
      )}
    </CardSegment>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: 8, marginBottom: 2 },
  date: { marginBottom: 8 },
  followingDate: { marginTop: CARD_GAP },
});
