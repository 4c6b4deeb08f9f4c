import { StyleSheet, View } from 'react-native';
import { CARD_GAP, CONTENT_INSETS } from '../../constants/theme';

/** The body of a screen with a PlanView. It does not scroll, so the plan receives every drag. */
export default function PlanStack({ children }) {
  return <View style={styles.stack}>{children}</View>;
}

const styles = StyleSheet.create({
  stack: { ...CONTENT_INSETS, flex: 1, gap: CARD_GAP, paddingBottom: CARD_GAP },
});
