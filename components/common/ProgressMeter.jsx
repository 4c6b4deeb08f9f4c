import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';

/** `progress` is a fraction of 1. `label` names the meter for screen readers. */
export default function ProgressMeter({ progress, label }) {
  return (
    <View style={styles.track}>
      <ProgressBar
        aria-label={label}
        animatedValue={progress}
        progress={progress}
        style={styles.track}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: 4 },
});
