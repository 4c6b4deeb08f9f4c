import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useSelector } from 'react-redux';
import notesSlice from '../redux/slices/notes';
import { resolveEmployer } from '../utils/notes';
import useAutosave from './common/useAutosave';
import useEmployerReferences from './fair/useEmployerReferences';
import useRecordEditor from './offline/useRecordEditor';
import { useDirectoryQuery } from './queries';

const BLANK_VALUES = { text: '', followUpDone: false };

export default function useNoteEditor({ fairId, employerId, noteId }) {
  const navigation = useNavigation();
  const editNotes = useRecordEditor(notesSlice);
  const scheduleSave = useAutosave();
  const references = useEmployerReferences(fairId);
  const { data: directory } = useDirectoryQuery(fairId);
  const [id] = useState(() => noteId ?? randomUUID());
  const storedNote = useSelector((state) => notesSlice.selectRecordsByKey(state)[id]);
  // Until the first change the editor follows the stored note. After it, no sync replaces the text.
  const [draft, setDraft] = useState(null);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  const { text, followUpDone } = draft ?? storedNote ?? BLANK_VALUES;
  const reference = references.find((record) => record.employerId === employerId);
  const employer = resolveEmployer(reference ?? storedNote ?? { employerId }, directory);

  function updateValues(changes) {
    const values = { text, followUpDone, ...changes };
    const deleted = values.text.trim() === '';
    const note = { id, fairId, employerId, employerName: employer.name, deleted, ...values };
    setDraft(values);
    if (deleted && !storedNote) scheduleSave.cancel();
    else scheduleSave(() => editNotes([note]));
  }

  function closeEditor() {
    scheduleSave.flush();
    navigation.goBack();
  }

  return {
    employer,
    text,
    followUpDone,
    isNew: noteId === undefined,
    isBlank: text.trim() === '',
    setText: (newText) => updateValues({ text: newText }),
    toggleFollowUp: () => updateValues({ followUpDone: !followUpDone }),
    closeEditor,
    isConfirmingDeletion,
    requestDeletion() {
      Keyboard.dismiss();
      setIsConfirmingDeletion(true);
    },
    cancelDeletion: () => setIsConfirmingDeletion(false),
    deleteNote() {
      setIsConfirmingDeletion(false);
      updateValues(BLANK_VALUES);
      closeEditor();
    },
  };
}
