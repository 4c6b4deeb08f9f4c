import { useRoute } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { createVisitShapes } from '../utils/boothShapes';
import { findBoothNear, findEmployerBooth } from '../utils/planBooths';
import useDaySchedule from './booking/useDaySchedule';
import useFairFavorites from './fair/useFairFavorites';
import useFairBooths from './floorPlan/useFairBooths';

/** A selection is `{ employerId, isCentered }` or null. */
function useBoothSelection() {
  const { params } = useRoute();
  const [selection, setSelection] = useState(null);
  const [handledParams, setHandledParams] = useState();

  // Each "Show on map" creates new params, even for the employer that was shown last.
  if (params !== handledParams) {
    setHandledParams(params);
    if (params?.employerId) setSelection({ employerId: params.employerId, isCentered: true });
  }

  return [selection, setSelection];
}

export default function useFloorPlan(fairId) {
  const fairBooths = useFairBooths(fairId);
  const { booths } = fairBooths;
  const { visitNumbersByEmployerId } = useDaySchedule(fairId);
  const favorites = useFairFavorites(fairId);
  const [isFavoritesOnly, setIsFavoritesOnly] = useState(false);
  const [selection, setSelection] = useBoothSelection();
  const selectedBooth = findEmployerBooth(booths, selection?.employerId);

  const shapes = useMemo(
    () =>
      createVisitShapes(booths, {
        selectedBooth,
        favoriteIds: new Set(favorites.map((favorite) => favorite.employerId)),
        isFavoritesOnly,
        visitNumbersByEmployerId,
      }),
    [booths, selectedBooth, favorites, isFavoritesOnly, visitNumbersByEmployerId],
  );

  function getHintKey() {
    if (selection) return 'withdrawn';
    if (shapes.length === 0) return 'nonePlaced';
    return isFavoritesOnly && favorites.length === 0 ? 'noFavorites' : 'tapBooth';
  }

  return {
    ...fairBooths,
    shapes,
    selection,
    selectedBooth,
    hintKey: selectedBooth ? undefined : getHintKey(),
    visitNumbersByEmployerId,
    isFavoritesOnly,
    toggleFavoritesOnly: () => setIsFavoritesOnly(!isFavoritesOnly),
    showEmployer: (employerId) => setSelection({ employerId, isCentered: true }),
    clearSelection: () => setSelection(null),
    selectBoothNear(point, tolerance) {
      const booth = findBoothNear(booths, point, tolerance);
      setSelection(booth ? { employerId: booth.employers[0].id, isCentered: false } : null);
    },
  };
}
