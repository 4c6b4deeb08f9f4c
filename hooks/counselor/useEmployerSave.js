import { saveEmployer } from '../../services/api/employerRoster.service';
import { queryKeys } from '../../services/api/queryKeys';
import useApiMutation from '../common/useApiMutation';
import useServices from '../common/useServices';
import useSetupKeys from './useSetupKeys';

/** Returns a mutation that takes `{ employerId, ...fields }`. Without the id it adds an employer. */
export default function useEmployerSave(fairId, { showsErrorInline } = {}) {
  const { queryClient } = useServices();

  return useApiMutation((httpClient, fields) => saveEmployer(httpClient, { fairId, ...fields }), {
    showsErrorInline,
    invalidatedKeys: useSetupKeys(fairId).rosterKeys,
    onSuccess(savedEmployer) {
      queryClient.setQueryData(queryKeys.directory(fairId), (employers) =>
        employers?.map((employer) => (employer.id === savedEmployer.id ? savedEmployer : employer)),
      );
    },
  });
}
