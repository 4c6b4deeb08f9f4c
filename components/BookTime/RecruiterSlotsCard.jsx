import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useIsNarrowScreen from '../../hooks/common/useIsNarrowScreen';
import { groupByFairDate } from '../../utils/appointmentDates';
import { joinDetails } from '../../utils/text';
import { InitialsAvatar, ListRow, SurfaceCard, Text } from '../common';
import SlotTile from './SlotTile';

const CELL_PADDING = 4;

/** `slots` belong to one recruiter and are sorted by start time. */
export default function RecruiterSlotsCard({ fair, slots, selectedSlotId, onSelectSlot }) {
  const { t } = useTranslation('booking');
  // Just under a half or a third, so that rounding cannot wrap the last column.
  const cellStyle = { minWidth: useIsNarrowScreen() ? '49.9%' : '33.3%' };
  const [{ recruiterName, recruiterTitle }] = slots;
  const lengths = slots.map(({ minutes }) => minutes);
  const shortest = Math.min(...lengths);
  const longest = Math.max(...lengths);
  const hasMixedLengths = shortest !== longest;
  const lengthText = hasMixedLengths
    ? t('minutesRange', { shortest, longest })
    : t('minutes', { minutes: shortest });

  return (
    <SurfaceCard style={styles.card}>
      <ListRow
        leading={<InitialsAvatar name={recruiterName} />}
        title={recruiterName}
        subtitle={joinDetails([recruiterTitle, lengthText])}
      />
      {groupByFairDate(fair, slots, (slot) => slot.startsAt).map(({ dateText, items }) => (
        <Fragment key={dateText}>
          {dateText !== '' && (
            <Text role="heading" variant="labelLarge" color="onSurfaceVariant" style={styles.date}>
              {dateText}
            </Text>
          )}
          <View
            role="radiogroup"
            aria-label={joinDetails([recruiterName, dateText])}
            style={styles.grid}
          >
            {items.map((slot) => (
              <View key={slot.id} style={[styles.cell, cellStyle]}>
                <SlotTile
                  slot={slot}
                  timezone={fair.timezone}
                  showsLength={hasMixedLengths}
                  isSelected={slot.id === selectedSlotId}
                  onPress={() => onSelectSlot(slot)}
                />
              </View>
            ))}
          </View>
        </Fragment>
      ))}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: 4, paddingBottom: 8 },
  date: { paddingTop: 4, paddingBottom: 8 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -CELL_PADDING },
  cell: { paddingHorizontal: CELL_PADDING, paddingBottom: 2 * CELL_PADDING },
});
