import { saveFair } from '../../services/api/fairSetup.service';
import { queryKeys } from '../../services/api/queryKeys';
import useApiMutation from '../common/useApiMutation';
import useServices from '../common/useServices';
import useSetupKeys from './useSetupKeys';

/** Returns a mutation that saves the given fields of the fair, or creates it without `fairId`. */
export default function useFairSave(fairId, { showsErrorInline } = {}) {
  const { queryClient } = useServices();

  return useApiMutation((httpClient, fields) => saveFair(httpClient, { fairId, ...fields }), {
    showsErrorInline,
    invalidatedKeys: useSetupKeys(fairId).fairKeys,
    onSuccess: (fair) => queryClient.setQueryData(queryKeys.fairDetail(fair.id), fair),
  });
}
