import { View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Svg, { Path, Rect } from 'react-native-svg';

// The path of assets/mark.svg, which is 100 units square.
const MARK_PATH =
  'M50 6c-19.3 0-35 15.3-35 34.2 0 22.3 24.7 45.5 32.2 52.1a4.2 4.2 0 0 0 5.6 0C60.3 85.7 85 62.5 85 40.2 85 21.3 69.3 6 50 6ZM50 21l5.6 12.8 13.9 1.4-10.4 9.3 2.9 13.6-12-7-12 7 2.9-13.6-10.4-9.3 13.9-1.4Z';

// Wider than any phone, so that `height` alone sets the scale and only the sides are cropped.
const VIEW_BOX = '-950 0 2000 116';
const BOOTH_SHAPE = { width: 52, height: 30, rx: 8 };
const MARKED_BOOTH = { x: 24, y: 84 };
const COLUMN_PITCH = 60;
const ROW_PITCH = 38;

// Booths fade with their distance from the marked one.
const BOOTHS = [-4, -3, -2, -1, 0, 1, 2, 3, 4].flatMap((columnOffset) =>
  [-2, -1, 0].map((rowOffset) => ({
    x: MARKED_BOOTH.x + columnOffset * COLUMN_PITCH,
    y: MARKED_BOOTH.y + rowOffset * ROW_PITCH,
    opacity: 1 - Math.hypot(columnOffset, rowOffset) / 5,
  })),
);

/** Fairday's mark, standing on one booth of a floor plan. */
export default function BoothIllustration({ height }) {
  const { colors } = useTheme();

  return (
    <View aria-hidden>
      <Svg width="100%" height={height} viewBox={VIEW_BOX} preserveAspectRatio="xMidYMid slice">
        {BOOTHS.map((booth, index) => (
          <Rect key={index} {...BOOTH_SHAPE} {...booth} fill={colors.heroInset} />
        ))}
        <Rect
          {...BOOTH_SHAPE}
          {...MARKED_BOOTH}
          fill="none"
          stroke={colors.onHeroVariant}
          strokeWidth={2}
        />
        <Path d={MARK_PATH} transform="translate(0 6)" fill={colors.onHero} fillRule="evenodd" />
      </Svg>
    </View>
  );
}
