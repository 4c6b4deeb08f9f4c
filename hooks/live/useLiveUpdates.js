import { useEffect } from 'react';
import useServices from '../common/useServices';

export default function useLiveUpdates() {
  const { liveUpdates } = useServices();

  useEffect(() => liveUpdates.startUpdates(), [liveUpdates]);
}
