import { useTheme } from 'react-native-paper';
import { Circle, Text as SvgText } from 'react-native-svg';
import { BASELINE_RATIO } from './BoothShape';

const RADIUS = 7;
const FONT_SIZE = 9;
// Moves the badge outward, so that it leaves a small booth and its label visible.
const CORNER_OFFSET = 1;

/** The visit number on the top left corner `x`, `y` of a booth, in points. */
export default function VisitBadge({ x, y, visitNumber }) {
  const { colors, fonts } = useTheme();
  const centerX = Math.max(RADIUS, x - CORNER_OFFSET);
  const centerY = Math.max(RADIUS, y - CORNER_OFFSET);

  return (
    <>
      <Circle cx={centerX} cy={centerY} r={RADIUS} fill={colors.onSurface} />
      <SvgText
        x={centerX}
        y={centerY + BASELINE_RATIO * FONT_SIZE}
        textAnchor="middle"
        fill={colors.surface}
        fontFamily={fonts.labelSmall.fontFamily}
        fontSize={FONT_SIZE}
      >
        {visitNumber}
      </SvgText>
    </>
  );
}
