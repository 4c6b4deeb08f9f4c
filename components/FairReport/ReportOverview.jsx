import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CARD_GAP } from '../../constants/theme';
import { formatPercentage } from '../../utils/fairReport';
import { Callout, SectionTitle, StaleDataCallout, StatRow, SurfaceCard, Text } from '../common';
import ReportSummaryCard from './ReportSummaryCard';

function AttendanceCard({ report: { bookingCount, attendedCount, noShowCount } }) {
  const { t } = useTranslation('report');
  const markedCount = attendedCount + noShowCount;

  return (
    <SurfaceCard>
      <StatRow
        stats={[
          { value: attendedCount, label: t('common:bookingStates.attended') },
          { value: noShowCount, label: t('common:bookingStates.noShow') },
          { value: bookingCount - markedCount, label: t('attendance.unmarked') },
          { value: formatPercentage(attendedCount, markedCount), label: t('attendance.turnout') },
        ]}
      />
      <Text variant="bodySmall" color="onSurfaceMuted">
        {t('attendance.turnoutHint')}
      </Text>
    </SurfaceCard>
  );
}

/** Everything above the rows of employers without slots. */
export default function ReportOverview({ fair, reportQuery }) {
  const { t } = useTranslation('report');
  const report = reportQuery.data;
  const withoutSlotsCount = report.employersWithoutSlots.length;
  const hasEmployers = report.employerCount > 0;

  return (
    <View style={styles.overview}>
      <StaleDataCallout query={reportQuery} timezone={fair.timezone} />
      <ReportSummaryCard fair={fair} report={report} />
      <SectionTitle title={t('attendance.title')} />
      <AttendanceCard report={report} />
      {report.bookingCount > 0 && <Callout title={t('export.scope')} />}
      <SectionTitle title={t('withoutSlots.title', { count: withoutSlotsCount })} />
      {withoutSlotsCount === 0 && (
        <Callout
          tone={hasEmployers ? 'success' : 'info'}
          title={hasEmployers ? t('withoutSlots.none') : t('withoutSlots.noEmployers')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: CARD_GAP, paddingBottom: CARD_GAP },
});
