import { formatTimestamp } from '../../utils/fairTime';
import useNow from './useNow';
import useServices from './useServices';

/** Returns when the data of `query` was loaded, by the server's clock: "10:32 AM". */
export default function useUpdatedTime(query, timezone) {
  const { serverClock } = useServices();
  const now = useNow();

  return formatTimestamp(serverClock.convertPhoneTime(query.dataUpdatedAt), timezone, now);
}
