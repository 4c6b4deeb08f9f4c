import { useTranslation } from 'react-i18next';
import { EmptyView, LoadingSkeleton, SectionBoundary } from '../common';

function getEmptyReason({ hasNoMatch, isFairOver, slotsQuery }) {
  if (hasNoMatch) return 'noneOwn';
  if (isFairOver) return 'fairOver';
  return slotsQuery.data?.length === 0 ? 'noSlots' : 'noBookings';
}

/** `schedule` is the result of `useTeamSchedule`. */
export default function ScheduleEmptyView({ schedule }) {
  const { t } = useTranslation('recruiter');
  const reason = getEmptyReason(schedule);
  const isSlotsView = schedule.view === 'slots';
  const actionsByReason = {
    noneOwn: { label: t('console.showTeam'), onPress: () => schedule.setIsOwnFilterEnabled(false) },
    noBookings: { label: t('slots.show'), onPress: () => schedule.setView('slots') },
  };

  const emptyView = (
    <EmptyView
      icon={reason === 'noSlots' ? 'time-outline' : 'people-outline'}
      title={t(`empty.${reason}.title`)}
      body={t(`empty.${reason}.body`)}
      action={actionsByReason[reason]}
    />
  );
  if (!isSlotsView) return emptyView;

  return (
    <SectionBoundary
      query={schedule.slotsQuery}
      skeleton={<LoadingSkeleton rowCount={3} />}
      errorTitle={t('slots.loadFailed')}
    >
      {emptyView}
    </SectionBoundary>
  );
}
