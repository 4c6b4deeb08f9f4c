import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SCREEN_MARGIN, TOUCH_TARGET } from '../../constants/theme';
import IconButton from './IconButton';
import Text from './Text';

// The header does not scroll, so its text grows less than the content's.
const MAX_FONT_SCALE = 1.3;

export default function ScreenHeader({ title, subtitle, action }) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const lineProps = { numberOfLines: 1, maxFontSizeMultiplier: MAX_FONT_SCALE, style: styles.line };

  return (
    <View role="banner" style={styles.header}>
      <IconButton icon="chevron-back" label={t('back')} onPress={() => navigation.goBack()} />
      <View style={styles.titles}>
        {Boolean(title) && (
          <Text role="heading" variant="titleLarge" {...lineProps}>
            {title}
          </Text>
        )}
        {Boolean(subtitle) && (
          <Text variant="bodySmall" color="onSurfaceMuted" {...lineProps}>
            {subtitle}
          </Text>
        )}
      </View>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 8,
  },
  titles: { flex: 1 },
  line: { textAlign: 'center' },
  action: { minWidth: TOUCH_TARGET },
});
