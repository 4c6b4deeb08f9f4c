import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterChip, IconButton, StaleDataCallout } from '../common';
import BoothListSheet from '../PlanView/BoothListSheet';
import PlanPanel from '../PlanView/PlanPanel';
import PlanStack from '../PlanView/PlanStack';
import PlanView from '../PlanView/PlanView';
import BoothCard from './BoothCard';
import PlanHint from './PlanHint';

/** `floorPlan` is the result of useFloorPlan for a fair that has a plan. */
export default function PublishedPlan({ floorPlan }) {
  const { t } = useTranslation('floorPlan');
  const [isListOpen, setIsListOpen] = useState(false);
  const { fair, booths, selectedBooth, isFavoritesOnly } = floorPlan;

  function formatVisit(employer) {
    const number = floorPlan.visitNumbersByEmployerId.get(employer.id);
    return number && t('visitNumber', { number });
  }

  return (
    <PlanStack>
      <StaleDataCallout query={floorPlan.directoryQuery} timezone={fair.timezone} />
      <PlanView
        floorPlanUrl={fair.floorPlanUrl}
        planSize={floorPlan.planSize}
        booths={booths}
        shapes={floorPlan.shapes}
        focusRequest={floorPlan.selection}
        focusRectangle={selectedBooth?.rectangle}
        onTap={floorPlan.selectBoothNear}
        cornerAction={
          selectedBooth && (
            <IconButton icon="close" label={t('closeCard')} onPress={floorPlan.clearSelection} />
          )
        }
        toolbarAction={
          <FilterChip
            isProminent
            icon={isFavoritesOnly ? 'star' : 'star-outline'}
            label={t('favoritesOnly')}
            isSelected={isFavoritesOnly}
            onPress={floorPlan.toggleFavoritesOnly}
          />
        }
      />
      {selectedBooth ? (
        <BoothCard
          key={selectedBooth.id}
          fair={fair}
          booth={selectedBooth}
          formatVisit={formatVisit}
        />
      ) : (
        <PlanPanel>
          <PlanHint hintKey={floorPlan.hintKey} onOpenList={() => setIsListOpen(true)} />
        </PlanPanel>
      )}
      <BoothListSheet
        visible={isListOpen}
        title={t('boothList')}
        booths={booths}
        getDetail={formatVisit}
        onSelectEmployer={floorPlan.showEmployer}
        onDismiss={() => setIsListOpen(false)}
      />
    </PlanStack>
  );
}
