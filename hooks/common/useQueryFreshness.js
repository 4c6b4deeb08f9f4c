import { useEffect, useState } from 'react';
import useIsOnline from './useIsOnline';

const SLOW_REQUEST_MS = 4000;

/** Returns 'offline' while the server is unreachable or slow, 'failed' after an error, or 'fresh'. */
export default function useQueryFreshness({ isFetching, error }) {
  const isOnline = useIsOnline();
  const [isSlow, setIsSlow] = useState(false);

  useEffect(() => {
    if (!isFetching) return undefined;
    const timeoutId = setTimeout(() => setIsSlow(true), SLOW_REQUEST_MS);
    return () => {
      clearTimeout(timeoutId);
      setIsSlow(false);
    };
  }, [isFetching]);

  if (!isOnline || isSlow || error?.isNetworkError) return 'offline';
  return error ? 'failed' : 'fresh';
}
