import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { CARD_PADDING, CARD_RADIUS } from '../../constants/theme';
import useSurfaceStyle from '../../hooks/common/useSurfaceStyle';

/** One row of a VirtualList. Consecutive segments look like a single RowGroup. */
export default function CardSegment({ isFirst, isLast, children }) {
  const { backgroundColor, borderColor } = useSurfaceStyle();

  return (
    <View
      style={[
        styles.segment,
        { backgroundColor, borderColor },
        isFirst && styles.first,
        isLast ? styles.last : styles.overlap,
      ]}
    >
      {children}
      {!isLast && <Divider bold />}
    </View>
  );
}

const styles = StyleSheet.create({
  segment: { paddingHorizontal: CARD_PADDING, borderLeftWidth: 1, borderRightWidth: 1 },
  first: { borderTopWidth: 1, borderTopLeftRadius: CARD_RADIUS, borderTopRightRadius: CARD_RADIUS },
  // Extends 1 point under the next row, because FlashList can leave a 1-pixel gap between rows.
  overlap: { paddingBottom: 1, marginBottom: -1 },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: CARD_RADIUS,
    borderBottomRightRadius: CARD_RADIUS,
  },
});
