import { useTranslation } from 'react-i18next';
import { StatRow, SurfaceCard, Text } from '../common';

export default function ImportCounts({ report }) {
  const { t } = useTranslation('employerImport', { keyPrefix: 'counts' });
  const notes = [
    report.unchangedCount > 0 && t('unchanged', { count: report.unchangedCount }),
    report.skippedCount > 0 && t('skippedHint'),
  ].filter(Boolean);

  return (
    <SurfaceCard>
      <StatRow
        stats={[
          { value: report.createdCount, label: t('created') },
          { value: report.updatedCount, label: t('updated') },
          { value: report.skippedCount, label: t('skipped') },
          { value: report.invalidCount, label: t('invalid') },
        ]}
      />
      {notes.length > 0 && (
        <Text variant="bodySmall" color="onSurfaceMuted">
          {notes.join(' ')}
        </Text>
      )}
    </SurfaceCard>
  );
}
