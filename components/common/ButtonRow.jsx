import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

/** Lays out two buttons side by side, and stacks them when their labels do not fit. */
export default function ButtonRow({ children }) {
  return (
    <View style={styles.row}>
      {Children.toArray(children).map((button) => (
        <View key={button.key} style={styles.cell}>
          {button}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  cell: { flexGrow: 1, minWidth: '48%', maxWidth: '100%' },
});
