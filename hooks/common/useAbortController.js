import { useCallback, useRef } from 'react';

/** Controls one request at a time: `createSignal()` aborts the request of the previous signal. */
export default function useAbortController() {
  const controllerRef = useRef(null);
  const abortRequest = useCallback(() => controllerRef.current?.abort(), []);

  function createSignal() {
    abortRequest();
    controllerRef.current = new AbortController();
    return controllerRef.current.signal;
  }

  return { createSignal, abortRequest };
}
