import { StyleSheet, View } from 'react-native';

/** Flows tags or chips over as many lines as they need. */
export default function WrapRow({ style, ...viewProps }) {
  return <View style={[styles.row, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6, rowGap: 4 },
});
