import { useTranslation } from 'react-i18next';
import { LoadingSkeleton, QueryBoundary } from '../components/common';
import FairTabLayout from '../components/Fair/FairTabLayout';
import MissingPlan from '../components/FloorPlan/MissingPlan';
import PublishedPlan from '../components/FloorPlan/PublishedPlan';
import useFairId from '../hooks/fair/useFairId';
import useFloorPlan from '../hooks/useFloorPlan';

export default function FloorPlanScreen() {
  const { t } = useTranslation('floorPlan');
  const fairId = useFairId();
  const floorPlan = useFloorPlan(fairId);

  return (
    <FairTabLayout fairId={fairId}>
      <QueryBoundary
        query={floorPlan.queries}
        errorTitle={t('loadFailed')}
        skeleton={<LoadingSkeleton blockHeights={[44, 420, 54]} rowCount={0} />}
      >
        {floorPlan.planSize ? (
          <PublishedPlan floorPlan={floorPlan} />
        ) : (
          <MissingPlan floorPlan={floorPlan} />
        )}
      </QueryBoundary>
    </FairTabLayout>
  );
}
