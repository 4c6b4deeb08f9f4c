import { useQuery } from '@tanstack/react-query';
import { fetchSchools } from '../../services/api/accounts.service';
import { queryKeys } from '../../services/api/queryKeys';
import useServices from '../common/useServices';

export default function useSchoolsQuery() {
  const { httpClient } = useServices();
  return useQuery({ queryKey: queryKeys.schools(), queryFn: () => fetchSchools(httpClient) });
}
