import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { getInitials, getNameTone } from '../../utils/text';
import Text from './Text';

/** Initials on a tone derived from `name`. `isPrimary` marks the signed-in user. */
export default function InitialsAvatar({ name, size = 40, radius = size / 2, isPrimary = false }) {
  const { colors, tones } = useTheme();
  const { fill, text } = isPrimary
    ? { fill: colors.primary, text: colors.onPrimary }
    : tones[getNameTone(name)];

  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { width: size, height: size, borderRadius: radius, backgroundColor: fill },
      ]}
    >
      <Text
        variant="headlineSmall"
        allowFontScaling={false}
        style={{ color: text, fontSize: size * 0.35, lineHeight: size / 2, letterSpacing: 0 }}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center' },
});
