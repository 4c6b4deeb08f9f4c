import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { Circle, Svg } from 'react-native-svg';
import { Text } from '../common';

const SIZE = 88;
const STROKE_WIDTH = 6;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = {
  cx: SIZE / 2,
  cy: SIZE / 2,
  r: RADIUS,
  fill: 'none',
  strokeWidth: STROKE_WIDTH,
};

export default function TimerRing({ remainingSeconds, elapsedFraction }) {
  const { colors } = useTheme();
  const { t } = useTranslation('tips');

  return (
    <View
      accessible
      role="timer"
      aria-label={t('pitch.secondsLeft', { count: remainingSeconds })}
      style={styles.ring}
    >
      <View style={[StyleSheet.absoluteFill, styles.arc]}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...CIRCLE_PROPS} stroke={colors.heroInset} />
          <Circle
            {...CIRCLE_PROPS}
            stroke={colors.onHeroVariant}
            strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
            strokeDashoffset={CIRCUMFERENCE * elapsedFraction}
          />
        </Svg>
      </View>
      <Text
        aria-hidden
        isTabular
        variant="headlineLarge"
        color="onHero"
        maxFontSizeMultiplier={1.5}
      >
        {remainingSeconds}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  // An SVG circle starts at three o'clock.
  arc: { transform: [{ rotate: '-90deg' }] },
});
