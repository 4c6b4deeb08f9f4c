import { useTranslation } from 'react-i18next';
import useNow from '../../hooks/common/useNow';
import { formatTimestamp } from '../../utils/fairTime';
import { EmptyView, RowGroup } from '../common';
import MessageRow from '../Inbox/MessageRow';

export default function AnnouncementHistory({ announcements, timezone }) {
  const { t } = useTranslation('inbox', { keyPrefix: 'announcements' });
  const now = useNow();

  if (announcements.length === 0) {
    return <EmptyView icon="megaphone-outline" title={t('emptyTitle')} body={t('emptyBody')} />;
  }

  return (
    <RowGroup>
      {announcements.map(({ id, title, body, createdAt }) => (
        <MessageRow
          key={id}
          kind="announcement"
          title={title}
          body={body}
          details={formatTimestamp(createdAt, timezone, now)}
        />
      ))}
    </RowGroup>
  );
}
