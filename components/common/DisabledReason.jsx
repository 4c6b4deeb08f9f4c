import { StyleSheet } from 'react-native';
import Text from './Text';

/** Says why the adjacent buttons are disabled. */
export default function DisabledReason({ text }) {
  return (
    <Text aria-live="polite" variant="bodyMedium" color="onSurfaceVariant" style={styles.text}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  text: { textAlign: 'center' },
});
