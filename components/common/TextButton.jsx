import { StyleSheet } from 'react-native';
import { TOUCH_TARGET } from '../../constants/theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

export default function TextButton({ label, icon, tone = 'brand', style, ...touchableProps }) {
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...touchableProps}>
      {icon && <Icon name={icon} size={16} tone={tone} />}
      <Text variant="labelLarge" tone={tone} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  label: { flexShrink: 1 },
});
