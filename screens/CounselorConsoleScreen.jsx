import { useTranslation } from 'react-i18next';
import {
  IconButton,
  LoadingSkeleton,
  QueryBoundary,
  ScreenLayout,
  ScrollContent,
  SectionBoundary,
  StaleDataCallout,
} from '../components/common';
import ConsoleMenu from '../components/CounselorConsole/ConsoleMenu';
import NextStepCallout from '../components/CounselorConsole/NextStepCallout';
import ReportSummaryCard from '../components/FairReport/ReportSummaryCard';
import { ROUTES } from '../constants/routes';
import useCounselorConsole from '../hooks/useCounselorConsole';
import { formatFairDates } from '../utils/fairTime';
import { joinDetails } from '../utils/text';

const SUMMARY_HEIGHT = 190;

export default function CounselorConsoleScreen({ route }) {
  const { t } = useTranslation('counselor');
  const counselorConsole = useCounselorConsole(route.params.fairId);
  const { queries, directoryQuery, reportQuery, fair, placements, openScreen } = counselorConsole;

  return (
    <ScreenLayout
      title={fair?.name ?? t('fairs:untitled')}
      subtitle={fair && joinDetails([formatFairDates(fair), fair.venue])}
      headerAction={
        <IconButton
          icon="eye-outline"
          label={t('console.viewAsStudent')}
          onPress={() => openScreen(ROUTES.fairHome)}
        />
      }
    >
      <QueryBoundary
        query={queries}
        errorTitle={t('fairs:fairFailed')}
        skeleton={<LoadingSkeleton blockHeights={[SUMMARY_HEIGHT]} />}
      >
        {() => (
          <ScrollContent onRefresh={counselorConsole.refreshQueries}>
            <StaleDataCallout query={directoryQuery} timezone={fair.timezone} />
            <SectionBoundary
              query={reportQuery}
              skeleton={<LoadingSkeleton blockHeights={[SUMMARY_HEIGHT]} rowCount={0} />}
              errorTitle={t('console.reportFailed')}
            >
              <ReportSummaryCard fair={fair} report={reportQuery.data} />
            </SectionBoundary>
            <NextStepCallout fair={fair} placements={placements} onOpenScreen={openScreen} />
            <ConsoleMenu counselorConsole={counselorConsole} />
          </ScrollContent>
        )}
      </QueryBoundary>
    </ScreenLayout>
  );
}
