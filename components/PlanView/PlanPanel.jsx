import { ScrollView, StyleSheet } from 'react-native';
import { CARD_PADDING, CARD_RADIUS } from '../../constants/theme';
import useSurfaceStyle from '../../hooks/common/useSurfaceStyle';

/** The card under a PlanView. It scrolls when large text or the keyboard leaves too little room. */
export default function PlanPanel({ children, ...scrollViewProps }) {
  const surfaceStyle = useSurfaceStyle();

  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.panel, surfaceStyle]}
      contentContainerStyle={styles.content}
      {...scrollViewProps}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 0, maxHeight: '47%', borderRadius: CARD_RADIUS },
  content: { paddingHorizontal: CARD_PADDING },
});
