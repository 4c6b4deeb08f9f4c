import { useTranslation } from 'react-i18next';
import { EmptyView } from '../common';

function getBodyKey({ user, fairId }) {
  if (user?.role === 'student') return 'student';
  return fairId || user?.role === 'recruiter' ? 'fair' : 'noFair';
}

export default function InboxEmptyView({ inbox }) {
  const { t } = useTranslation('inbox', { keyPrefix: 'empty' });
  const action = inbox.fairId
    ? { label: t('browseEmployers'), onPress: inbox.browseEmployers }
    : { label: t('browseFairs'), onPress: inbox.browseFairs };

  return (
    <EmptyView
      icon="notifications-outline"
      title={t('title')}
      body={t(getBodyKey(inbox))}
      action={action}
    />
  );
}
