import { useTranslation } from 'react-i18next';
import {
  Button,
  ConfirmDialog,
  IconButton,
  ListRow,
  RowGroup,
  ScreenLayout,
  ScrollContent,
} from '../components/common';
import NoteTextField from '../components/NoteEditor/NoteTextField';
import FollowUpIcon from '../components/Notes/FollowUpIcon';
import SaveFailureCallout from '../components/Notes/SaveFailureCallout';
import useNoteEditor from '../hooks/useNoteEditor';
import { formatEmployerLocation } from '../utils/notes';
import { joinDetails } from '../utils/text';

export default function NoteEditorScreen({ route }) {
  const { t } = useTranslation('notes');
  const editor = useNoteEditor(route.params);
  const { employer, text, followUpDone, isNew, isBlank } = editor;

  return (
    <ScreenLayout
      title={isNew ? t('newNote') : t('editor.editTitle')}
      subtitle={joinDetails([employer.name, formatEmployerLocation(employer)])}
      headerAction={
        !isBlank && (
          <IconButton
            icon="trash-outline"
            color="error"
            label={t('editor.delete')}
            onPress={editor.requestDeletion}
          />
        )
      }
      footer={<Button label={t('common:done')} onPress={editor.closeEditor} />}
    >
      <ScrollContent>
        <SaveFailureCallout />
        <NoteTextField text={text} isNew={isNew} isBlank={isBlank} onChangeText={editor.setText} />
        <RowGroup>
          <ListRow
            role="checkbox"
            aria-checked={followUpDone}
            title={t('followUpDone')}
            subtitle={t('editor.followUpHint')}
            leading={<FollowUpIcon isDone={followUpDone} />}
            hasChevron={false}
            onPress={editor.toggleFollowUp}
          />
        </RowGroup>
      </ScrollContent>
      <ConfirmDialog
        isDestructive
        visible={editor.isConfirmingDeletion}
        title={t('editor.deleteTitle')}
        body={t('editor.deleteBody', { name: employer.name })}
        confirmLabel={t('common:delete')}
        onConfirm={editor.deleteNote}
        onDismiss={editor.cancelDeletion}
      />
    </ScreenLayout>
  );
}
