import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ROUTES } from '../../constants/routes';
import { showToast } from '../../services/toast';
import { formatPreview } from '../../utils/inbox';
import { isReminderPush } from '../../utils/reminders';
import useServices from '../common/useServices';

/** Shows each push as a toast, except a reminder, which the phone shows as a local notification. */
export default function usePushToasts() {
  const rootNavigation = useNavigation();
  const { push } = useServices();
  const { t } = useTranslation('inbox');

  useEffect(() => {
    const action = {
      label: t('openInbox'),
      // `merge` keeps the fair of an inbox that is already open.
      onPress: () => rootNavigation.navigate(ROUTES.inbox, {}, { merge: true }),
    };
    return push.onReceive((message) => {
      if (isReminderPush(message)) return;
      showToast({
        tone: 'info',
        title: formatPreview(message.title),
        body: formatPreview(message.body),
        action,
      });
    });
  }, [push, rootNavigation, t]);
}
