import { useTranslation } from 'react-i18next';
import useNoteRows from '../../hooks/fair/useNoteRows';
import { sortNotes } from '../../utils/notes';
import { RowGroup, SectionTitle } from '../common';
import NoteRow from './NoteRow';

/** A titled section of a ScrollContent with the notes about `employer`, or nothing without any. */
export default function EmployerNotes({ fairId, employer }) {
  const { t } = useTranslation('notes');
  const { notes, rowProps } = useNoteRows(fairId);
  const employerNotes = sortNotes(notes.filter((note) => note.employerId === employer.id));

  if (employerNotes.length === 0) return null;

  return (
    <>
      <SectionTitle title={t('employerSection')} />
      <RowGroup>
        {employerNotes.map((note) => (
          <NoteRow key={note.id} note={note} {...rowProps} />
        ))}
      </RowGroup>
    </>
  );
}
