import { useTranslation } from 'react-i18next';
import useWaitlist from '../../hooks/booking/useWaitlist';
import useIsOnline from '../../hooks/common/useIsOnline';
import { EmptyView } from '../common';

/** Offers the waitlist while none of `slotOptions` can be booked, and a way to leave it. */
export default function WaitlistCard({ fairId, employerId, slotOptions }) {
  const { t } = useTranslation('booking', { keyPrefix: 'waitlist' });
  const isOnline = useIsOnline();
  const { isWaitlisted, isSaving, toggleWaitlist } = useWaitlist(fairId, employerId);

  if (!isWaitlisted && slotOptions.some(({ isBusy }) => !isBusy)) return null;

  const { icon, title, body, label } = isWaitlisted
    ? {
        icon: 'notifications-outline',
        title: t('joinedTitle'),
        body: t('joinedBody'),
        label: t('leave'),
      }
    : {
        icon: 'hourglass-outline',
        title: t('title', { context: slotOptions.length > 0 ? 'busy' : undefined }),
        body: t('body'),
        label: t('join'),
      };

  return (
    <EmptyView
      icon={icon}
      title={title}
      body={isOnline ? body : t('offline')}
      action={{
        label,
        variant: isWaitlisted ? 'outlined' : 'filled',
        isLoading: isSaving,
        disabled: !isOnline,
        onPress: toggleWaitlist,
      }}
    />
  );
}
