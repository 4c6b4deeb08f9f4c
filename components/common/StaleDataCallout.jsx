import { useTranslation } from 'react-i18next';
import useQueryFreshness from '../../hooks/common/useQueryFreshness';
import useUpdatedTime from '../../hooks/common/useUpdatedTime';
import Callout from './Callout';

/** Says how old the data of `query` is while it cannot be refreshed. */
export default function StaleDataCallout({ query, timezone }) {
  const { t } = useTranslation();
  const time = useUpdatedTime(query, timezone);
  const freshness = useQueryFreshness(query);

  if (freshness === 'fresh' || query.data === undefined) return null;

  if (freshness === 'offline') {
    return (
      <Callout tone="warning" icon="cloud-offline-outline" title={t('offlineSince', { time })} />
    );
  }
  const retryAction = { label: t('tryAgain'), onPress: () => query.refetch() };
  return <Callout tone="warning" title={t('refreshFailed', { time })} action={retryAction} />;
}
