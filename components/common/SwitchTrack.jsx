import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

/** The picture of a switch. Its parent is the control. */
export default function SwitchTrack({ value, disabled = false }) {
  const { colors } = useTheme();
  const trackStyle = value
    ? { alignItems: 'flex-end', backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.surfaceVariant, borderColor: colors.outline };
  const thumbStyle = value
    ? { backgroundColor: colors.onPrimary }
    : { backgroundColor: colors.outline, transform: [{ scale: 0.7 }] };

  return (
    <View style={[styles.track, trackStyle, disabled && styles.disabled]}>
      <View style={[styles.thumb, thumbStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: 50, padding: 2, borderRadius: 15, borderWidth: 1 },
  thumb: { width: 24, height: 24, borderRadius: 12 },
  disabled: { opacity: 0.4 },
});
