import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCREEN_MARGIN, TOUCH_TARGET } from '../../constants/theme';
import { IconButton, Text } from '../common';

const VERTICAL_PADDING = 8;

/** An indigo header that extends under the status bar. */
export default function AuthHeader() {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { colors } = useTheme();
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const insetStyle = { marginTop: -top, paddingTop: top + VERTICAL_PADDING };

  return (
    <View role="banner" style={[styles.header, insetStyle, { backgroundColor: colors.hero }]}>
      {isFocused && <StatusBar style="light" />}
      <IconButton
        isPlain
        icon="chevron-back"
        color="onHero"
        label={t('back')}
        onPress={() => navigation.goBack()}
        style={{ backgroundColor: colors.heroInset }}
      />
      <Text variant="titleLarge" color="onHero" maxFontSizeMultiplier={1.3} style={styles.appName}>
        {t('appName')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SCREEN_MARGIN,
    paddingRight: SCREEN_MARGIN + TOUCH_TARGET,
    paddingBottom: VERTICAL_PADDING,
  },
  appName: { flex: 1, textAlign: 'center' },
});
