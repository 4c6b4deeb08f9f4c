import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import useVoiceOverAlert from '../../hooks/common/useVoiceOverAlert';
import Icon from './Icon';
import Text from './Text';
import TextButton from './TextButton';

const DEFAULT_ICONS = {
  brand: 'information-circle-outline',
  info: 'information-circle-outline',
  neutral: 'information-circle-outline',
  success: 'checkmark-circle-outline',
  warning: 'alert-circle-outline',
  error: 'alert-circle-outline',
};

/** `action` is an optional `{ label, onPress }`. A screen reader speaks an alert as it appears. */
export default function Callout({
  tone = 'info',
  icon = DEFAULT_ICONS[tone],
  title,
  body,
  action,
  isAlert = tone === 'error',
  style,
}) {
  const { fill, border } = useTheme().tones[tone];
  useVoiceOverAlert(isAlert && [title, body].filter(Boolean).join('\n'));

  return (
    <View
      role={isAlert ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.callout, { backgroundColor: fill, borderColor: border }, style]}
    >
      <Icon name={icon} size={18} tone={tone} />
      <View style={styles.texts}>
        <Text variant="labelLarge" tone={tone}>
          {title}
        </Text>
        {Boolean(body) && (
          <Text variant="bodyMedium" tone={tone}>
            {body}
          </Text>
        )}
        {action && (
          <TextButton tone={tone} icon="arrow-forward" style={styles.action} {...action} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  callout: { flexDirection: 'row', gap: 10, padding: 12, borderRadius: 16, borderWidth: 1 },
  texts: { flex: 1 },
  action: { alignSelf: 'flex-start', paddingVertical: 12, marginBottom: -12, marginTop: -4 },
});
