import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../utils/errorMessages';
import EmptyView from './EmptyView';
import LoadingSkeleton from './LoadingSkeleton';
import ScrollContent from './ScrollContent';

/**
 * Fills a screen's body: a skeleton or a retry until `query` (one or an array) has data, then
 * `children`, which may be a function if it reads that data. A failed refresh keeps the children.
 */
export default function QueryBoundary({
  query,
  skeleton = <LoadingSkeleton />,
  errorTitle,
  children,
}) {
  const { t } = useTranslation();
  const emptyQueries = [query].flat().filter(({ data }) => data === undefined);

  if (emptyQueries.length === 0) return typeof children === 'function' ? children() : children;

  const failedQuery = emptyQueries.find(({ isError }) => isError);
  if (!failedQuery) return <ScrollContent scrollEnabled={false}>{skeleton}</ScrollContent>;

  const refetchQueries = () => emptyQueries.forEach(({ refetch }) => refetch());
  return (
    <ScrollContent>
      <EmptyView
        icon="cloud-offline-outline"
        title={errorTitle ?? t('loadFailed')}
        body={getErrorMessage(failedQuery.error)}
        action={{ label: t('tryAgain'), onPress: refetchQueries }}
      />
    </ScrollContent>
  );
}
