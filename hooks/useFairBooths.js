import { useMemo } from 'react';
import { getPlanSize, groupBooths } from '../utils/planBooths';
import { useDirectoryQuery, useFairQuery } from './queries';

const NO_EMPLOYERS = [];

/** Loads what every floor plan screen shows. `planSize` is null while the fair has no plan. */
export default function useFairBooths(fairId) {
  const fairQuery = useFairQuery(fairId);
  const directoryQuery = useDirectoryQuery(fairId);
  const fair = fairQuery.data;
  const employers = directoryQuery.data ?? NO_EMPLOYERS;
  const planSize = useMemo(() => getPlanSize(fair), [fair]);
  const booths = useMemo(() => groupBooths(employers, planSize), [employers, planSize]);

  return {
    queries: [fairQuery, directoryQuery],
    directoryQuery,
    refetchQueries: () => Promise.all([fairQuery.refetch(), directoryQuery.refetch()]),
    fair,
    employers,
    planSize,
    booths,
  };
}
