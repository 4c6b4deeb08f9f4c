import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

/** Its content uses the colors `onHero` and `onHeroVariant`. */
export default function HeroCard({ style, ...viewProps }) {
  const { colors } = useTheme();

  return <View style={[styles.card, { backgroundColor: colors.hero }, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  card: { gap: 12, padding: 20, borderRadius: 24 },
});
