import { useState } from 'react';
import { usePlanImageQuery } from '../queries';

/** Returns the plan image's `uri`, which is undefined until it is downloaded and if it fails. */
export default function usePlanImage(floorPlanUrl) {
  const imageQuery = usePlanImageQuery(floorPlanUrl);
  const [unreadableUri, setUnreadableUri] = useState(null);
  const isUnreadable = imageQuery.data === unreadableUri;

  return {
    uri: isUnreadable ? undefined : imageQuery.data,
    hasFailed: isUnreadable || imageQuery.isLoadingError,
    markUnreadable: () => setUnreadableUri(imageQuery.data),
    async reloadImage() {
      await imageQuery.refetch();
      setUnreadableUri(null);
    },
  };
}
