import { StyleSheet } from 'react-native';
import { TextButton } from '../common';

/** A TextButton at the end of a DetailSection. */
export default function SectionButton(buttonProps) {
  return <TextButton style={styles.button} {...buttonProps} />;
}

const styles = StyleSheet.create({
  // The touch target is taller than its label, so it takes the place of the surrounding gaps.
  button: { alignSelf: 'flex-start', marginTop: -4, marginBottom: -10 },
});
