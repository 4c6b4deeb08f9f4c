import { createSyncedSlice } from '../syncedSlice';

/** A note is `{ id, fairId, employerId, employerName, text, followUpDone, deleted, updatedAt }`. */
const notesSlice = createSyncedSlice({ name: 'notes', getRecordKey: (note) => note.id });

export default notesSlice;
