import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ROUTES } from '../../constants/routes';
import { SCREEN_MARGIN, TOUCH_TARGET } from '../../constants/theme';
import useAccount from '../../hooks/account/useAccount';
import useNow from '../../hooks/common/useNow';
import { formatLongDate } from '../../utils/fairTime';
import { IconButton, InitialsAvatar, Text, Touchable } from '../common';
import InboxButton from '../Inbox/InboxButton';

const LINE_PROPS = { numberOfLines: 1, adjustsFontSizeToFit: true, maxFontSizeMultiplier: 1.3 };

/** The large header of each role's list of fairs. */
export default function HomeHeader({ title }) {
  const navigation = useNavigation();
  const isHomeRoute = useRoute().name === ROUTES.home;
  const { t } = useTranslation();
  const { user } = useAccount();
  const now = useNow();
  const openProfile = () => navigation.navigate(ROUTES.profile);

  return (
    <View role="banner" style={styles.header}>
      {!isHomeRoute && (
        <IconButton icon="chevron-back" label={t('back')} onPress={() => navigation.goBack()} />
      )}
      <View style={styles.titles}>
        <Text variant="bodySmall" color="onSurfaceMuted" {...LINE_PROPS}>
          {formatLongDate(now)}
        </Text>
        <Text role="heading" variant="headlineLarge" {...LINE_PROPS}>
          {title}
        </Text>
      </View>
      {isHomeRoute && <InboxButton />}
      {user ? (
        <Touchable aria-label={t('profile')} onPress={openProfile}>
          <InitialsAvatar isPrimary name={user.displayName} size={TOUCH_TARGET} />
        </Touchable>
      ) : (
        <IconButton icon="person-outline" label={t('profile')} onPress={openProfile} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 8,
  },
  titles: { flex: 1 },
});
