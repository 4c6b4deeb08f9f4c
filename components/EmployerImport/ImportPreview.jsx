import { useTranslation } from 'react-i18next';
import { ALL_DAYS } from '../../constants/employerImport';
import { isImportBlocked, needsNameColumn } from '../../utils/importPreview';
import { SectionTitle } from '../common';
import ColumnList from './ColumnList';
import ImportCounts from './ImportCounts';
import ProblemList from './ProblemList';
import QuestionCard from './QuestionCard';

export default function ImportPreview({ report, dayLabel, onChooseDay, onMapColumn }) {
  const { t } = useTranslation('employerImport');
  const { detectedColumns, dayLabels, errors, warnings } = report;

  return (
    <>
      {(dayLabels.length > 1 || Boolean(dayLabel)) && (
        <QuestionCard
          topic="day"
          options={[
            { value: ALL_DAYS, label: t('day.all') },
            ...dayLabels.map((label) => ({ value: label, label })),
          ]}
          value={dayLabel}
          onChange={onChooseDay}
        />
      )}
      {!isImportBlocked(report) && <ImportCounts report={report} />}
      {needsNameColumn(report) ? (
        <QuestionCard
          topic="nameColumn"
          options={detectedColumns.map(({ header }, index) => ({ value: index, label: header }))}
          onChange={(index) => onMapColumn(detectedColumns[index], 'name')}
        />
      ) : (
        <ProblemList tone="error" problems={errors} />
      )}
      {warnings.length > 0 && <SectionTitle title={t('warnings')} />}
      <ProblemList tone="warning" problems={warnings} />
      {detectedColumns.length > 0 && (
        <ColumnList columns={detectedColumns} onMapColumn={onMapColumn} />
      )}
    </>
  );
}
