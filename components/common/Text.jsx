import { Text as PaperText, useTheme } from 'react-native-paper';

const TABULAR_FIGURES = { fontVariant: ['tabular-nums'] };

/** `variant` is a key of `theme.fonts`, `color` of `theme.colors`, and `tone` of `theme.tones`. */
export default function Text({
  variant = 'bodyLarge',
  color = 'onSurface',
  tone,
  isTabular = false,
  style,
  ...textProps
}) {
  const { colors, tones } = useTheme();
  const colorStyle = { color: tone ? tones[tone].text : colors[color] };

  return (
    <PaperText
      variant={variant}
      style={[colorStyle, isTabular && TABULAR_FIGURES, style]}
      {...textProps}
    />
  );
}
