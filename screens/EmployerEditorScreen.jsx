import { useTranslation } from 'react-i18next';
import {
  EmptyView,
  LoadingSkeleton,
  QueryBoundary,
  ScreenLayout,
  ScrollContent,
} from '../components/common';
import EmployerForm from '../components/EmployerEditor/EmployerForm';
import { useDirectoryQuery } from '../hooks/queries';

export default function EmployerEditorScreen({ route }) {
  const { fairId, employerId } = route.params;
  const { t } = useTranslation('employerRoster');
  const directoryQuery = useDirectoryQuery(fairId);
  const employer = directoryQuery.data?.find(({ id }) => id === employerId);

  if (employer || !employerId) return <EmployerForm fairId={fairId} employer={employer} />;

  return (
    <ScreenLayout title={t('editor.editTitle')}>
      <QueryBoundary
        query={directoryQuery}
        skeleton={<LoadingSkeleton blockHeights={[56, 56]} rowCount={3} />}
      >
        <ScrollContent>
          <EmptyView
            icon="business-outline"
            title={t('common:noLongerAttending')}
            body={t('editor.withdrawnBody')}
          />
        </ScrollContent>
      </QueryBoundary>
    </ScreenLayout>
  );
}
