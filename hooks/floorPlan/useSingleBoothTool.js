import { useState } from 'react';
import { createBoothShapes } from '../../utils/boothShapes';
import {
  createBooth,
  findBoothNear,
  findEmployerBooth,
  findNextUnplacedBooth,
  getTypicalBoothSize,
} from '../../utils/planBooths';
import { centerRectangle, clampRectangle, NO_RECTANGLE } from '../../utils/planGeometry';
import useServices from '../common/useServices';

// A selection fixes its employers, so a booth that passes over another does not take it along.
function createSelection(booth, isCentered = false) {
  return { employerIds: booth?.employers.map(({ id }) => id) ?? [], isCentered };
}

/** The editor's "One booth" mode. `draft` is the result of useBoothDraft. */
export default function useSingleBoothTool({ draft, planSize, initialEmployerId }) {
  const { haptics } = useServices();
  const { employers, booths } = draft;
  const [lastSize, setLastSize] = useState(null);
  const [selection, setSelection] = useState(() =>
    createSelection(findEmployerBooth(booths, initialEmployerId), true),
  );

  const selectedEmployers = employers.filter(({ id }) => selection.employerIds.includes(id));
  const booth =
    selectedEmployers.length > 0
      ? createBooth(selectedEmployers, planSize)
      : findNextUnplacedBooth(booths);
  const newBoothSize = lastSize ?? getTypicalBoothSize(booths, planSize);
  const drawnBooth = findEmployerBooth(booths, booth?.employers[0].id);
  const nextBooth = findNextUnplacedBooth(booths, drawnBooth);

  function editRectangle(rectangle, mergeKey) {
    const entries = booth.employers.map(({ id }) => [id, rectangle]);
    setSelection(createSelection(booth));
    draft.addEdit({ rectanglesByEmployerId: Object.fromEntries(entries), mergeKey });
  }

  function moveBooth(rectangle, mergeKey) {
    setLastSize({ w: rectangle.w, h: rectangle.h });
    editRectangle(rectangle, mergeKey);
  }

  function placeBooth(rectangle) {
    haptics.playImpact();
    editRectangle(rectangle);
    setSelection(createSelection(nextBooth ?? booth));
  }

  function handlePlanTap(point, tolerance) {
    if (!booth || booth.rectangle) {
      setSelection(createSelection(findBoothNear(booths, point, tolerance) ?? nextBooth));
      return;
    }
    // Without tolerance, so that a new booth can go right beside a placed one.
    const tappedBooth = findBoothNear(booths, point, 0);
    if (!tappedBooth) placeBooth(clampRectangle(centerRectangle(newBoothSize, point), planSize));
    else if (booth.code && tappedBooth.sortKey === booth.sortKey) placeBooth(tappedBooth.rectangle);
    else setSelection(createSelection(tappedBooth));
  }

  return {
    booth,
    newBoothSize,
    selectEmployer: (employerId) =>
      setSelection(createSelection(findEmployerBooth(booths, employerId), true)),
    restoreSelection: (employerIds) => setSelection({ employerIds, isCentered: false }),
    skipBooth: nextBooth && (() => setSelection(createSelection(nextBooth))),
    removeBooth: () => editRectangle(NO_RECTANGLE),
    setTypedRectangle: (rectangle, fieldName) => moveBooth(rectangle, `${booth.id}/${fieldName}`),
    planProps: {
      shapes: createBoothShapes(booths, (item) => (item === drawnBooth ? 'selected' : 'normal')),
      focusRequest: selection,
      focusRectangle: booth?.rectangle,
      editedRectangle: booth?.rectangle,
      onEditRectangle: moveBooth,
      onTap: handlePlanTap,
    },
  };
}
