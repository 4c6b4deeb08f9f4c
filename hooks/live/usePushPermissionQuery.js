import { useQuery } from '@tanstack/react-query';
import { queryKeys } from '../../services/api/queryKeys';
import useServices from '../common/useServices';

/** Holds 'granted', 'denied' or 'undetermined'. */
export default function usePushPermissionQuery() {
  const { push } = useServices();

  return useQuery({
    queryKey: queryKeys.pushPermission(),
    queryFn: () => push.getPermission(),
    // The user changes the permission in Settings, while the app is in the background.
    refetchOnWindowFocus: 'always',
  });
}
