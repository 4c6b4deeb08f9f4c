import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import useServices from '../../hooks/common/useServices';
import { describeWallClock } from '../../utils/wallClock';
import Button from './Button';
import ButtonField from './ButtonField';
import Sheet from './Sheet';

const ICONS = { date: 'calendar-outline', time: 'time-outline' };

/** `mode` is 'date' or 'time'. `value` is a wall clock string (see utils/wallClock.js). */
export default function DateTimeField({ mode, value, onChange, ...fieldProps }) {
  const { DateTimePicker } = useServices();
  const { dark } = useTheme();
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const closePicker = () => setIsOpen(false);

  function confirmDialog(newValue) {
    closePicker();
    onChange(newValue);
  }

  return (
    <>
      <ButtonField
        icon={ICONS[mode]}
        valueText={describeWallClock(value, mode)}
        onPress={() => setIsOpen(true)}
        {...fieldProps}
      />
      {DateTimePicker.isDialog ? (
        isOpen && (
          <DateTimePicker
            mode={mode}
            value={value}
            onChange={confirmDialog}
            onDismiss={closePicker}
          />
        )
      ) : (
        <Sheet
          visible={isOpen}
          title={fieldProps.label}
          onDismiss={closePicker}
          footer={<Button label={t('done')} onPress={closePicker} />}
        >
          <View style={styles.picker}>
            <DateTimePicker mode={mode} value={value} isDark={dark} onChange={onChange} />
          </View>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  picker: { alignItems: 'center' },
});
