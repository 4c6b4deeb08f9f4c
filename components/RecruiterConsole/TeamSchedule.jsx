import { useTranslation } from 'react-i18next';
import useTeamSchedule from '../../hooks/recruiter/useTeamSchedule';
import { Button, ConfirmDialog, DisabledReason, ScreenLayout, VirtualList } from '../common';
import ExportButton from './ExportButton';
import ScheduleHeader from './ScheduleHeader';
import ScheduleItem from './ScheduleItem';

const getItemKey = (item) => item.key;
const getItemType = (item) => item.type;

/** The console once its fair and bookings have loaded. See `useRecruiterConsole`. */
export default function TeamSchedule({ recruiterConsole, ...layoutProps }) {
  const { t } = useTranslation('recruiter');
  const schedule = useTeamSchedule(recruiterConsole);
  const { fair, bookings, slotsQuery, view, isOnline, isFairOver } = schedule;
  const offersNewSlots = !isFairOver && (view === 'slots' || slotsQuery.data?.length === 0);

  const footer = (offersNewSlots || !isOnline) && (
    <>
      {!isOnline && <DisabledReason text={t(`console.offline.${view}`)} />}
      {offersNewSlots && (
        <Button
          icon="add"
          label={t('slots.add')}
          disabled={!isOnline}
          onPress={schedule.openSlotEditor}
        />
      )}
    </>
  );

  return (
    <ScreenLayout
      headerAction={<ExportButton fair={fair} bookings={bookings} />}
      footer={footer}
      {...layoutProps}
    >
      <VirtualList
        data={schedule.items}
        keyExtractor={getItemKey}
        getItemType={getItemType}
        onRefresh={recruiterConsole.refreshQueries}
        ListHeaderComponent={<ScheduleHeader schedule={schedule} />}
        renderItem={({ item, index }) => (
          <ScheduleItem item={item} index={index} schedule={schedule} />
        )}
      />
      <ConfirmDialog {...schedule.attendanceDialogProps} />
      <ConfirmDialog {...schedule.slotDeletionDialogProps} />
    </ScreenLayout>
  );
}
