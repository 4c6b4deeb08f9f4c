import { useTranslation } from 'react-i18next';
import {
  LoadingSkeleton,
  QueryBoundary,
  ScreenLayout,
  ScrollContent,
  StaleDataCallout,
} from '../components/common';
import BookingFooter from '../components/EmployerDetail/BookingFooter';
import EmployerProfile from '../components/EmployerDetail/EmployerProfile';
import WithdrawnEmployer from '../components/EmployerDetail/WithdrawnEmployer';
import FavoriteButton from '../components/Fair/FavoriteButton';
import useEmployerDetail from '../hooks/useEmployerDetail';

export default function EmployerDetailScreen({ route }) {
  const { fairId, employerId } = route.params;
  const { t } = useTranslation('employers');
  const { fairQuery, directoryQuery, employer, booking, restriction, ...detail } =
    useEmployerDetail({ fairId, employerId });
  const fair = fairQuery.data;
  const namedEmployer = employer ?? detail.recordedEmployer;
  const hasFooter = Boolean(fair && employer && (booking || !restriction));

  return (
    <ScreenLayout
      headerAction={
        namedEmployer && <FavoriteButton isPlain={false} fairId={fairId} employer={namedEmployer} />
      }
      footer={
        hasFooter && (
          <BookingFooter
            fair={fair}
            employerId={employerId}
            booking={booking}
            isStaff={detail.isStaff}
          />
        )
      }
    >
      <QueryBoundary
        query={[fairQuery, directoryQuery]}
        errorTitle={t('detail.loadFailed')}
        skeleton={<LoadingSkeleton blockHeights={[72, 44, 150, 150]} rowCount={2} />}
      >
        <ScrollContent onRefresh={detail.refreshEmployer}>
          <StaleDataCallout query={directoryQuery} timezone={fair?.timezone} />
          {employer ? (
            <EmployerProfile
              fair={fair}
              employer={employer}
              restriction={restriction}
              onOpenWebsite={detail.openWebsite}
            />
          ) : (
            <WithdrawnEmployer
              fairId={fairId}
              employer={detail.recordedEmployer}
              isRefreshing={directoryQuery.isFetching}
            />
          )}
        </ScrollContent>
      </QueryBoundary>
    </ScreenLayout>
  );
}
