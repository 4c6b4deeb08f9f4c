import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import useServices from './useServices';

const TICK_INTERVAL_MS = 15_000;

/** Returns the server's time in epoch milliseconds, refreshed periodically and on foreground. */
export default function useNow() {
  const { serverClock } = useServices();
  const [now, setNow] = useState(serverClock.getTime);

  useEffect(() => {
    const updateNow = () => setNow(serverClock.getTime());
    const intervalId = setInterval(updateNow, TICK_INTERVAL_MS);
    const unsubscribeFocus = focusManager.subscribe(updateNow);
    return () => {
      clearInterval(intervalId);
      unsubscribeFocus();
    };
  }, [serverClock]);

  return now;
}
