import { useTranslation } from 'react-i18next';
import {
  Button,
  ButtonRow,
  CardSegment,
  LoadingSkeleton,
  QueryBoundary,
  ScreenLayout,
  VirtualList,
} from '../components/common';
import RosterHeader from '../components/EmployerRoster/RosterHeader';
import RosterRow from '../components/EmployerRoster/RosterRow';
import useEmployerRoster from '../hooks/useEmployerRoster';

export default function EmployerRosterScreen({ route }) {
  const { fairId } = route.params;
  const { t } = useTranslation('employerRoster');
  const roster = useEmployerRoster(fairId);
  const { fair, directoryQuery, visibleEmployers, openEditor, openImport } = roster;

  const footer = (
    <ButtonRow>
      <Button
        isCompact
        variant="outlined"
        icon="cloud-upload-outline"
        label={t('import')}
        onPress={openImport}
      />
      <Button isCompact label={t('add')} onPress={() => openEditor()} />
    </ButtonRow>
  );

  return (
    <ScreenLayout title={t('title')} subtitle={fair?.name} footer={footer}>
      <QueryBoundary
        query={directoryQuery}
        errorTitle={t('loadFailed')}
        skeleton={<LoadingSkeleton blockHeights={[48]} rowCount={7} />}
      >
        <VirtualList
          data={visibleEmployers}
          keyExtractor={({ id }) => id}
          onRefresh={directoryQuery.refetch}
          ListHeaderComponent={<RosterHeader fairId={fairId} roster={roster} />}
          renderItem={({ item, index }) => (
            <CardSegment isFirst={index === 0} isLast={index === visibleEmployers.length - 1}>
              <RosterRow
                employer={item}
                isBookingEnabled={roster.isBookingEnabled(item)}
                onChangeBooking={roster.setBookingEnabled}
                onPress={openEditor}
              />
            </CardSegment>
          )}
        />
      </QueryBoundary>
    </ScreenLayout>
  );
}
