import { useState } from 'react';
import { StyleSheet, TextInput, useWindowDimensions, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { CONTROL_RADIUS, TOUCH_TARGET } from '../../constants/theme';
import { Text } from '../common';

/**
 * A short input with its `prefix` inside the box, so that a row of them leaves the screen to the
 * plan. The row shows the error. Other props go to the TextInput.
 */
export default function CompactField({ label, prefix, isInvalid, minWidth, ...inputProps }) {
  const { colors, fonts, dark } = useTheme();
  const { fontScale } = useWindowDimensions();
  const [isFocused, setIsFocused] = useState(false);
  const { fontFamily, fontSize } = fonts.bodyLarge;

  return (
    <View
      style={[
        styles.box,
        // Without a basis, Yoga measures a box with a growing child as wide as the whole row.
        { flexBasis: minWidth * fontScale },
        { backgroundColor: colors.surfaceVariant, borderColor: colors.outlineVariant },
        isFocused && { borderColor: colors.primary },
        isInvalid && { borderColor: colors.error },
      ]}
    >
      <Text aria-hidden variant="bodySmall" color="onSurfaceVariant">
        {prefix}
      </Text>
      <TextInput
        aria-label={label}
        inputMode="numeric"
        returnKeyType="done"
        selectTextOnFocus
        cursorColor={colors.primary}
        keyboardAppearance={dark ? 'dark' : 'light'}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, { color: colors.onSurface, fontFamily, fontSize }]}
        {...inputProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 7,
    borderRadius: CONTROL_RADIUS,
    borderWidth: 1,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    padding: 0,
    paddingLeft: 4,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
