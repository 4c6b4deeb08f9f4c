import { useTheme } from 'react-native-paper';

/** Returns the background and hairline that cards, fields and outlined controls share. */
export default function useSurfaceStyle() {
  const { colors } = useTheme();
  return { backgroundColor: colors.surface, borderColor: colors.outlineVariant, borderWidth: 1 };
}
