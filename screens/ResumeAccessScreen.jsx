import { useTranslation } from 'react-i18next';
import {
  Callout,
  ListRow,
  LoadingSkeleton,
  QueryBoundary,
  RowGroup,
  ScreenLayout,
  ScrollContent,
  SectionTitle,
  StaleDataCallout,
} from '../components/common';
import ReaderRow from '../components/ResumeAccess/ReaderRow';
import useResumeAccessQuery from '../hooks/account/useResumeAccessQuery';
import useNow from '../hooks/common/useNow';
import { formatTimestamp } from '../utils/fairTime';

export default function ResumeAccessScreen() {
  const { t } = useTranslation('profile');
  const now = useNow();
  const accessQuery = useResumeAccessQuery();
  const { readers = [], history = [] } = accessQuery.data ?? {};

  return (
    <ScreenLayout title={t('sharing.title')}>
      <QueryBoundary
        query={accessQuery}
        errorTitle={t('access.loadFailed')}
        skeleton={<LoadingSkeleton blockHeights={[96]} />}
      >
        {/* No row is a control, so the list itself takes keyboard focus in order to scroll. */}
        <ScrollContent tabIndex={0} onRefresh={accessQuery.refetch}>
          <StaleDataCallout query={accessQuery} />
          <Callout
            icon="shield-checkmark-outline"
            title={t('access.ruleTitle')}
            body={t('access.ruleBody')}
          />
          <SectionTitle title={t('access.readers')} />
          <RowGroup>
            {readers.length === 0 && (
              <ListRow
                icon="lock-closed-outline"
                title={t('access.noReaders')}
                subtitle={t('access.noReadersBody')}
              />
            )}
            {readers.map((reader) => (
              <ReaderRow key={reader.id} reader={reader} />
            ))}
          </RowGroup>
          <SectionTitle title={t('access.history')} />
          <RowGroup>
            {history.length === 0 && (
              <ListRow
                icon="eye-off-outline"
                title={t('sharing.neverOpened')}
                subtitle={t('access.noHistoryBody')}
              />
            )}
            {history.map((access) => (
              <ReaderRow
                key={access.id}
                reader={access}
                openedAtText={formatTimestamp(access.openedAt, undefined, now)}
              />
            ))}
          </RowGroup>
        </ScrollContent>
      </QueryBoundary>
    </ScreenLayout>
  );
}
