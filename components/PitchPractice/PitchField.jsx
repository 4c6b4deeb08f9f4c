import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { estimateSpeakingSeconds, MAX_PITCH_LENGTH, TARGET_WORD_COUNT } from '../../utils/pitch';
import { countWords } from '../../utils/text';
import { TextField } from '../common';

export default function PitchField({ pitch, onChangeText }) {
  const { t } = useTranslation('tips');
  const wordCount = countWords(pitch);
  const hint =
    wordCount === 0
      ? t('pitch.emptyHint', { count: TARGET_WORD_COUNT })
      : t('pitch.lengthHint', { count: wordCount, seconds: estimateSpeakingSeconds(wordCount) });

  return (
    <TextField
      multiline
      label={t('pitch.label')}
      placeholder={t('pitch.placeholder')}
      hint={hint}
      maxLength={MAX_PITCH_LENGTH}
      value={pitch}
      onChangeText={onChangeText}
      inputStyle={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  // A fixed height makes the input scroll, which keeps the cursor above the keyboard.
  input: { height: 170 },
});
