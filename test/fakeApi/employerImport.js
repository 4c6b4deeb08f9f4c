// Parsing is the server's job, so `database.spreadsheet` is already parsed:
// `{ fieldsByHeader, rows, errors?, warnings? }`, where each row is an object of cells by header.

const EMPTY_REPORT = {
  applied: false,
  createdCount: 0,
  updatedCount: 0,
  unchangedCount: 0,
  skippedCount: 0,
  invalidCount: 0,
  warnings: [],
  dayLabels: [],
};

export function buildImportProblem(code, overrides) {
  return { code, row: null, column: null, value: null, message: code, ...overrides };
}

function readRow(row, columns) {
  const mappedColumns = columns.filter(({ field }) => field !== null);
  return Object.fromEntries(mappedColumns.map(({ header, field }) => [field, row[header]]));
}

/** Returns the import report, and adds the new employers unless `options` or errors prevent it. */
export function importSpreadsheet(database, fair, options) {
  const { fieldsByHeader, rows, errors = [], warnings = [] } = database.spreadsheet;
  const fields = { ...fieldsByHeader, ...JSON.parse(options.columnMapping) };
  const detectedColumns = Object.entries(fields).map(([header, field]) => ({ header, field }));
  const report = { ...EMPTY_REPORT, detectedColumns, rowCount: rows.length + errors.length };
  if (!Object.values(fields).includes('name')) {
    return { ...report, errors: [buildImportProblem('missing_name_column')] };
  }

  const registrations = rows.map((row) => readRow(row, detectedColumns));
  const attending = registrations.filter(
    ({ day }) => !options.dayLabel || day === options.dayLabel,
  );
  const listedNames = database.directoriesByFairId[fair.id].map(({ name }) => name);
  const created = attending.filter(({ name }) => !listedNames.includes(name));
  const applied =
    options.dryRun !== 'true' && (errors.length === 0 || options.skipInvalidRows === 'true');
  if (applied) created.forEach(({ day, ...employer }) => database.addEmployer(fair, employer));

  return {
    ...report,
    applied,
    createdCount: created.length,
    unchangedCount: attending.length - created.length,
    skippedCount: registrations.length - attending.length,
    invalidCount: errors.length,
    dayLabels: [...new Set(registrations.flatMap(({ day }) => day ?? []))],
    errors,
    warnings,
  };
}
