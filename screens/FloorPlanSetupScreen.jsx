import { useTranslation } from 'react-i18next';
import { ConfirmDialog, LoadingSkeleton, QueryBoundary, ScreenLayout } from '../components/common';
import SetupFooter from '../components/FloorPlanSetup/SetupFooter';
import SetupSummary from '../components/FloorPlanSetup/SetupSummary';
import BoothList from '../components/PlanView/BoothList';
import useFloorPlanSetup from '../hooks/useFloorPlanSetup';
import { getUnplacedBooths } from '../utils/planBooths';

export default function FloorPlanSetupScreen({ route }) {
  const { t } = useTranslation('boothEditor');
  const setup = useFloorPlanSetup(route.params.fairId);
  const isLoaded = setup.queries.every((query) => query.data);

  return (
    <ScreenLayout
      title={t('setup.title')}
      subtitle={setup.fair?.name}
      footer={isLoaded && <SetupFooter setup={setup} />}
    >
      <QueryBoundary
        query={setup.queries}
        errorTitle={t('floorPlan:loadFailed')}
        skeleton={<LoadingSkeleton blockHeights={[400]} rowCount={2} />}
      >
        <BoothList
          booths={setup.planSize ? getUnplacedBooths(setup.booths) : []}
          onPressEmployer={setup.openEditor}
          onRefresh={setup.refetchQueries}
          ListHeaderComponent={<SetupSummary setup={setup} />}
        />
      </QueryBoundary>
      <ConfirmDialog {...setup.replaceDialogProps} />
    </ScreenLayout>
  );
}
