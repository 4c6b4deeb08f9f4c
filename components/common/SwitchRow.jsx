import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import ListRow from './ListRow';

/** The whole row is the switch, which gives it one large target and one screen reader stop. */
export default function SwitchRow({ value, onChange, disabled = false, ...rowProps }) {
  const { colors } = useTheme();
  const trackStyle = value
    ? { alignItems: 'flex-end', backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.surfaceVariant, borderColor: colors.outline };
  const thumbStyle = value
    ? { backgroundColor: colors.onPrimary }
    : { backgroundColor: colors.outline, transform: [{ scale: 0.7 }] };

  return (
    <ListRow
      role="switch"
      aria-checked={value}
      disabled={disabled}
      hasChevron={false}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, trackStyle, disabled && styles.disabled]}>
          <View style={[styles.thumb, thumbStyle]} />
        </View>
      }
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 50, padding: 2, borderRadius: 15, borderWidth: 1 },
  thumb: { width: 24, height: 24, borderRadius: 12 },
  disabled: { opacity: 0.4 },
});
