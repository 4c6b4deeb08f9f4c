// `report` is the server's preview. `settings` is `{ file, columnMapping, dayLabel }`, where
// `dayLabel` is undefined until the counselor has chosen.

import { BLOCKING_ERROR_CODES, MULTI_COLUMN_FIELDS } from '../constants/employerImport';

export function isImportBlocked(report) {
  return report.errors.some(({ code }) => BLOCKING_ERROR_CODES.includes(code));
}

export function needsNameColumn(report) {
  return report.errors.some(({ code }) => code === 'missing_name_column');
}

export function countChangedEmployers(report) {
  return report.createdCount + report.updatedCount;
}

/** Returns a key of `employerImport:disabledReasons`, or undefined if `report` can be imported. */
export function getDisabledReason(report, { dayLabel }) {
  if (needsNameColumn(report)) return 'nameColumn';
  if (isImportBlocked(report)) return 'blocked';
  if (report.dayLabels.length > 1 && dayLabel === undefined) return 'day';
  if (countChangedEmployers(report) > 0) return undefined;
  return report.unchangedCount > 0 ? 'unchanged' : 'noEmployers';
}

/** Returns `settings` with the detected `column` mapped to `field`, which null leaves out. */
export function assignColumn(settings, column, field) {
  const columnMapping = { ...settings.columnMapping };
  if (!MULTI_COLUMN_FIELDS.includes(field)) {
    for (const header of Object.keys(columnMapping)) {
      if (columnMapping[header] === field) columnMapping[header] = null;
    }
  }
  const changesDayColumn = field === 'day' || column.field === 'day';

  return {
    ...settings,
    columnMapping: { ...columnMapping, [column.header]: field },
    dayLabel: changesDayColumn ? undefined : settings.dayLabel,
  };
}
