import { useMemo } from 'react';
import { formatGroupValue } from '../../utils/employerLabels';
import { buildFilterOptions, listGroupValues } from '../../utils/filterOptions';
import useEmployerFilters from './useEmployerFilters';
import useFairFavorites from './useFairFavorites';
import useFairId from './useFairId';

/** Returns the labeled options of one filter group (see `buildFilterOptions`). */
export default function useFilterOptions({ group, directory, searchResults }) {
  const { filters, toggleValue } = useEmployerFilters();
  const favorites = useFairFavorites(useFairId());
  const groupValues = useMemo(() => listGroupValues(directory, group), [directory, group]);
  const options = buildFilterOptions({ group, groupValues, searchResults, filters, favorites });

  return {
    options: options.map((option) => ({ ...option, label: formatGroupValue(group, option.value) })),
    selectedValues: filters[group],
    toggleOption: (value) => toggleValue(group, value),
  };
}
