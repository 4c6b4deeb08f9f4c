import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { CONTROL_RADIUS, TOUCH_TARGET } from '../../constants/theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

function getAppearance({ colors, tones }, { variant, tone, disabled }) {
  if (disabled) {
    return {
      ...tones.neutral,
      border: colors.outlineVariant,
      foreground: { color: 'onSurfaceMuted' },
    };
  }
  if (tone) return { ...tones[tone], foreground: { tone } };
  if (variant === 'outlined') {
    return {
      fill: colors.surface,
      border: colors.outlineVariant,
      text: colors.onSurface,
      foreground: { color: 'onSurface' },
    };
  }
  return {
    fill: colors.primary,
    border: colors.primary,
    text: colors.onPrimary,
    foreground: { color: 'onPrimary' },
  };
}

/**
 * `variant` is 'filled' or 'outlined'; a `tone` tints the button instead.
 * Paper's Button truncates its label to one line, which loses words at large text sizes.
 */
export default function Button({
  label,
  icon,
  variant = 'filled',
  tone,
  isCompact = false,
  isLoading = false,
  disabled = false,
  style,
  ...touchableProps
}) {
  const { fill, border, text, foreground } = getAppearance(useTheme(), { variant, tone, disabled });

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[
        styles.button,
        isCompact && styles.compact,
        { backgroundColor: fill, borderColor: border },
        style,
      ]}
      {...touchableProps}
    >
      {isLoading && <ActivityIndicator aria-hidden color={text} />}
      {icon && !isLoading && <Icon name={icon} size={isCompact ? 18 : 20} {...foreground} />}
      <Text variant={isCompact ? 'titleMedium' : 'titleLarge'} style={styles.label} {...foreground}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: CONTROL_RADIUS,
    borderWidth: 1,
  },
  compact: { minHeight: TOUCH_TARGET, paddingHorizontal: 12, borderRadius: 12 },
  label: { flexShrink: 1, textAlign: 'center' },
});
