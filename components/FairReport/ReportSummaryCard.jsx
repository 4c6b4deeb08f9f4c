import { useTranslation } from 'react-i18next';
import { formatPercentage } from '../../utils/fairReport';
import { StatRow, SurfaceCard } from '../common';
import HourlyChart from './HourlyChart';

export default function ReportSummaryCard({ fair, report }) {
  const { t } = useTranslation('report', { keyPrefix: 'summary' });
  const { employerCount, bookingCount, bookedCount, slotCapacity, bookingsByHour } = report;

  return (
    <SurfaceCard>
      <StatRow
        stats={[
          { value: employerCount, label: t('employers', { count: employerCount }) },
          { value: bookingCount, label: t('bookings', { count: bookingCount }) },
          { value: formatPercentage(bookedCount, slotCapacity), label: t('slotsFilled') },
        ]}
      />
      <HourlyChart fair={fair} bookingsByHour={bookingsByHour} />
    </SurfaceCard>
  );
}
