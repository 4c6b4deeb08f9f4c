import { useTranslation } from 'react-i18next';
import BoothEditor from '../components/BoothEditor/BoothEditor';
import {
  EmptyView,
  LoadingSkeleton,
  QueryBoundary,
  ScreenLayout,
  ScrollContent,
} from '../components/common';
import { ROUTES } from '../constants/routes';
import useFairBooths from '../hooks/floorPlan/useFairBooths';

const NO_PLAN = { key: 'noPlan', icon: 'map-outline', routeName: ROUTES.floorPlanSetup };
const NO_EMPLOYERS = {
  key: 'noEmployers',
  icon: 'business-outline',
  routeName: ROUTES.employerRoster,
};

export default function BoothEditorScreen({ navigation, route }) {
  const { t } = useTranslation('boothEditor');
  const { fairId, employerId } = route.params;
  const { queries, fair, employers, planSize } = useFairBooths(fairId);

  if (planSize && employers.length > 0) {
    return (
      <BoothEditor
        fair={fair}
        employers={employers}
        planSize={planSize}
        initialEmployerId={employerId}
      />
    );
  }

  const { key, icon, routeName } = planSize ? NO_EMPLOYERS : NO_PLAN;
  return (
    <ScreenLayout title={t('title')}>
      <QueryBoundary
        query={queries}
        errorTitle={t('floorPlan:loadFailed')}
        skeleton={<LoadingSkeleton blockHeights={[44, 400]} rowCount={1} />}
      >
        <ScrollContent>
          <EmptyView
            icon={icon}
            title={t(`${key}.title`)}
            body={t(`${key}.body`)}
            action={{
              label: t(`${key}.action`),
              onPress: () => navigation.popTo(routeName, { fairId }),
            }}
          />
        </ScrollContent>
      </QueryBoundary>
    </ScreenLayout>
  );
}
