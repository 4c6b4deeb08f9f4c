import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCREEN_MARGIN } from '../../constants/theme';
import ScreenHeader from './ScreenHeader';

/**
 * The frame of every screen: safe areas, keyboard avoidance, a header and a docked `footer`.
 * `header` replaces the default one that `title`, `subtitle` and `headerAction` describe.
 */
export default function ScreenLayout({ title, subtitle, headerAction, header, footer, children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  const footerColors = { backgroundColor: colors.surface, borderColor: colors.outlineVariant };

  // An edge-to-edge Android window is not resized for the keyboard, so both platforms pad.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: colors.background, paddingTop: insets.top }]}
    >
      {header ?? <ScreenHeader title={title} subtitle={subtitle} action={headerAction} />}
      <View style={styles.fill}>{children}</View>
      <View style={[{ paddingBottom: bottomInset }, footer && footerColors]}>
        {footer && <View style={[styles.footer, footerColors]}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  footer: { gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 12, borderTopWidth: 1 },
});
