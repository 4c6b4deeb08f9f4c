import { StyleSheet, View } from 'react-native';
import { Text } from '../common';

/** A titled part of a card. */
export default function DetailSection({ title, children }) {
  return (
    <View style={styles.section}>
      <Text role="heading" variant="titleMedium">
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 6 },
});
