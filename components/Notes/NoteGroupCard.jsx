import { useTranslation } from 'react-i18next';
import { formatEmployerLocation } from '../../utils/notes';
import { EmployerLogo, IconButton, ListRow, RowGroup, Tag, WrapRow } from '../common';
import NoteRow from './NoteRow';

export default function NoteGroupCard({ employer, notes, rowProps, onAddNote, onOpenEmployer }) {
  const { t } = useTranslation('notes');
  const { id, name, logoUrl, isWithdrawn } = employer;
  const location = formatEmployerLocation(employer);

  return (
    <RowGroup>
      <ListRow
        title={name}
        subtitle={isWithdrawn ? undefined : location}
        leading={<EmployerLogo name={name} logoUrl={logoUrl} size={36} />}
        onPress={isWithdrawn ? undefined : () => onOpenEmployer(id)}
        action={
          <IconButton
            isPlain
            icon="add"
            color="primary"
            label={t('addNoteFor', { name })}
            onPress={() => onAddNote(id)}
          />
        }
      >
        {isWithdrawn && (
          <WrapRow>
            <Tag tone="warning" label={location} />
          </WrapRow>
        )}
      </ListRow>
      {notes.map((note) => (
        <NoteRow key={note.id} note={note} {...rowProps} />
      ))}
    </RowGroup>
  );
}
