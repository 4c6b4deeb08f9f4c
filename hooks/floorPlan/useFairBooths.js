import { useMemo } from 'react';
import { groupBooths } from '../../utils/planBooths';
import { getPlanSize } from '../../utils/planGeometry';
import { useDirectoryQuery, useFairQuery } from '../queries';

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
