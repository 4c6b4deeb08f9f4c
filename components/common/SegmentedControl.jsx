import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { TOUCH_TARGET } from '../../constants/theme';
import useEqualColumns, { getColumnStyle } from '../../hooks/common/useEqualColumns';
import Text from './Text';
import Touchable from './Touchable';

const TARGET_PADDING = 3;
const SEGMENT_PADDING = 4;
const LABEL_INSET = 2 * (TARGET_PADDING + SEGMENT_PADDING);

/** `options` is an array of `{ value, label }`. `label` names the group for screen readers. */
export default function SegmentedControl({ label, options, value, onChange }) {
  const { colors, cardShadow } = useTheme();
  const { maxColumnCount, measureRow, measureContent } = useEqualColumns(LABEL_INSET);
  const equalWidthStyle = options.length <= maxColumnCount && getColumnStyle(options.length);

  return (
    <View
      role="radiogroup"
      aria-label={label}
      onLayout={measureRow}
      style={[styles.track, { backgroundColor: colors.outlineVariant }]}
    >
      {options.map((option, index) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.target, equalWidthStyle]}
          >
            <View
              style={[
                styles.segment,
                isSelected && [{ backgroundColor: colors.surface }, cardShadow],
              ]}
            >
              <Text
                variant="labelLarge"
                color={isSelected ? 'onSurface' : 'onSurfaceVariant'}
                onLayout={(event) => measureContent(index, event)}
              >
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
  target: { flexGrow: 1, minHeight: TOUCH_TARGET, padding: TARGET_PADDING },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SEGMENT_PADDING,
    borderRadius: 9,
  },
});
