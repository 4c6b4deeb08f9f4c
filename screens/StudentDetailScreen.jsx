import { useTranslation } from 'react-i18next';
import {
  EmptyView,
  InitialsAvatar,
  ListRow,
  LoadingSkeleton,
  RowGroup,
  ScreenLayout,
  ScrollContent,
  SectionBoundary,
  StaleDataCallout,
} from '../components/common';
import ResumeRow from '../components/Resume/ResumeRow';
import FairBookingsSection from '../components/StudentDetail/FairBookingsSection';
import useStudentDetail from '../hooks/useStudentDetail';

export default function StudentDetailScreen({ route }) {
  const { id, displayName, email, resume } = route.params.student;
  const { t } = useTranslation('report');
  const { bookingsQuery, bookingGroups } = useStudentDetail(id);

  return (
    <ScreenLayout title={t('student.title')}>
      <ScrollContent onRefresh={bookingsQuery.refetch}>
        <StaleDataCallout query={bookingsQuery} />
        <RowGroup>
          <ListRow
            leading={<InitialsAvatar name={displayName} size={56} />}
            title={displayName}
            subtitle={email}
          />
          <ResumeRow resume={resume} />
        </RowGroup>
        <SectionBoundary
          query={bookingsQuery}
          skeleton={<LoadingSkeleton rowCount={3} />}
          errorTitle={t('students.loadFailed.bookings')}
        >
          {bookingGroups.length === 0 && (
            <EmptyView
              icon="calendar-outline"
              title={t('student.noBookings')}
              body={t('student.noBookingsDetail')}
            />
          )}
          {bookingGroups.map((bookings) => (
            <FairBookingsSection key={bookings[0].fairId} bookings={bookings} />
          ))}
        </SectionBoundary>
      </ScrollContent>
    </ScreenLayout>
  );
}
