import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { ScreenLayout, Text } from '../common';
import AuthHeader from './AuthHeader';
import BoothIllustration from './BoothIllustration';

const PANEL_RADIUS = 28;
const SHORT_WINDOW_HEIGHT = 700;

/** The branded frame of the authentication forms. `isCompact` leaves more room for a long form. */
export default function AuthLayout({ title, subtitle, isCompact = false, children }) {
  const { colors } = useTheme();
  const { height: windowHeight } = useWindowDimensions();
  const heroFill = { backgroundColor: colors.hero };

  return (
    <ScreenLayout header={<AuthHeader />}>
      <ScrollView keyboardShouldPersistTaps="handled">
        <View style={[styles.overscroll, heroFill, { top: -windowHeight, height: windowHeight }]} />
        <View style={[styles.hero, heroFill]}>
          <BoothIllustration height={isCompact || windowHeight < SHORT_WINDOW_HEIGHT ? 64 : 116} />
          <View style={styles.texts}>
            <Text
              role="heading"
              variant="headlineLarge"
              color="onHero"
              maxFontSizeMultiplier={1.5}
              style={styles.centered}
            >
              {title}
            </Text>
            <Text color="onHeroVariant" style={styles.centered}>
              {subtitle}
            </Text>
          </View>
        </View>
        <View style={[styles.panel, { backgroundColor: colors.background }]}>{children}</View>
      </ScrollView>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  // Keeps the hero joined to the header while iOS bounces at the top.
  overscroll: { position: 'absolute', left: 0, right: 0 },
  hero: { gap: 16, paddingBottom: 24 + PANEL_RADIUS },
  texts: { gap: 4, paddingHorizontal: 20 },
  centered: { textAlign: 'center' },
  panel: {
    gap: 14,
    marginTop: -PANEL_RADIUS,
    paddingHorizontal: 20,
    paddingVertical: 24,
    borderTopLeftRadius: PANEL_RADIUS,
    borderTopRightRadius: PANEL_RADIUS,
  },
});
