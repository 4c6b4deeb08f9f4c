import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { TOUCH_TARGET } from '../../constants/theme';
import Text from './Text';
import Touchable from './Touchable';

/** `options` is an array of `{ value, label }`. `label` names the group for screen readers. */
export default function SegmentedControl({ label, options, value, onChange }) {
  const { colors, cardShadow } = useTheme();

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.outlineVariant }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.target, options.length === 2 && styles.half]}
          >
            <View
              style={[
                styles.segment,
                isSelected && [{ backgroundColor: colors.surface }, cardShadow],
              ]}
            >
              <Text variant="labelLarge" color={isSelected ? 'onSurface' : 'onSurfaceVariant'}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: 12 },
  target: { flexGrow: 1, minHeight: TOUCH_TARGET, padding: 3 },
  half: { minWidth: '49%' },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 4,
    borderRadius: 9,
  },
});
