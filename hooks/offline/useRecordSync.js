import { useEffect } from 'react';
import useServices from '../common/useServices';

export default function useRecordSync() {
  const { recordSync } = useServices();

  useEffect(() => recordSync.startAutomaticSync(), [recordSync]);
}
