import { useTranslation } from 'react-i18next';
import { LoadingSkeleton, QueryBoundary } from '../components/common';
import EmployerEmptyView from '../components/EmployerList/EmployerEmptyView';
import EmployerListHeader from '../components/EmployerList/EmployerListHeader';
import EmployerRows from '../components/EmployerList/EmployerRows';
import EmployerToolbar from '../components/EmployerList/EmployerToolbar';
import FilterSheet from '../components/EmployerList/FilterSheet';
import FairTabLayout from '../components/Fair/FairTabLayout';
import useFairId from '../hooks/fair/useFairId';
import useEmployerList from '../hooks/useEmployerList';

export default function EmployerListScreen() {
  const { t } = useTranslation('fairs');
  const fairId = useFairId();
  const { fairQuery, directoryQuery, visibleEmployers, listRef, ...list } = useEmployerList(fairId);

  return (
    <FairTabLayout fairId={fairId}>
      <QueryBoundary
        query={[fairQuery, directoryQuery]}
        errorTitle={t('fairFailed')}
        skeleton={<LoadingSkeleton blockHeights={[48, 44]} rowCount={7} />}
      >
        {list.emptyReason !== 'directory' && (
          <EmployerToolbar
            searchText={list.searchText}
            onChangeSearchText={list.setSearchText}
            onOpenFilters={list.openFilterSheet}
          />
        )}
        <EmployerRows
          ref={listRef}
          fair={fairQuery.data}
          employers={visibleEmployers}
          onRefresh={list.refreshList}
          ListHeaderComponent={
            <EmployerListHeader
              fair={fairQuery.data}
              directoryQuery={directoryQuery}
              visibleCount={visibleEmployers.length}
            />
          }
          ListEmptyComponent={
            <EmployerEmptyView
              reason={list.emptyReason}
              isRefreshing={directoryQuery.isFetching}
              onRefresh={list.refreshList}
              onClearSearch={() => list.setSearchText('')}
              onClearFilters={list.clearFilters}
            />
          }
        />
        <FilterSheet
          visible={list.isFilterSheetOpen}
          directory={directoryQuery.data}
          searchResults={list.searchResults}
          visibleCount={visibleEmployers.length}
          onDismiss={list.closeFilterSheet}
        />
      </QueryBoundary>
    </FairTabLayout>
  );
}
