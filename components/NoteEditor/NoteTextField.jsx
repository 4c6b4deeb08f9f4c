import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { MAX_NOTE_LENGTH } from '../../constants/limits';
import useSaveFailure from '../../hooks/offline/useSaveFailure';
import { Text, TextField } from '../common';

const COUNTER_START_LENGTH = MAX_NOTE_LENGTH - 200;
// A longer text scrolls inside the field, which keeps the caret and the counter above the keyboard.
const HEIGHT_FRACTION = 0.25;

export default function NoteTextField({ text, isNew, isBlank, onChangeText }) {
  const { t } = useTranslation('notes');
  const { height: windowHeight } = useWindowDimensions();
  const hasSaveFailed = useSaveFailure();
  const inputHeight = windowHeight * HEIGHT_FRACTION;
  const isFull = text.length >= MAX_NOTE_LENGTH;
  const statusProps = { variant: 'bodySmall', color: 'onSurfaceMuted', tone: isFull && 'warning' };

  function getHint() {
    if (hasSaveFailed) return t('editor.unsavedHint');
    if (isFull) return t('editor.fullHint');
    return isBlank && !isNew ? t('editor.blankHint') : t('editor.autosaveHint');
  }

  return (
    <View style={styles.field}>
      <TextField
        multiline
        autoFocus={isNew}
        label={t('editor.label')}
        placeholder={t('editor.placeholder')}
        maxLength={MAX_NOTE_LENGTH}
        value={text}
        onChangeText={onChangeText}
        inputStyle={{ height: inputHeight, maxHeight: inputHeight }}
      />
      <View style={styles.statusRow}>
        <Text aria-live="polite" style={styles.hint} {...statusProps}>
          {getHint()}
        </Text>
        {text.length >= COUNTER_START_LENGTH && (
          <Text isTabular {...statusProps}>
            {t('editor.counter', { length: text.length, maxLength: MAX_NOTE_LENGTH })}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  statusRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  hint: { flexShrink: 1 },
});
