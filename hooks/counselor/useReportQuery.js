import { useQuery } from '@tanstack/react-query';
import { queryKeys } from '../../services/api/queryKeys';
import { fetchReport } from '../../services/api/reports.service';
import useAccount from '../account/useAccount';
import useServices from '../common/useServices';

export default function useReportQuery(fairId) {
  const { httpClient } = useServices();
  const { ownerId } = useAccount();
  return useQuery({
    queryKey: queryKeys.report(ownerId, fairId),
    queryFn: () => fetchReport(httpClient, fairId),
  });
}
