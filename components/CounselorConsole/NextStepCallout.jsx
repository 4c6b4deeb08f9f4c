import { useTranslation } from 'react-i18next';
import { ROUTES } from '../../constants/routes';
import { Callout } from '../common';

const STEPS = {
  employers: { tone: 'brand', icon: 'business-outline', routeName: ROUTES.employerImport },
  floorPlan: { tone: 'brand', icon: 'map-outline', routeName: ROUTES.floorPlanSetup },
  booths: { tone: 'warning', icon: 'alert-circle-outline', routeName: ROUTES.boothEditor },
};

function getNextStepName(fair, { totalCount, unplacedCount }) {
  if (totalCount === 0) return 'employers';
  if (!fair.floorPlanUrl) return 'floorPlan';
  return unplacedCount > 0 ? 'booths' : undefined;
}

/** Leads to the first part of the fair's set-up that is missing, if any. */
export default function NextStepCallout({ fair, placements, onOpenScreen }) {
  const { t } = useTranslation('counselor', { keyPrefix: 'nextStep' });
  const stepName = getNextStepName(fair, placements);
  if (!stepName) return null;

  const { routeName, ...calloutProps } = STEPS[stepName];
  const count = placements.unplacedCount;
  return (
    <Callout
      title={t(`${stepName}Title`, { count })}
      body={t(`${stepName}Body`, { count })}
      action={{ label: t(`${stepName}Action`), onPress: () => onOpenScreen(routeName) }}
      {...calloutProps}
    />
  );
}
