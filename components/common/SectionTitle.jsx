import { StyleSheet, View } from 'react-native';
import { TOUCH_TARGET } from '../../constants/theme';
import Text from './Text';

/** `action` is an optional TextButton. */
export default function SectionTitle({ title, action, style }) {
  return (
    <View style={[styles.row, style]}>
      <Text role="heading" variant="titleLarge" style={styles.title}>
        {title}
      </Text>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin cancels most of the card gap, which ties the title to the card below it.
  row: {
    minHeight: TOUCH_TARGET,
    marginBottom: -10,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  title: { flexShrink: 1 },
});
