import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { ROUTES } from '../../constants/routes';
import useInboxEntries from '../../hooks/live/useInboxEntries';
import { IconButton, Text } from '../common';

const MAX_SHOWN_COUNT = 9;

function UnreadBadge({ count }) {
  const { colors } = useTheme();
  const { t } = useTranslation('inbox');
  const badgeColors = { backgroundColor: colors.error, borderColor: colors.background };

  return (
    <View aria-hidden style={[styles.badge, badgeColors]}>
      <Text variant="labelSmall" color="onError" allowFontScaling={false}>
        {count > MAX_SHOWN_COUNT ? t('unreadOverflow', { count: MAX_SHOWN_COUNT }) : count}
      </Text>
    </View>
  );
}

/** With a `fairId`, the inbox and its count include that fair's announcements. */
export default function InboxButton({ fairId }) {
  const navigation = useNavigation();
  const { t } = useTranslation('inbox');
  const { unreadCount } = useInboxEntries(fairId);

  return (
    <IconButton
      icon="notifications-outline"
      label={unreadCount > 0 ? t('titleWithUnread', { count: unreadCount }) : t('title')}
      onPress={() => navigation.navigate(ROUTES.inbox, { fairId })}
    >
      {unreadCount > 0 && <UnreadBadge count={unreadCount} />}
    </IconButton>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: -6,
    right: -6,
    minWidth: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 4,
    borderRadius: 11,
    borderWidth: 2,
  },
});
