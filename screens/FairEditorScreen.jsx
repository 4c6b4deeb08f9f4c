import { useTranslation } from 'react-i18next';
import { LoadingSkeleton, QueryBoundary, ScreenLayout } from '../components/common';
import FairForm from '../components/FairEditor/FairForm';
import { useFairQuery } from '../hooks/queries';

function ExistingFairEditor({ fairId }) {
  const { t } = useTranslation('counselor');
  const fairQuery = useFairQuery(fairId);

  if (fairQuery.data) return <FairForm fair={fairQuery.data} />;

  return (
    <ScreenLayout title={t('editor.editTitle')}>
      <QueryBoundary
        query={fairQuery}
        errorTitle={t('fairs:fairFailed')}
        skeleton={<LoadingSkeleton blockHeights={[56, 56, 56, 56]} rowCount={1} />}
      />
    </ScreenLayout>
  );
}

export default function FairEditorScreen({ route }) {
  const fairId = route.params?.fairId;
  return fairId ? <ExistingFairEditor fairId={fairId} /> : <FairForm />;
}
