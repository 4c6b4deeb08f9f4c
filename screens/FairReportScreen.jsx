import { useTranslation } from 'react-i18next';
import {
  Button,
  CardSegment,
  DisabledReason,
  EmployerLogo,
  ListRow,
  LoadingSkeleton,
  QueryBoundary,
  ScreenLayout,
  VirtualList,
} from '../components/common';
import ReportOverview from '../components/FairReport/ReportOverview';
import useFairReport from '../hooks/useFairReport';
import { formatBooth, joinDetails } from '../utils/text';

export default function FairReportScreen({ route }) {
  const { t } = useTranslation('report');
  const fairReport = useFairReport(route.params.fairId);
  const { fair, report, fairQuery, reportQuery, exportRestriction } = fairReport;
  const employers = report?.employersWithoutSlots ?? [];

  const footer = fair && report && (
    <>
      {exportRestriction && <DisabledReason text={t(`export.${exportRestriction}`)} />}
      <Button
        icon="share-outline"
        label={t('export.label')}
        disabled={exportRestriction !== undefined}
        isLoading={fairReport.isExporting}
        onPress={fairReport.exportBookings}
      />
    </>
  );

  return (
    <ScreenLayout title={t('title')} subtitle={fair?.name} footer={footer}>
      <QueryBoundary
        query={[fairQuery, reportQuery]}
        errorTitle={t('loadFailed')}
        skeleton={<LoadingSkeleton blockHeights={[190, 106]} rowCount={4} />}
      >
        <VirtualList
          data={employers}
          keyExtractor={({ id }) => id}
          onRefresh={reportQuery.refetch}
          ListHeaderComponent={<ReportOverview fair={fair} reportQuery={reportQuery} />}
          renderItem={({ item: { id, name, boothCode }, index }) => (
            <CardSegment isFirst={index === 0} isLast={index === employers.length - 1}>
              <ListRow
                leading={<EmployerLogo name={name} size={36} />}
                title={name}
                subtitle={joinDetails([formatBooth(boothCode), t('withoutSlots.invite')])}
                onPress={() => fairReport.openInviteCodes(id)}
              />
            </CardSegment>
          )}
        />
      </QueryBoundary>
    </ScreenLayout>
  );
}
