import { useTranslation } from 'react-i18next';
import { ROUTES } from '../../constants/routes';
import useNow from '../../hooks/common/useNow';
import { formatTimestamp } from '../../utils/fairTime';
import { ListRow, RowGroup, SectionTitle } from '../common';
import FairBookingSwitch from '../FairEditor/FairBookingSwitch';

/** `counselorConsole` is the result of `useCounselorConsole`. */
export default function ConsoleMenu({ counselorConsole }) {
  const { t } = useTranslation('counselor', { keyPrefix: 'console' });
  const now = useNow();
  const { fair, placements, lastAnnouncement, reportQuery, openScreen } = counselorConsole;

  const floorPlanDetail = fair.floorPlanUrl
    ? t('placedCount', { placedCount: placements.placedCount, count: placements.totalCount })
    : t('noFloorPlan');
  const announcementsDetail = lastAnnouncement
    ? t('lastSent', { time: formatTimestamp(lastAnnouncement.createdAt, fair.timezone, now) })
    : t('announcementsDetail');
  const studentsDetail = reportQuery.data
    ? t('studentCount', { count: reportQuery.data.linkedStudentCount })
    : t('studentsDetail');

  return (
    <>
      <SectionTitle title={t('setUp')} />
      <RowGroup>
        <FairBookingSwitch
          value={counselorConsole.isBookingEnabled}
          onChange={counselorConsole.setBookingEnabled}
        />
        <ListRow
          icon="create-outline"
          title={t('details')}
          subtitle={t('detailsDetail')}
          onPress={() => openScreen(ROUTES.fairEditor)}
        />
        <ListRow
          icon="business-outline"
          title={t('employers')}
          subtitle={t('employersDetail')}
          onPress={() => openScreen(ROUTES.employerRoster)}
        />
        <ListRow
          icon="map-outline"
          title={t('floorPlan')}
          subtitle={floorPlanDetail}
          onPress={() => openScreen(ROUTES.floorPlanSetup)}
        />
      </RowGroup>
      <SectionTitle title={t('runTheDay')} />
      <RowGroup>
        <ListRow
          icon="megaphone-outline"
          title={t('announcements')}
          subtitle={announcementsDetail}
          onPress={() => openScreen(ROUTES.announcements)}
        />
        <ListRow
          icon="people-outline"
          title={t('students')}
          subtitle={studentsDetail}
          onPress={() => openScreen(ROUTES.students)}
        />
        <ListRow
          icon="bar-chart-outline"
          title={t('report')}
          subtitle={t('reportDetail')}
          onPress={() => openScreen(ROUTES.fairReport)}
        />
      </RowGroup>
    </>
  );
}
