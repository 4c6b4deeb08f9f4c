import { useSelector } from 'react-redux';
import notesSlice from '../../redux/slices/notes';
import useNow from '../common/useNow';
import useServices from '../common/useServices';
import useRecordEditor from '../offline/useRecordEditor';
import { useFairQuery } from '../queries';
import useFairNavigation from './useFairNavigation';

/** Returns the notes at `fairId`, and the props that each NoteRow takes besides its note. */
export default function useNoteRows(fairId) {
  const { haptics } = useServices();
  const { data: fair } = useFairQuery(fairId);
  const { openNoteEditor } = useFairNavigation(fairId);
  const editNotes = useRecordEditor(notesSlice);
  const notes = useSelector((state) => notesSlice.selectFairRecords(state, fairId));
  const now = useNow();

  return {
    notes,
    rowProps: {
      now,
      timezone: fair?.timezone,
      onOpen: (note) => openNoteEditor(note.employerId, note.id),
      onToggle(note) {
        haptics.playSelection();
        editNotes([{ id: note.id, followUpDone: !note.followUpDone }]);
      },
    },
  };
}
