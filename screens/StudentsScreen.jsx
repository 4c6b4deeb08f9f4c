import { useTranslation } from 'react-i18next';
import {
  DisabledReason,
  EmptyView,
  LoadingSkeleton,
  NoMatchView,
  QueryBoundary,
  ScreenLayout,
} from '../components/common';
import LinkedBookingRow from '../components/Students/LinkedBookingRow';
import PagedList from '../components/Students/PagedList';
import StudentRow from '../components/Students/StudentRow';
import StudentsToolbar from '../components/Students/StudentsToolbar';
import useIsOnline from '../hooks/common/useIsOnline';
import useStudents from '../hooks/useStudents';

export default function StudentsScreen({ route }) {
  const { t } = useTranslation('report', { keyPrefix: 'students' });
  const students = useStudents(route.params.fairId);
  const { fairQuery, listQuery, resumeViewer, view, search, setSearchText, openStudent } = students;
  const fair = fairQuery.data;
  const footer = !useIsOnline() && <DisabledReason text={t('offline')} />;

  const emptyView = search ? (
    <NoMatchView onClear={() => setSearchText('')} />
  ) : (
    <EmptyView
      icon="people-outline"
      title={t(`emptyTitle.${view}`)}
      body={t(`emptyBody.${view}`)}
      action={{
        label: t('checkAgain'),
        isLoading: listQuery.isFetching,
        onPress: () => listQuery.refetch(),
      }}
    />
  );
  const renderRow = (record) =>
    view === 'students' ? (
      <StudentRow student={record} resumeViewer={resumeViewer} onPress={openStudent} />
    ) : (
      <LinkedBookingRow fair={fair} booking={record} onPress={openStudent} />
    );

  return (
    <ScreenLayout title={t('title')} subtitle={fair?.name} footer={footer}>
      <StudentsToolbar
        view={view}
        searchText={students.searchText}
        onChangeView={students.setView}
        onChangeSearchText={setSearchText}
      />
      <QueryBoundary
        query={[fairQuery, listQuery]}
        errorTitle={t(`loadFailed.${view}`)}
        skeleton={<LoadingSkeleton rowCount={8} />}
      >
        {/* The key returns the list to its top for each view and search. */}
        <PagedList
          key={`${view} ${search}`}
          query={listQuery}
          timezone={fair?.timezone}
          emptyView={emptyView}
          renderRow={renderRow}
        />
      </QueryBoundary>
    </ScreenLayout>
  );
}
