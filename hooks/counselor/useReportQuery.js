import { useQuery } from '@tanstack/react-query';
import { queryKeys } from '../../services/api/queryKeys';
import { fetchReport } from '../../services/api/reports.service';
import useAccount from '../account/useAccount';
import useServices from '../common/useServices';

// No live event covers the bookings of a whole fair.
const REFETCH_INTERVAL_MS = 30_000;

export default function useReportQuery(fairId) {
  const { httpClient } = useServices();
  const { ownerId } = useAccount();
  return useQuery({
    queryKey: queryKeys.report(ownerId, fairId),
    queryFn: () => fetchReport(httpClient, fairId),
    refetchInterval: REFETCH_INTERVAL_MS,
  });
}
