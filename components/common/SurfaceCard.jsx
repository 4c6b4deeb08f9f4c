import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { CARD_PADDING, CARD_RADIUS } from '../../constants/theme';
import useSurfaceStyle from '../../hooks/common/useSurfaceStyle';

export default function SurfaceCard({ style, ...viewProps }) {
  const { cardShadow } = useTheme();
  const surfaceStyle = useSurfaceStyle();

  return <View style={[styles.card, surfaceStyle, cardShadow, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  card: { gap: 12, padding: CARD_PADDING, borderRadius: CARD_RADIUS },
});
