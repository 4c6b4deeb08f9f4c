import { useTranslation } from 'react-i18next';
import { LoadingSkeleton, QueryBoundary, ScreenLayout } from '../components/common';
import TeamSchedule from '../components/RecruiterConsole/TeamSchedule';
import useRecruiterConsole from '../hooks/useRecruiterConsole';
import { formatBooth, joinDetails } from '../utils/text';

export default function RecruiterConsoleScreen({ route }) {
  const { t } = useTranslation('recruiter');
  const recruiterConsole = useRecruiterConsole(route.params.fairId);
  const { fair, employer, employerName, fairQuery, bookingsQuery } = recruiterConsole;
  const layoutProps = {
    title: employerName,
    subtitle: joinDetails([employer && formatBooth(employer.boothCode), fair?.name]),
  };

  if (fair && bookingsQuery.data) {
    return <TeamSchedule recruiterConsole={recruiterConsole} {...layoutProps} />;
  }
  return (
    <ScreenLayout {...layoutProps}>
      <QueryBoundary
        query={[fairQuery, bookingsQuery]}
        errorTitle={t('console.loadFailed')}
        skeleton={<LoadingSkeleton blockHeights={[98, 44, 132]} rowCount={4} />}
      />
    </ScreenLayout>
  );
}
