import { useQuery } from '@tanstack/react-query';
import { fetchSchoolEmployers } from '../../services/api/employerRoster.service';
import { queryKeys } from '../../services/api/queryKeys';
import useAccount from '../account/useAccount';
import useServices from '../common/useServices';

export default function useSchoolEmployersQuery({ enabled = true } = {}) {
  const { httpClient } = useServices();
  const { ownerId } = useAccount();

  return useQuery({
    queryKey: queryKeys.schoolEmployers(ownerId),
    queryFn: () => fetchSchoolEmployers(httpClient),
    enabled,
  });
}
