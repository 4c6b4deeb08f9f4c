import { memo } from 'react';
import { Rect, Text as SvgText } from 'react-native-svg';
import { fitBoothLabel, NAME_FONT_SIZE } from '../../utils/boothShapes';

const MAX_CORNER_RADIUS = 8;
const HALO_WIDTH = 8;
// From the middle of a line of capitals or digits down to its baseline, per point of font size.
export const BASELINE_RATIO = 0.36;

function getPaint({ colors, tones }, appearance) {
  const normal = {
    fill: tones.brand.fill,
    stroke: colors.primary,
    text: tones.brand.text,
    strokeWidth: 1,
    strokeOpacity: 0.4,
    opacity: 1,
  };
  const overridesByAppearance = {
    dimmed: { opacity: 0.35, strokeOpacity: 0.1 },
    favorite: {
      fill: tones.warning.fill,
      stroke: colors.favorite,
      text: tones.warning.text,
      strokeWidth: 1.5,
      strokeOpacity: 1,
    },
    selected: {
      fill: colors.primary,
      text: colors.onPrimary,
      strokeWidth: HALO_WIDTH,
      strokeOpacity: 0.25,
    },
    matched: { fill: colors.primary, text: colors.onPrimary, strokeOpacity: 0, opacity: 0.9 },
    vacant: { fill: colors.surface, stroke: colors.outline, text: colors.onSurfaceMuted },
  };
  return { ...normal, ...overridesByAppearance[appearance] };
}

/**
 * Draws a shape of utils/boothShapes.js whose rectangle is in points. Opacity is set per paint,
 * because Android allocates a bitmap of the whole SVG for each translucent group.
 */
function BoothShape({ x, y, w, h, code, name, appearance, hasLabel, theme }) {
  const { text, opacity, ...rectPaint } = getPaint(theme, appearance);
  const label = hasLabel ? fitBoothLabel({ code, name, w, h }) : null;
  const textProps = { x: x + w / 2, textAnchor: 'middle', fill: text, fillOpacity: opacity };
  const centerY = y + h / 2;

  return (
    <>
      <Rect
        testID={`booth-${appearance}`}
        x={x}
        y={y}
        width={w}
        height={h}
        rx={Math.min(MAX_CORNER_RADIUS, w / 5, h / 5)}
        fillOpacity={opacity}
        {...rectPaint}
      />
      {label && (
        <SvgText
          {...textProps}
          y={label.name ? centerY - 2 : centerY + BASELINE_RATIO * label.fontSize}
          fontFamily={theme.fonts.labelLarge.fontFamily}
          fontSize={label.fontSize}
        >
          {code}
        </SvgText>
      )}
      {Boolean(label?.name) && (
        <SvgText
          {...textProps}
          y={centerY + NAME_FONT_SIZE + 2}
          fontFamily={theme.fonts.bodySmall.fontFamily}
          fontSize={NAME_FONT_SIZE}
        >
          {label.name}
        </SvgText>
      )}
    </>
  );
}

export default memo(BoothShape);
