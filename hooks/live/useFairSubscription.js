import { useEffect } from 'react';
import useServices from '../common/useServices';

/** Keeps the queries of `fairId`, if given, current. Any number of screens may call it at once. */
export default function useFairSubscription(fairId) {
  const { liveUpdates } = useServices();

  useEffect(
    () => (fairId ? liveUpdates.subscribeToEvents({ fairId }) : undefined),
    [fairId, liveUpdates],
  );
}
