import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import useSurfaceStyle from '../../hooks/common/useSurfaceStyle';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

/** A toggle. When selected it is tinted, or filled with the primary color if `isProminent`. */
export default function FilterChip({
  label,
  icon,
  isSelected,
  isProminent = false,
  ...touchableProps
}) {
  const { colors, tones } = useTheme();
  const surfaceStyle = useSurfaceStyle();
  const selectedStyle = isProminent
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: tones.brand.fill, borderColor: tones.brand.border };
  const selectedColor = isProminent ? 'onPrimary' : 'primary';
  const color = isSelected ? selectedColor : 'onSurface';

  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={label}
      style={styles.target}
      {...touchableProps}
    >
      <View style={[styles.chip, surfaceStyle, isSelected && selectedStyle]}>
        {icon && <Icon name={icon} size={15} color={color} />}
        <Text variant="labelLarge" color={color} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: '100%', paddingVertical: 4 },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 13,
    paddingVertical: 4,
    borderRadius: 18,
  },
  label: { flexShrink: 1 },
});
