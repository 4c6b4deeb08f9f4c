import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TOUCH_TARGET } from '../../constants/theme';
import { formatNoteTime } from '../../utils/notes';
import { joinDetails } from '../../utils/text';
import { Text, Touchable } from '../common';
import FollowUpIcon from './FollowUpIcon';

const PREVIEW_LINE_COUNT = 4;
const LABEL_WORD_COUNT = 8;

export default function NoteRow({ note, timezone, now, onOpen, onToggle }) {
  const { t } = useTranslation('notes');
  const text = note.text.trim();
  const firstWords = text.split(/\s+/, LABEL_WORD_COUNT).join(' ');

  return (
    <View style={styles.row}>
      <Touchable
        role="checkbox"
        aria-checked={note.followUpDone}
        aria-label={t('followUpDoneFor', { text: firstWords })}
        onPress={() => onToggle(note)}
        style={styles.checkbox}
      >
        <FollowUpIcon isDone={note.followUpDone} />
      </Touchable>
      <Touchable
        accessibilityHint={t('editHint')}
        onPress={() => onOpen(note)}
        style={styles.texts}
      >
        <Text
          numberOfLines={PREVIEW_LINE_COUNT}
          color={note.followUpDone ? 'onSurfaceVariant' : 'onSurface'}
        >
          {text}
        </Text>
        <Text variant="bodySmall" color="onSurfaceMuted">
          {joinDetails([
            note.followUpDone && t('followUpDone'),
            formatNoteTime(note.updatedAt, timezone, now),
            note.isRejected && t('onlyOnPhone'),
          ])}
        </Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  // The negative margin aligns the glyph, not its touch target, with the card's padding.
  checkbox: { width: TOUCH_TARGET, marginLeft: -10, alignItems: 'center', paddingTop: 10 },
  texts: { flex: 1, gap: 2, paddingLeft: 2, paddingVertical: 12 },
});
