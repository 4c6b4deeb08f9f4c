import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { CONTROL_RADIUS } from '../../constants/theme';
import useSurfaceStyle from '../../hooks/common/useSurfaceStyle';
import useVoiceOverAlert from '../../hooks/common/useVoiceOverAlert';
import Text from './Text';

/** The label, box and message that every field shares. `error` replaces `hint`. */
export default function FieldFrame({ label, hint, error, isFocused = false, style, children }) {
  const { colors } = useTheme();
  const surfaceStyle = useSurfaceStyle();
  useVoiceOverAlert(error && [label, error].filter(Boolean).join('\n'));

  return (
    <View style={[styles.field, style]}>
      {Boolean(label) && (
        <Text variant="bodyMedium" color="onSurfaceVariant">
          {label}
        </Text>
      )}
      <View
        style={[
          styles.box,
          surfaceStyle,
          isFocused && { borderColor: colors.primary },
          error && { borderColor: colors.error },
        ]}
      >
        {children}
      </View>
      {Boolean(error) && (
        <Text role="alert" aria-live="polite" variant="bodySmall" tone="error">
          {error}
        </Text>
      )}
      {!error && Boolean(hint) && (
        <Text variant="bodySmall" color="onSurfaceMuted">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: { minHeight: 48, flexDirection: 'row', alignItems: 'center', borderRadius: CONTROL_RADIUS },
});
