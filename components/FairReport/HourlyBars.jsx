import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { listAxisLabels } from '../../utils/fairReport';
import { formatTime } from '../../utils/fairTime';
import { Text } from '../common';

const MIN_BAR_HEIGHT = 3;
const MAX_BAR_HEIGHT = 64;
// A narrower bar has no room for a count of three digits.
const MAX_BARS_WITH_COUNTS = 11;
// The labels have only the width of their bars. Each bar has a full label for screen readers.
const LABEL_PROPS = { color: 'onSurfaceMuted', allowFontScaling: false, isTabular: true };

/** One bar for each of `hours`. A bar with `peakCount` bookings has the full height. */
export default function HourlyBars({ hours, peakCount, timezone }) {
  const { colors, tones } = useTheme();
  const { t } = useTranslation('report');
  const axisLabels = listAxisLabels(hours, timezone);
  const textAlign = axisLabels.length === hours.length ? 'center' : 'left';

  const getBarStyle = (count) => ({
    height: Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * count) / peakCount),
    backgroundColor: count === peakCount ? colors.primary : tones.brand.border,
  });

  return (
    <View style={styles.chart}>
      <View style={[styles.row, styles.bars]}>
        {hours.map(({ startsAt, bookingCount: count }) => (
          <View
            key={startsAt}
            accessible
            role="img"
            aria-label={t('chart.bar', { time: formatTime(startsAt, timezone), count })}
            style={styles.column}
          >
            {hours.length <= MAX_BARS_WITH_COUNTS && (
              <Text aria-hidden variant="labelSmall" style={styles.count} {...LABEL_PROPS}>
                {count}
              </Text>
            )}
            <View style={[styles.bar, getBarStyle(count)]} />
          </View>
        ))}
      </View>
      <View aria-hidden style={styles.row}>
        {axisLabels.map(({ text, barCount }, index) => (
          <Text
            key={index}
            variant="labelSmall"
            numberOfLines={1}
            style={{ flex: barCount, textAlign }}
            {...LABEL_PROPS}
          >
            {text}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: 6, marginHorizontal: -2 },
  row: { flexDirection: 'row' },
  bars: { height: MAX_BAR_HEIGHT + 16 },
  column: { flex: 1, justifyContent: 'flex-end', gap: 2 },
  count: { textAlign: 'center' },
  bar: { marginHorizontal: 2, borderRadius: 6 },
});
