import { useState } from 'react';
import { queryKeys } from '../services/api/queryKeys';
import useAccount from './useAccount';
import useServices from './useServices';

/**
 * `useState(null)` with a copy in the account's cache. An expired token closes the screen without
 * the discard dialog, and the copy restores the draft after the same account signs in again.
 */
export default function useEvaluationDraft(bookingId) {
  const { queryClient } = useServices();
  const draftKey = queryKeys.evaluationDraft(useAccount().ownerId, bookingId);
  const [draft, setDraft] = useState(() => queryClient.getQueryData(draftKey) ?? null);

  function storeDraft(newDraft) {
    queryClient.setQueryData(draftKey, newDraft);
    setDraft(newDraft);
  }

  return [draft, storeDraft];
}
