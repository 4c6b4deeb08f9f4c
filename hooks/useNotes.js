import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../services/toast';
import {
  formatNotesAsText,
  groupNotesByEmployer,
  listNoteSubjects,
  NOTE_FILTERS,
} from '../utils/notes';
import useServices from './common/useServices';
import useEmployerReferences from './fair/useEmployerReferences';
import useFairNavigation from './fair/useFairNavigation';
import useNoteRows from './fair/useNoteRows';
import { useDirectoryQuery, useFairQuery } from './queries';

export default function useNotes(fairId) {
  const { t } = useTranslation('notes');
  const { recordSync, system } = useServices();
  const { openEmployer, openNoteEditor } = useFairNavigation(fairId);
  const { notes, rowProps } = useNoteRows(fairId);
  const references = useEmployerReferences(fairId);
  const fairQuery = useFairQuery(fairId);
  const directoryQuery = useDirectoryQuery(fairId);
  const [filter, setFilter] = useState('all');
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const directory = directoryQuery.data;
  const employers = useMemo(() => listNoteSubjects(references, directory), [references, directory]);
  const visibleGroups = useMemo(
    () => groupNotesByEmployer(notes.filter(NOTE_FILTERS[filter]), directory),
    [notes, filter, directory],
  );

  function addNote(employerId) {
    // A new note is an open follow-up, which this filter would hide.
    if (filter === 'done') setFilter('all');
    openNoteEditor(employerId);
  }

  function shareNotes() {
    const fairName = fairQuery.data?.name ?? t('fairs:untitled');
    system
      .shareText(formatNotesAsText(fairName, groupNotesByEmployer(notes, directory)))
      .catch(() => showToast({ tone: 'error', title: t('sharedText.failed') }));
  }

  return {
    hasNotes: notes.length > 0,
    isFairRemoved: fairQuery.data?.isRemoved ?? fairQuery.error?.code === 'not_found',
    visibleGroups,
    rowProps,
    filter,
    setFilter,
    filterOptions: Object.entries(NOTE_FILTERS).map(([value, matchesNote]) => ({
      value,
      label: t(`filter.${value}`, { count: notes.filter(matchesNote).length }),
    })),
    directoryQuery,
    employers,
    isPickerOpen,
    openPicker: () => setIsPickerOpen(true),
    closePicker: () => setIsPickerOpen(false),
    addNote,
    openEmployer,
    shareNotes,
    refreshNotes: () => Promise.all([recordSync.syncNow(), directoryQuery.refetch()]),
  };
}
