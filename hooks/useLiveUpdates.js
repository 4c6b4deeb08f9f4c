import { useEffect } from 'react';
import useServices from './useServices';

export default function useLiveUpdates() {
  const { liveUpdates } = useServices();

  useEffect(() => liveUpdates.startUpdates(), [liveUpdates]);
}
