import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { TOUCH_TARGET } from '../../constants/theme';
import useSurfaceStyle from '../../hooks/common/useSurfaceStyle';
import Icon from './Icon';
import Touchable from './Touchable';

/** A round, raised button. `isPlain` leaves only the icon, for use inside a card. */
export default function IconButton({
  icon,
  label,
  color = 'onSurface',
  isPlain = false,
  disabled = false,
  style,
  children,
  ...touchableProps
}) {
  const { cardShadow } = useTheme();
  const surfaceStyle = useSurfaceStyle();

  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      style={[
        styles.button,
        !isPlain && [surfaceStyle, cardShadow],
        disabled && styles.disabled,
        style,
      ]}
      {...touchableProps}
    >
      <Icon name={icon} size={isPlain ? 22 : 20} color={color} />
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: TOUCH_TARGET / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.4 },
});
