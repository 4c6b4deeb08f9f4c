import { useScrollToTop } from '@react-navigation/native';
import { useEffect, useMemo, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { filterEmployers } from '../utils/employerFilters';
import useSearchText from './common/useSearchText';
import useEmployerFilters from './fair/useEmployerFilters';
import useEmployerSearch from './fair/useEmployerSearch';
import useFairFavorites from './fair/useFairFavorites';
import { useDirectoryQuery, useFairQuery } from './queries';

const NO_EMPLOYERS = [];

function getEmptyReason({ directory, searchResults, filters, favorites }) {
  if (directory.length === 0) return 'directory';
  if (searchResults.length === 0) return 'search';
  return filters.isFavoritesOnly && favorites.length === 0 ? 'favorites' : 'filters';
}

export default function useEmployerList(fairId) {
  const fairQuery = useFairQuery(fairId);
  const directoryQuery = useDirectoryQuery(fairId);
  const { searchText, appliedSearchText, setSearchText } = useSearchText();
  const { filters, clearFilters } = useEmployerFilters();
  const favorites = useFairFavorites(fairId, { isEnabled: filters.isFavoritesOnly });
  const [isFilterSheetOpen, setIsFilterSheetOpen] = useState(false);
  const listRef = useRef(null);

  const directory = directoryQuery.data ?? NO_EMPLOYERS;
  const searchResults = useEmployerSearch(directory, appliedSearchText);
  const visibleEmployers = useMemo(
    () => filterEmployers(searchResults, filters, favorites),
    [searchResults, filters, favorites],
  );

  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [appliedSearchText, filters]);

  return {
    fairQuery,
    directoryQuery,
    searchResults,
    visibleEmployers,
    emptyReason: getEmptyReason({ directory, searchResults, filters, favorites }),
    listRef,
    searchText,
    setSearchText,
    clearFilters,
    isFilterSheetOpen,
    openFilterSheet() {
      Keyboard.dismiss();
      setIsFilterSheetOpen(true);
    },
    closeFilterSheet: () => setIsFilterSheetOpen(false),
    refreshList: () => Promise.all([fairQuery.refetch(), directoryQuery.refetch()]),
  };
}
