import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import {
  deleteDraft,
  deleteDraftIfSaved,
  selectDraft,
  storeDraft,
} from '../../redux/slices/evaluationDrafts';
import useAccount from '../account/useAccount';

/** The unsaved rating and note of a booking, which stay on the phone until saved or discarded. */
export default function useEvaluationDraft(bookingId, savedValues) {
  const dispatch = useDispatch();
  const { ownerId } = useAccount();
  const draftKey = { ownerId, bookingId };

  // A save whose response was lost shows only in the refetched booking.
  useEffect(() => {
    dispatch(deleteDraftIfSaved({ ownerId, bookingId, savedValues }));
  }, [bookingId, dispatch, ownerId, savedValues]);

  return {
    draft: useSelector((state) => selectDraft(state, bookingId)),
    setDraft: (draft) => dispatch(storeDraft({ ...draftKey, draft })),
    discardDraft: () => dispatch(deleteDraft(draftKey)),
    markSaved: (values) => dispatch(deleteDraftIfSaved({ ...draftKey, savedValues: values })),
  };
}
