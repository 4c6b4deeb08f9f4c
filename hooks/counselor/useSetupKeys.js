import { queryKeys } from '../../services/api/queryKeys';
import useAccount from '../account/useAccount';

/** Returns the query keys that a change to the fair, or to its list of employers, outdates. */
export default function useSetupKeys(fairId) {
  const { ownerId } = useAccount();
  const fairListKeys = [queryKeys.fairList(), queryKeys.ownFairs(ownerId)];
  const fairKeys = [
    ...fairListKeys,
    queryKeys.fairDetail(fairId),
    queryKeys.report(ownerId, fairId),
  ];

  return {
    fairListKeys,
    fairKeys,
    rosterKeys: [...fairKeys, queryKeys.directory(fairId), queryKeys.schoolEmployers(ownerId)],
  };
}
