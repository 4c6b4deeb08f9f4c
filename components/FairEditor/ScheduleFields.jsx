import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { CARD_GAP } from '../../constants/theme';
import { getTimezoneCity } from '../../utils/timezoneOptions';
import { Callout, DateTimeField, SelectField } from '../common';

const MIN_FIELD_WIDTH = 150;

export default function ScheduleFields({ form, timezoneOptions, onChangeStartDate }) {
  const { t } = useTranslation('counselor', { keyPrefix: 'editor' });
  const { fontScale } = useWindowDimensions();
  const { timezone, startDate, endDate } = form.values;

  const getProps = (name) => ({
    label: t(name),
    style: { flexGrow: 1, flexShrink: 1, flexBasis: MIN_FIELD_WIDTH * fontScale },
    ...form.getFieldProps(name),
  });

  return (
    <>
      <SelectField
        label={t('timezone')}
        hint={t('timezoneHint', { city: getTimezoneCity(timezone) })}
        options={timezoneOptions}
        {...form.getFieldProps('timezone')}
      />
      <View style={styles.row}>
        <DateTimeField mode="date" {...getProps('startDate')} onChange={onChangeStartDate} />
        <DateTimeField mode="time" {...getProps('startTime')} />
      </View>
      <View style={styles.row}>
        <DateTimeField mode="date" {...getProps('endDate')} />
        <DateTimeField mode="time" {...getProps('endTime')} />
      </View>
      {endDate > startDate && <Callout title={t('severalDaysTitle')} body={t('severalDaysBody')} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: CARD_GAP },
});
