import { useTranslation } from 'react-i18next';
import AnnouncementComposer from '../components/Announcements/AnnouncementComposer';
import AnnouncementHistory from '../components/Announcements/AnnouncementHistory';
import {
  LoadingSkeleton,
  ScreenLayout,
  ScrollContent,
  SectionBoundary,
  SectionTitle,
  StaleDataCallout,
} from '../components/common';
import useAnnouncementsQuery from '../hooks/live/useAnnouncementsQuery';
import { useFairQuery } from '../hooks/queries';

export default function AnnouncementsScreen({ route }) {
  const { fairId } = route.params;
  const { t } = useTranslation('inbox', { keyPrefix: 'announcements' });
  const { data: fair } = useFairQuery(fairId);
  const announcementsQuery = useAnnouncementsQuery(fairId);

  return (
    <ScreenLayout title={t('title')} subtitle={fair?.name}>
      <ScrollContent onRefresh={announcementsQuery.refetch}>
        <StaleDataCallout query={announcementsQuery} timezone={fair?.timezone} />
        <AnnouncementComposer fairId={fairId} />
        <SectionTitle title={t('history')} />
        <SectionBoundary
          query={announcementsQuery}
          errorTitle={t('loadFailed')}
          skeleton={<LoadingSkeleton rowCount={2} />}
        >
          <AnnouncementHistory announcements={announcementsQuery.data} timezone={fair?.timezone} />
        </SectionBoundary>
      </ScrollContent>
    </ScreenLayout>
  );
}
