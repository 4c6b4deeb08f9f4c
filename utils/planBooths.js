// A booth is `{ id, code, sortKey, rectangle, employers }`. `rectangle` is null while unplaced.

import { compareSortKeys, getBoothSortKey, normalizeBoothCode } from './boothCodes';
import { getDistance, getRectangleKey, isPlaced } from './planGeometry';

// With no booth placed yet, assume that this many fit along the plan's longer side.
const DEFAULT_BOOTHS_PER_SIDE = 24;

function getRectangleOnPlan({ x, y, w, h }, planSize) {
  const rectangle = { x, y, w, h };
  return isPlaced(rectangle, planSize) ? rectangle : null;
}

export function createBooth(employers, planSize) {
  const [{ id, boothCode }] = employers;
  return {
    id,
    code: boothCode,
    sortKey: getBoothSortKey(boothCode),
    rectangle: getRectangleOnPlan(employers[0], planSize),
    employers,
  };
}

/** Returns booths by code. Employers share one by rectangle or, while unplaced, by booth code. */
export function groupBooths(employers, planSize) {
  const employersByKey = new Map();
  for (const employer of employers) {
    const rectangle = getRectangleOnPlan(employer, planSize);
    const key = rectangle
      ? getRectangleKey(rectangle)
      : normalizeBoothCode(employer.boothCode) || employer.id;
    employersByKey.set(key, [...(employersByKey.get(key) ?? []), employer]);
  }
  return [...employersByKey.values()]
    .map((boothEmployers) => createBooth(boothEmployers, planSize))
    .sort((first, second) => compareSortKeys(first.sortKey, second.sortKey));
}

export function getUnplacedBooths(booths) {
  return booths.filter((booth) => !booth.rectangle);
}

export function getPlacedBooths(booths) {
  return booths.filter((booth) => booth.rectangle);
}

/** Returns `{ placedCount, unplacedCount, totalCount }`, each a number of employers. */
export function countPlacements(booths) {
  const totalCount = booths.flatMap((booth) => booth.employers).length;
  const placedCount = getPlacedBooths(booths).flatMap((booth) => booth.employers).length;
  return { placedCount, unplacedCount: totalCount - placedCount, totalCount };
}

export function findEmployerBooth(booths, employerId) {
  return booths.find((booth) => booth.employers.some(({ id }) => id === employerId));
}

/** Returns the first unplaced booth after `currentBooth`, continuing from the start of `booths`. */
export function findNextUnplacedBooth(booths, currentBooth) {
  const followingBooths = booths.slice(booths.indexOf(currentBooth) + 1);
  return [...followingBooths, ...booths].find(
    (booth) => !booth.rectangle && booth !== currentBooth,
  );
}

/** Returns the nearest booth within `tolerance` of `point`; of overlapping ones, the smallest. */
export function findBoothNear(booths, point, tolerance) {
  const candidates = getPlacedBooths(booths)
    .map((booth) => ({
      booth,
      distance: getDistance(point, booth.rectangle),
      area: booth.rectangle.w * booth.rectangle.h,
    }))
    .filter(({ distance }) => distance <= tolerance)
    .sort((first, second) => first.distance - second.distance || first.area - second.area);
  return candidates[0]?.booth;
}

/** Returns the `{ w, h }` of the placed booth with the median area. */
export function getTypicalBoothSize(booths, planSize) {
  const sizes = getPlacedBooths(booths)
    .map(({ rectangle: { w, h } }) => ({ w, h }))
    .sort((first, second) => first.w * first.h - second.w * second.h);
  const defaultSide = Math.max(planSize.width, planSize.height) / DEFAULT_BOOTHS_PER_SIDE;
  return sizes[Math.floor(sizes.length / 2)] ?? { w: defaultSide, h: defaultSide };
}

export function formatEmployerNames(booth) {
  return booth.employers.map((employer) => employer.name).join(', ');
}
