import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { Icon, Text, Touchable } from '../common';

// Five labels share the screen's width.
const MAX_FONT_SCALE = 1.1;

export default function FairTabBar({ state, navigation, insets, iconsByRouteName }) {
  const { colors, tones } = useTheme();
  const { t } = useTranslation('fairs');
  const barStyle = {
    backgroundColor: colors.surface,
    borderColor: colors.outlineVariant,
    paddingBottom: Math.max(insets.bottom, 8),
  };

  function selectTab(route) {
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name, route.params);
  }

  return (
    <View role="tablist" style={[styles.bar, barStyle]}>
      {state.routes.map((route, index) => {
        const isSelected = index === state.index;
        const icon = iconsByRouteName[route.name];
        const color = isSelected ? 'primary' : 'onSurfaceVariant';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            onPress={() => selectTab(route)}
            style={styles.tab}
          >
            <View
              style={[
                styles.pill,
                { backgroundColor: isSelected ? tones.brand.fill : colors.surface },
              ]}
            >
              <Icon name={isSelected ? icon : `${icon}-outline`} size={22} color={color} />
            </View>
            <Text
              variant="labelSmall"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {t(`tabs.${route.name}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopLeftRadius: 20,
    borderTopRightRadius: 20,
    borderWidth: 1,
    borderBottomWidth: 0,
    marginHorizontal: -1,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: 6 },
  pill: { width: 52, height: 32, borderRadius: 16, alignItems: 'center', justifyContent: 'center' },
});
