import { StyleSheet, View } from 'react-native';
import useEqualColumns, { getColumnStyle } from '../../hooks/common/useEqualColumns';
import Text from './Text';

const MIN_COLUMN_GAP = 8;

/** `stats` is an array of `{ value, label }`. Four that don't fit in a row wrap as two and two. */
export default function StatRow({ stats }) {
  const { maxColumnCount, measureRow, measureContent } = useEqualColumns(MIN_COLUMN_GAP);
  const rowCount = Math.max(1, Math.ceil(stats.length / maxColumnCount));
  const columnStyle = getColumnStyle(Math.ceil(stats.length / rowCount));

  return (
    <View onLayout={measureRow} style={styles.row}>
      {stats.map(({ value, label }, index) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${value} ${label}`}
          style={columnStyle}
        >
          <View onLayout={(event) => measureContent(index, event)} style={styles.content}>
            <Text variant="headlineSmall" isTabular>
              {value}
            </Text>
            <Text variant="bodySmall" color="onSurfaceMuted">
              {label}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 8 },
  content: { alignSelf: 'flex-start' },
});
