export const SPREADSHEET_MIME_TYPES = [
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  'text/csv',
  'text/tab-separated-values',
  // Excel saves tab-separated values as .txt.
  'text/plain',
  // Android's picker disables every unlisted type, and its providers disagree about CSV: local
  // storage reports the first, and a download keeps the type that its sender declared. The server
  // identifies the file by its content.
  'text/comma-separated-values',
  'application/csv',
  'application/vnd.ms-excel',
  'application/octet-stream',
];

export const IMPORT_FIELDS = [
  'name',
  'division',
  'boothCode',
  'description',
  'industries',
  'positionTypes',
  'employmentTypes',
  'jobTitles',
  'majors',
  'allMajors',
  'sponsorsVisa',
  'acceptsOptCpt',
  'website',
  'x',
  'y',
  'w',
  'h',
  'day',
  'status',
  'approved',
  'cancelled',
];

/** The fields that several columns can fill at once. */
export const MULTI_COLUMN_FIELDS = [
  'industries',
  'positionTypes',
  'employmentTypes',
  'jobTitles',
  'majors',
];

/** The errors that stop the whole import. Any other error invalidates only its row. */
export const BLOCKING_ERROR_CODES = [
  'invalid_quoting',
  'missing_name_column',
  'duplicate_field',
  'private_column',
  'no_rows',
  'unknown_day',
];

/** The `dayLabel` that imports every day. */
export const ALL_DAYS = '';
