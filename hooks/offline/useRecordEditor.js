import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import useAccount from '../account/useAccount';
import useServices from '../common/useServices';

/** Returns a function that saves an array of edits to the favorites or the notes slice. */
export default function useRecordEditor(slice) {
  const dispatch = useDispatch();
  const { serverClock } = useServices();
  const { ownerId } = useAccount();

  return useCallback(
    (edits) => {
      dispatch(slice.actions.editRecords({ ownerId, edits, editedAt: serverClock.getTime() }));
    },
    [dispatch, ownerId, serverClock, slice],
  );
}
