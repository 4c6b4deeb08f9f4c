import { useTranslation } from 'react-i18next';
import { QueryBoundary, ScreenLayout } from '../components/common';
import InboxList from '../components/Inbox/InboxList';
import useInbox from '../hooks/useInbox';

export default function InboxScreen({ route }) {
  const { t } = useTranslation('inbox');
  const inbox = useInbox(route.params?.fairId);

  return (
    <ScreenLayout title={t('title')}>
      <QueryBoundary query={inbox.requiredQueries} errorTitle={t('loadFailed')}>
        <InboxList inbox={inbox} />
      </QueryBoundary>
    </ScreenLayout>
  );
}
