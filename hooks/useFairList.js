import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { ROUTES } from '../constants/routes';
import { fetchFairs } from '../services/api/fairs.service';
import { queryKeys } from '../services/api/queryKeys';
import { groupFairsByPhase } from '../utils/fairGroups';
import { filterByText } from '../utils/textSearch';
import useNow from './common/useNow';
import useSearchText from './common/useSearchText';
import useServices from './common/useServices';
import usePlannedFairs from './fair/usePlannedFairs';

export default function useFairList() {
  const navigation = useNavigation();
  const { httpClient, queryClient } = useServices();
  const now = useNow();
  const { searchText, appliedSearchText, setSearchText } = useSearchText();
  const plannedFairs = usePlannedFairs();
  const fairsQuery = useQuery({
    queryKey: queryKeys.fairList(),
    queryFn: () => fetchFairs(httpClient),
  });

  const listedFairs = fairsQuery.data ?? [];
  const fairsById = new Map([...plannedFairs, ...listedFairs].map((fair) => [fair.id, fair]));
  const visibleFairs = filterByText(
    [...fairsById.values()],
    appliedSearchText,
    (fair) => `${fair.name} ${fair.schoolName} ${fair.venue}`,
  );

  // The list omits a deleted fair, so only the fair's own request reveals the deletion.
  function refreshFairs() {
    const fairKeys = plannedFairs.map(({ id }) => queryKeys.fairDetail(id));
    for (const queryKey of fairKeys) queryClient.invalidateQueries({ queryKey });
    return fairsQuery.refetch();
  }

  return {
    fairsQuery,
    refreshFairs,
    fairGroups: groupFairsByPhase(visibleFairs, now),
    isEmpty: fairsById.size === 0,
    hasNoMatch: fairsById.size > 0 && visibleFairs.length === 0,
    now,
    searchText,
    setSearchText,
    openFair: (fair) => navigation.navigate(ROUTES.fairHome, { fairId: fair.id }),
  };
}
