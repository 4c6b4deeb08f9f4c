import { Pressable } from 'react-native';

const PRESSED_STYLE = { opacity: 0.6 };

export default function Touchable({ role = 'button', style, ...pressableProps }) {
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [style, pressed && PRESSED_STYLE]}
      {...pressableProps}
    />
  );
}
