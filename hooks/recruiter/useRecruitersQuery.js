import { useQuery } from '@tanstack/react-query';
import { queryKeys } from '../../services/api/queryKeys';
import { fetchRecruiters } from '../../services/api/recruiters.service';
import useAccount from '../account/useAccount';
import useServices from '../common/useServices';

export default function useRecruitersQuery(employerId) {
  const { httpClient } = useServices();
  const { ownerId } = useAccount();
  return useQuery({
    queryKey: queryKeys.recruiters(ownerId, employerId),
    queryFn: () => fetchRecruiters(httpClient, { employerId }),
  });
}
