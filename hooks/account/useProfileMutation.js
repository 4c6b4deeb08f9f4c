import { updateUser } from '../../redux/slices/account';
import { queryKeys } from '../../services/api/queryKeys';
import useApiMutation from '../common/useApiMutation';
import useServices from '../common/useServices';
import useAccount from './useAccount';

/**
 * `useApiMutation` for a `request` that changes the signed-in user. `getUserChanges(response)`
 * returns the changed fields; by default the response is the user.
 */
export default function useProfileMutation(
  request,
  { getUserChanges = (user) => user, onSuccess, ...options } = {},
) {
  const { queryClient, store } = useServices();
  const { ownerId } = useAccount();

  return useApiMutation(request, {
    ...options,
    invalidatedKeys: [queryKeys.user(ownerId), queryKeys.resumeAccess(ownerId)],
    onSuccess(response) {
      // A refresh that started before the change would undo it when it arrives.
      queryClient.cancelQueries({ queryKey: queryKeys.user(ownerId) });
      store.dispatch(updateUser({ id: ownerId, ...getUserChanges(response) }));
      onSuccess?.();
    },
  });
}
