import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { CONTROL_RADIUS } from '../../constants/theme';
import { getRemainingCapacity } from '../../utils/bookingRules';
import { formatTime } from '../../utils/fairTime';
import { Text, Touchable } from '../common';

// Each value is a key of `theme.colors`.
const OPEN_COLORS = { fill: 'surface', border: 'outlineVariant', text: 'onSurface' };
const BUSY_COLORS = { fill: 'surfaceVariant', border: 'surfaceVariant', text: 'onSurfaceVariant' };
const SELECTED_COLORS = { fill: 'primary', border: 'primary', text: 'onPrimary' };

export default function SlotTile({ slot, timezone, showsLength, isSelected, onPress }) {
  const { colors } = useTheme();
  const { t } = useTranslation('booking');
  const unselectedColors = slot.isBusy ? BUSY_COLORS : OPEN_COLORS;
  const { fill, border, text } = isSelected ? SELECTED_COLORS : unselectedColors;

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.tile, { backgroundColor: colors[fill], borderColor: colors[border] }]}
    >
      <Text variant="titleMedium" color={text} isTabular>
        {formatTime(slot.startsAt, timezone)}
      </Text>
      {showsLength && (
        <Text variant="bodySmall" color={text}>
          {t('minutes', { minutes: slot.minutes })}
        </Text>
      )}
      <Text variant="bodySmall" color={text}>
        {slot.isBusy ? t('busy') : t('spots', { count: getRemainingCapacity(slot) })}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    minHeight: 54,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 6,
    borderRadius: CONTROL_RADIUS,
    borderWidth: 1,
  },
});
