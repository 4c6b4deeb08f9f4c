import { queryKeys } from '../../services/api/queryKeys';
import { savePresence } from '../../services/api/recruiters.service';
import useAccount from '../account/useAccount';
import useApiMutation from '../common/useApiMutation';
import useIsOnline from '../common/useIsOnline';
import { useDirectoryQuery, useSlotsQuery } from '../queries';

function findRestriction({ directoryQuery, hasSlots, isOnline }) {
  if (hasSlots) return 'hasSlots';
  if (!isOnline) return 'offline';
  if (directoryQuery.data) return undefined;
  return directoryQuery.isError ? 'failed' : 'loading';
}

/** Whether the fair's directory lists the recruiter. `restriction` says why that cannot change. */
export default function usePresence(fairId) {
  const { employerId, recruiterId } = useAccount().user;
  const isOnline = useIsOnline();
  const directoryQuery = useDirectoryQuery(fairId);
  const { data: slots = [] } = useSlotsQuery(fairId, employerId);
  const mutation = useApiMutation(savePresence, {
    invalidatedKeys: [queryKeys.slots(fairId, employerId)],
    // The mutation stays pending until the directory agrees, so the switch does not flicker.
    onSuccess: () => directoryQuery.refetch(),
    onError: () => directoryQuery.refetch(),
  });

  const employer = directoryQuery.data?.find(({ id }) => id === employerId);
  const hasSlots = slots.some((slot) => slot.recruiterId === recruiterId);
  const isListed = hasSlots || Boolean(employer?.recruiters.some(({ id }) => id === recruiterId));

  return {
    isPresent: mutation.isPending ? mutation.variables.isPresent : isListed,
    restriction: findRestriction({ directoryQuery, hasSlots, isOnline }),
    setPresence(isPresent) {
      if (!mutation.isPending) mutation.mutate({ fairId, isPresent });
    },
  };
}
