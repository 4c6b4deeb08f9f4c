import Ionicons from '@expo/vector-icons/Ionicons';
import { useTheme } from 'react-native-paper';

/** A decorative Ionicon. `color` is a key of `theme.colors`, and `tone` of `theme.tones`. */
export default function Icon({ name, size = 20, color = 'onSurfaceVariant', tone }) {
  const { colors, tones } = useTheme();

  return (
    <Ionicons aria-hidden name={name} size={size} color={tone ? tones[tone].text : colors[color]} />
  );
}
