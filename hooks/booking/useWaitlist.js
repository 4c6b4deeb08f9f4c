import { useQuery } from '@tanstack/react-query';
import { queryKeys } from '../../services/api/queryKeys';
import { fetchWaitlistedEmployerIds, setWaitlisted } from '../../services/api/waitlist.service';
import useAccount from '../account/useAccount';
import useApiMutation from '../common/useApiMutation';
import useServices from '../common/useServices';

/** The caller must be a signed-in student. */
export default function useWaitlist(fairId, employerId) {
  const { httpClient, queryClient } = useServices();
  const queryKey = queryKeys.waitlist(useAccount().ownerId, fairId);
  const { data: employerIds = [] } = useQuery({
    queryKey,
    queryFn: () => fetchWaitlistedEmployerIds(httpClient, fairId),
  });
  const isWaitlisted = employerIds.includes(employerId);

  const { mutate, isPending } = useApiMutation(setWaitlisted, {
    invalidatedKeys: [queryKey],
    onSuccess(response, variables) {
      const otherIds = employerIds.filter((id) => id !== employerId);
      queryClient.setQueryData(
        queryKey,
        variables.isWaitlisted ? [...otherIds, employerId] : otherIds,
      );
    },
  });

  return {
    isWaitlisted,
    isSaving: isPending,
    toggleWaitlist: () => mutate({ fairId, employerId, isWaitlisted: !isWaitlisted }),
  };
}
