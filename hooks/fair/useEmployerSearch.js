import { useEffect, useMemo } from 'react';
import { createSearchIndex } from '../../utils/employerSearch';

// A batch must fit in one frame, so that indexing never delays a tap or a scroll.
const INDEX_BATCH_SIZE = 20;

/** Returns the `employers` that match `searchText`. Indexes them in the background after a render. */
export default function useEmployerSearch(employers, searchText) {
  const searchIndex = useMemo(() => createSearchIndex(employers), [employers]);

  useEffect(() => {
    let timeoutId = setTimeout(indexNextBatch);
    function indexNextBatch() {
      const isComplete = searchIndex.indexBatch(INDEX_BATCH_SIZE);
      if (!isComplete) timeoutId = setTimeout(indexNextBatch);
    }
    return () => clearTimeout(timeoutId);
  }, [searchIndex]);

  return useMemo(() => searchIndex.searchEmployers(searchText), [searchIndex, searchText]);
}
