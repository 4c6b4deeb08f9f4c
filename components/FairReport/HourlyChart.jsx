import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import useNow from '../../hooks/common/useNow';
import { listChartDays } from '../../utils/fairReport';
import { formatIsoDate, formatShortDate, isMultiDayFair } from '../../utils/fairTime';
import { SegmentedControl, Text } from '../common';
import HourlyBars from './HourlyBars';

/** Charts one day at a time, today's at first. All days share one scale. */
export default function HourlyChart({ fair, bookingsByHour }) {
  const { t } = useTranslation('report');
  const { timezone } = fair;
  const [selectedDate, setSelectedDate] = useState(formatIsoDate(useNow(), timezone));
  const days = useMemo(() => listChartDays(fair, bookingsByHour), [fair, bookingsByHour]);

  if (days.length === 0) {
    return (
      <Text variant="bodySmall" color="onSurfaceMuted">
        {t('chart.empty')}
      </Text>
    );
  }

  const selectedDay = days.find(({ date }) => date === selectedDate) ?? days[0];
  const peakCount = Math.max(...bookingsByHour.map(({ bookingCount }) => bookingCount));
  const dayOptions = days.map(({ date, hours }) => ({
    value: date,
    label: formatShortDate(hours[0].startsAt, timezone),
  }));

  return (
    <>
      {isMultiDayFair(fair) && (
        <SegmentedControl
          label={t('chart.day')}
          options={dayOptions}
          value={selectedDay.date}
          onChange={setSelectedDate}
        />
      )}
      <HourlyBars hours={selectedDay.hours} peakCount={peakCount} timezone={timezone} />
    </>
  );
}
