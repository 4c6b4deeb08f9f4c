import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import notesSlice from '../../redux/slices/notes';

/** Returns "2 notes" for the employer of a favorite or booking, or undefined without any. */
export default function useNoteCountText({ fairId, employerId }) {
  const { t } = useTranslation('myDay');
  const count = useSelector(
    (state) =>
      notesSlice.selectFairRecords(state, fairId).filter((note) => note.employerId === employerId)
        .length,
  );

  return count > 0 ? t('noteCount', { count }) : undefined;
}
