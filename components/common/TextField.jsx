import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import FieldFrame from './FieldFrame';
import Icon from './Icon';

/** Other props, `ref` included, go to the TextInput. `trailing` is a control inside the box. */
export default function TextField({
  label,
  hint,
  error,
  icon,
  trailing,
  style,
  inputStyle,
  onBlur,
  ...inputProps
}) {
  const { colors, fonts, dark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <FieldFrame label={label} hint={hint} error={error} isFocused={isFocused} style={style}>
      {icon && (
        <View style={styles.icon}>
          <Icon name={icon} size={18} color="onSurfaceMuted" />
        </View>
      )}
      <TextInput
        aria-label={label}
        cursorColor={colors.primary}
        keyboardAppearance={dark ? 'dark' : 'light'}
        placeholderTextColor={colors.onSurfaceMuted}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        style={[
          styles.input,
          {
            color: colors.onSurface,
            fontFamily: fonts.bodyLarge.fontFamily,
            fontSize: fonts.bodyLarge.fontSize,
          },
          inputProps.multiline && styles.multiline,
          inputStyle,
        ]}
        {...inputProps}
      />
      {trailing}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  icon: { marginLeft: 14, marginRight: -6 },
  // The frame shows focus, so the input draws no outline of its own.
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 14,
    paddingVertical: 12,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  // Past `maxHeight` the text scrolls, so the whole input fits above the keyboard.
  multiline: { minHeight: 120, maxHeight: 170, lineHeight: 21, textAlignVertical: 'top' },
});
