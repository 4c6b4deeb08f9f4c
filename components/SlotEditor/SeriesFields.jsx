import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  MAX_SLOT_CAPACITY,
  MAX_SLOT_MINUTES,
  MAX_SLOTS_PER_REQUEST,
  MIN_SLOT_MINUTES,
} from '../../constants/limits';
import { CARD_GAP } from '../../constants/theme';
import { SegmentedControl, Text, TextField } from '../common';

const MIN_FIELD_WIDTH = 134;
const CAPACITY_OPTIONS = Array.from({ length: MAX_SLOT_CAPACITY }, (_, index) => ({
  value: index + 1,
  label: String(index + 1),
}));

export default function SeriesFields({ form }) {
  const { t } = useTranslation('recruiter', { keyPrefix: 'editor' });
  const { fontScale } = useWindowDimensions();
  const cellStyle = [styles.cell, { flexBasis: MIN_FIELD_WIDTH * fontScale }];

  const getNumberProps = (name, nextName) => ({
    label: t(name),
    inputMode: 'numeric',
    returnKeyType: 'done',
    selectTextOnFocus: true,
    style: cellStyle,
    ...form.getTextFieldProps(name, { nextName }),
  });

  return (
    <View style={styles.grid}>
      <TextField
        hint={t('range', { min: MIN_SLOT_MINUTES, max: MAX_SLOT_MINUTES })}
        {...getNumberProps('minutes', 'slotCount')}
      />
      <TextField
        hint={t('range', { min: 1, max: MAX_SLOTS_PER_REQUEST })}
        {...getNumberProps('slotCount', 'gapMinutes')}
      />
      <TextField placeholder={t('optional')} {...getNumberProps('gapMinutes')} />
      <View style={[cellStyle, styles.capacity]}>
        <Text variant="bodyMedium" color="onSurfaceVariant">
          {t('capacity')}
        </Text>
        <SegmentedControl
          label={t('capacity')}
          options={CAPACITY_OPTIONS}
          {...form.getFieldProps('capacity')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: CARD_GAP },
  cell: { flexGrow: 1, flexShrink: 1 },
  // Centers the control on the taller text field beside it.
  capacity: { gap: 8 },
});
