import useDirectoryStorageWarning from '../offline/useDirectoryStorageWarning';
import {
  useDirectoryQuery,
  useFairQuery,
  usePlanImageQuery,
  useStudentBookingsQuery,
  useTipsQuery,
} from '../queries';

/** Loads the data of every tab when a fair opens, so that all of them work offline later. */
export default function useFairPrefetch(fairId) {
  const { data: fair } = useFairQuery(fairId);
  usePlanImageQuery(fair?.floorPlanUrl);
  useDirectoryStorageWarning(fair, useDirectoryQuery(fairId).data);
  useStudentBookingsQuery();
  useTipsQuery();
}
