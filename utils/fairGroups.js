import { getFairPhase } from './fairTime';

/** Groups `fairs` by phase: the soonest first, and the most recent first among past fairs. */
export function groupFairsByPhase(fairs, now) {
  const groups = { current: [], upcoming: [], past: [] };
  const sortedFairs = [...fairs].sort(
    (first, second) => Date.parse(first.startsAt) - Date.parse(second.startsAt),
  );
  for (const fair of sortedFairs) {
    groups[getFairPhase(fair, now)].push(fair);
  }
  groups.past.reverse();
  return groups;
}

/** A fair that is removed before its end counts as cancelled. */
export function markFairRemoved(fair, now) {
  const isCancelled = fair.isCancelled ?? getFairPhase(fair, now) !== 'past';
  return { ...fair, bookingEnabled: false, isRemoved: true, isCancelled };
}
