import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

/** Fills its parent with `planImage`, the result of usePlanImage. */
export default function PlanImage({ planImage: { uri, markUnreadable } }) {
  const { colors, dark } = useTheme();

  if (!uri) return null;

  // By default the image is decoded at its layout size, which blurs it when zoomed.
  const image = (
    <Image
      testID="plan-image"
      accessibilityLabel=""
      source={{ uri }}
      allowDownscaling={false}
      cachePolicy="memory"
      contentFit="fill"
      onError={markUnreadable}
      style={styles.fill}
    />
  );
  if (!dark) return image;

  // Plans are drawn for white paper, and iOS has no invert filter. One copy inverts the picture, a
  // second restores its hues, and screening turns the resulting black into the card's color.
  // Android 9 and older ignore blend modes and show the picture unchanged.
  return (
    <View style={[styles.fill, styles.isolated, { backgroundColor: colors.surface }]}>
      <View style={[styles.fill, styles.screen, { backgroundColor: colors.imageBackground }]}>
        <View style={[StyleSheet.absoluteFill, styles.difference]}>{image}</View>
        <View style={[StyleSheet.absoluteFill, styles.color]}>{image}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  isolated: { isolation: 'isolate' },
  screen: { mixBlendMode: 'screen' },
  difference: { mixBlendMode: 'difference' },
  color: { mixBlendMode: 'color' },
});
