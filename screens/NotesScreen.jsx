import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, EmptyView, IconButton, SegmentedControl, VirtualList } from '../components/common';
import FairTabLayout from '../components/Fair/FairTabLayout';
import EmployerPickerSheet from '../components/Notes/EmployerPickerSheet';
import NoteGroupCard from '../components/Notes/NoteGroupCard';
import NotesHeader from '../components/Notes/NotesHeader';
import { CARD_GAP, SCREEN_MARGIN } from '../constants/theme';
import useFairId from '../hooks/fair/useFairId';
import useNotes from '../hooks/useNotes';

export default function NotesScreen() {
  const { t } = useTranslation('notes');
  const fairId = useFairId();
  const notes = useNotes(fairId);
  const { hasNotes, filter, setFilter, employers } = notes;

  const emptyView = hasNotes ? (
    <EmptyView
      icon="checkmark-done-outline"
      title={t(`noMatch.${filter}.title`)}
      body={t(`noMatch.${filter}.body`)}
      action={{ label: t('noMatch.action'), onPress: () => setFilter('all') }}
    />
  ) : (
    <EmptyView icon="document-text-outline" title={t('empty.title')} body={t('empty.body')} />
  );

  return (
    <FairTabLayout
      fairId={fairId}
      headerAction={
        hasNotes && (
          <IconButton icon="share-outline" label={t('share')} onPress={notes.shareNotes} />
        )
      }
    >
      <VirtualList
        data={notes.visibleGroups}
        keyExtractor={(group) => group.employer.id}
        onRefresh={notes.refreshNotes}
        ItemSeparatorComponent={CardSeparator}
        ListEmptyComponent={emptyView}
        ListHeaderComponent={
          <NotesHeader
            directoryQuery={notes.directoryQuery}
            hasEmployers={employers.length > 0}
            isFairRemoved={notes.isFairRemoved}
          >
            {hasNotes && (
              <SegmentedControl
                label={t('filter.label')}
                options={notes.filterOptions}
                value={filter}
                onChange={setFilter}
              />
            )}
          </NotesHeader>
        }
        renderItem={({ item: group }) => (
          <NoteGroupCard
            {...group}
            rowProps={notes.rowProps}
            onAddNote={notes.addNote}
            onOpenEmployer={notes.openEmployer}
          />
        )}
      />
      <Button
        icon="add"
        label={t('newNote')}
        disabled={employers.length === 0}
        onPress={notes.openPicker}
        style={styles.newNoteButton}
      />
      <EmployerPickerSheet
        employers={employers}
        visible={notes.isPickerOpen}
        onPick={notes.addNote}
        onDismiss={notes.closePicker}
      />
    </FairTabLayout>
  );
}

function CardSeparator() {
  return <View style={styles.separator} />;
}

const styles = StyleSheet.create({
  separator: { height: CARD_GAP },
  newNoteButton: { marginHorizontal: SCREEN_MARGIN, marginTop: 8, marginBottom: CARD_GAP },
});
