import { millisecondsInSecond } from 'date-fns/constants';
import { useEffect, useState } from 'react';
import { PITCH_SECONDS } from '../../utils/pitch';
import useServices from '../common/useServices';

const DURATION_MS = PITCH_SECONDS * millisecondsInSecond;
const TICK_INTERVAL_MS = 100;

/** `status` is 'idle', 'running', 'stopped' or 'expired'. */
export default function usePitchTimer() {
  const { haptics } = useServices();
  const [status, setStatus] = useState('idle');
  const [elapsedMs, setElapsedMs] = useState(0);

  useEffect(() => {
    if (status !== 'running') return undefined;
    // Intervals drift and pause in the background, so each tick reads the clock.
    const startTime = Date.now();
    const intervalId = setInterval(() => {
      const newElapsedMs = Math.min(Date.now() - startTime, DURATION_MS);
      setElapsedMs(newElapsedMs);
      if (newElapsedMs < DURATION_MS) return;
      clearInterval(intervalId);
      setStatus('expired');
      haptics.playSuccess();
    }, TICK_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [haptics, status]);

  const elapsedSeconds = Math.floor(elapsedMs / millisecondsInSecond);

  return {
    status,
    elapsedSeconds,
    remainingSeconds: PITCH_SECONDS - elapsedSeconds,
    elapsedFraction: elapsedMs / DURATION_MS,
    startTimer() {
      setElapsedMs(0);
      setStatus('running');
    },
    stopTimer: () => setStatus('stopped'),
  };
}
