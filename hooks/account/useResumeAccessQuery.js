import { useQuery } from '@tanstack/react-query';
import { queryKeys } from '../../services/api/queryKeys';
import { fetchResumeAccess } from '../../services/api/resumes.service';
import useServices from '../common/useServices';
import useAccount from './useAccount';

export default function useResumeAccessQuery() {
  const { httpClient } = useServices();
  const { ownerId } = useAccount();
  return useQuery({
    queryKey: queryKeys.resumeAccess(ownerId),
    queryFn: () => fetchResumeAccess(httpClient),
    staleTime: 0,
  });
}
