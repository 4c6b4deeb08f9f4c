import { POSITION_TYPES } from '../constants/positionTypes';
import {
  filterEmployers,
  getGroupValues,
  getValueKey,
  matchesEveryValue,
  WORK_AUTHORIZATIONS,
} from './employerFilters';

const FIXED_VALUES = { positionTypes: POSITION_TYPES, workAuthorizations: WORK_AUTHORIZATIONS };

/** Of the values that share a key, keeps the position of the first and the spelling of the last. */
function mergeValues(values) {
  return [...new Map(values.map((value) => [getValueKey(value), value])).values()];
}

/** Returns a function that gives the number of `employers` that match a value of `group`. */
function createValueCounter(employers, group) {
  const countsByKey = new Map();
  let wildcardCount = 0;
  for (const employer of employers) {
    if (matchesEveryValue(employer, group)) wildcardCount += 1;
    for (const key of new Set(getGroupValues(employer, group).map(getValueKey))) {
      countsByKey.set(key, (countsByKey.get(key) ?? 0) + 1);
    }
  }
  return (value) => wildcardCount + (countsByKey.get(getValueKey(value)) ?? 0);
}

/** Returns the values that `group` offers: industries by frequency, and majors alphabetically. */
export function listGroupValues(directory, group) {
  if (group in FIXED_VALUES) return FIXED_VALUES[group];

  const values = mergeValues(directory.flatMap((employer) => employer[group]));
  values.sort(new Intl.Collator().compare);
  if (group === 'majors') return values;

  const countMatches = createValueCounter(directory, group);
  return values.sort((first, second) => countMatches(second) - countMatches(first));
}

/**
 * Returns `{ value, count, isSelected }` for each of `groupValues` and each selected value. `count`
 * is the number of `searchResults` that match the value and the filters of the other groups.
 */
export function buildFilterOptions({ group, groupValues, searchResults, filters, favorites }) {
  const candidates = filterEmployers(searchResults, { ...filters, [group]: [] }, favorites);
  const countMatches = createValueCounter(candidates, group);
  return mergeValues([...groupValues, ...filters[group]]).map((value) => ({
    value,
    count: countMatches(value),
    isSelected: filters[group].includes(value),
  }));
}
