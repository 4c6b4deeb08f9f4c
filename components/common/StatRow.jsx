import { StyleSheet, View } from 'react-native';
import Text from './Text';

/** `stats` is an array of `{ value, label }`. */
export default function StatRow({ stats }) {
  return (
    <View style={styles.row}>
      {stats.map(({ value, label }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${value} ${label}`}
          style={styles.stat}
        >
          <Text variant="headlineSmall" isTabular>
            {value}
          </Text>
          <Text variant="bodySmall" color="onSurfaceMuted">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  stat: { flexGrow: 1, minWidth: '20%' },
});
