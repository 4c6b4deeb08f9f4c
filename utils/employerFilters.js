// Filters combine with OR within a group and with AND across groups.

export const WORK_AUTHORIZATIONS = ['sponsorsVisa', 'acceptsOptCpt'];

export const FILTER_GROUPS = ['positionTypes', 'industries', 'workAuthorizations', 'majors'];

export const NO_FILTERS = {
  positionTypes: [],
  industries: [],
  workAuthorizations: [],
  majors: [],
  isFavoritesOnly: false,
};

export function getGroupValues(employer, group) {
  if (group !== 'workAuthorizations') return employer[group];
  return WORK_AUTHORIZATIONS.filter((field) => employer[field]);
}

/** Employers write their own industries and majors, so "Finance" and "finance" are one value. */
export function getValueKey(value) {
  return value.toLowerCase();
}

/** An employer that lists no majors is open to all majors. */
export function matchesEveryValue(employer, group) {
  return group === 'majors' && employer.majors.length === 0;
}

function filterByGroup(employers, group, selectedValues) {
  if (selectedValues.length === 0) return employers;
  const selectedKeys = new Set(selectedValues.map(getValueKey));
  const isSelected = (value) => selectedKeys.has(getValueKey(value));
  return employers.filter(
    (employer) =>
      matchesEveryValue(employer, group) || getGroupValues(employer, group).some(isSelected),
  );
}

function filterByFavorites(employers, favorites) {
  const favoriteIds = new Set(favorites.map((favorite) => favorite.employerId));
  return employers.filter((employer) => favoriteIds.has(employer.id));
}

export function filterEmployers(employers, filters, favorites) {
  return FILTER_GROUPS.reduce(
    (remainingEmployers, group) => filterByGroup(remainingEmployers, group, filters[group]),
    filters.isFavoritesOnly ? filterByFavorites(employers, favorites) : employers,
  );
}

export function toggleFilterValue(filters, group, value) {
  const values = filters[group].includes(value)
    ? filters[group].filter((selectedValue) => selectedValue !== value)
    : [...filters[group], value];
  return { ...filters, [group]: values };
}

/** Returns a `{ group, value }` for each selected value. */
export function listActiveFilters(filters) {
  return FILTER_GROUPS.flatMap((group) => filters[group].map((value) => ({ group, value })));
}
