import { useEffect } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useTheme } from 'react-native-paper';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { CARD_GAP, SCREEN_MARGIN, TOUCH_TARGET } from '../../constants/theme';
import Text from './Text';

const ENTRY_OFFSET = 160;
const DISMISS_DISTANCE = 80;
const DISMISS_VELOCITY = 800;
const TIMING = { duration: 200 };

/** `children` scroll, unless `hasOwnList`: then the panel is full height and they fill it. */
export default function SheetPanel({
  title,
  headerAction,
  footer,
  hasOwnList = false,
  onDismiss,
  children,
}) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(ENTRY_OFFSET);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => offset.set(withTiming(0, TIMING)), [offset]);

  const swipeGesture = Gesture.Pan()
    .activeOffsetY(8)
    .onUpdate((event) => offset.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      if (event.translationY > DISMISS_DISTANCE || event.velocityY > DISMISS_VELOCITY) {
        scheduleOnRN(onDismiss);
      }
      offset.set(withTiming(0, TIMING));
    });

  const panelStyle = {
    backgroundColor: colors.surface,
    marginTop: insets.top + TOUCH_TARGET,
    paddingBottom: insets.bottom,
  };

  return (
    <Animated.View
      onAccessibilityEscape={onDismiss}
      style={[styles.panel, hasOwnList && styles.fullHeight, panelStyle, offsetStyle]}
    >
      <GestureDetector gesture={swipeGesture}>
        <View collapsable={false} style={styles.header}>
          <View style={[styles.handle, { backgroundColor: colors.outlineVariant }]} />
          <View style={styles.titleRow}>
            <Text role="heading" variant="headlineSmall" numberOfLines={2} style={styles.title}>
              {title}
            </Text>
            {headerAction}
          </View>
        </View>
      </GestureDetector>
      {hasOwnList ? (
        <View style={[styles.content, styles.fullHeight]}>{children}</View>
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
      )}
      {footer && <View style={styles.footer}>{footer}</View>}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  panel: { flexShrink: 1, borderTopLeftRadius: 24, borderTopRightRadius: 24 },
  fullHeight: { flex: 1 },
  header: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 8, gap: 4 },
  handle: { alignSelf: 'center', width: 36, height: 4, borderRadius: 2 },
  titleRow: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  title: { flexShrink: 1 },
  content: { gap: CARD_GAP, paddingHorizontal: SCREEN_MARGIN, paddingTop: 4, paddingBottom: 12 },
  footer: { gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingTop: 8, paddingBottom: 12 },
});
