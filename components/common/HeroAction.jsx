import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { TOUCH_TARGET } from '../../constants/theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

/** A pressable row inside a HeroCard. */
export default function HeroAction({ leading, caption, label, onPress }) {
  const { colors } = useTheme();

  return (
    <Touchable onPress={onPress} style={[styles.action, { backgroundColor: colors.heroInset }]}>
      {leading}
      <View style={styles.texts}>
        {Boolean(caption) && (
          <Text variant="bodySmall" color="onHeroVariant">
            {caption}
          </Text>
        )}
        <Text variant="titleMedium" color="onHero">
          {label}
        </Text>
      </View>
      <Icon name="chevron-forward" size={16} color="onHeroVariant" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 12,
    borderRadius: 16,
  },
  texts: { flex: 1 },
});
