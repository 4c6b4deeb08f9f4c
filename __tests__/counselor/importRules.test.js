import { readFileSync } from 'node:fs';
import { ALL_DAYS, IMPORT_FIELDS } from '../../constants/employerImport';
import importStrings from '../../localization/locales/en/employerImport.json';
import { buildImportProblem } from '../../test/fakeApi/employerImport';
import { assignColumn, getDisabledReason } from '../../utils/importPreview';
import { describeProblems } from '../../utils/importProblems';

function readSchemaEnum(typeName) {
  const schema = readFileSync('services/api/schema.d.ts', 'utf8');
  const [, union] = new RegExp(`${typeName}: (".*");`).exec(schema);
  return union.split(' | ').map((literal) => JSON.parse(literal));
}

function buildRowProblems(code, rowNumbers, overrides) {
  return rowNumbers.map((row) => buildImportProblem(code, { row, ...overrides }));
}

describe('the wording covers', () => {
  it('every problem code except the one that the name column question answers', () => {
    const codes = [...readSchemaEnum('ImportErrorCode'), ...readSchemaEnum('ImportWarningCode')];

    const unwordedCodes = codes.filter((code) => !(code in importStrings.problems));

    expect(unwordedCodes).toEqual(['missing_name_column']);
  });

  it('every field', () => {
    expect(IMPORT_FIELDS).toEqual(readSchemaEnum('ImportField'));
    expect(Object.keys(importStrings.fields)).toEqual(IMPORT_FIELDS);
  });
});

describe('describeProblems', () => {
  it('names the row, the column and the value', () => {
    const problems = buildRowProblems('invalid_number', [90], { column: 'Width', value: 'wide' });

    expect(describeProblems(problems)).toMatchObject([
      { title: 'Row 90: Width “wide” isn’t a number', body: 'Use digits, such as 60 or 60.5.' },
    ]);
  });

  it('groups the rows that have the same problem', () => {
    expect(describeProblems(buildRowProblems('totals_row', [4, 9, 12]))).toMatchObject([
      {
        title: 'Row 4: this looks like a row of totals',
        body: expect.stringMatching(/rows 9, 12/),
      },
    ]);
  });

  it('caps the row numbers of a large group', () => {
    const rowNumbers = Array.from({ length: 400 }, (_, index) => index + 2);

    const [{ body }] = describeProblems(buildRowProblems('missing_name', rowNumbers));

    expect(body).toContain('rows 3, 4, 5, 6, 7, 8, 9, 10, 11, 12 and 389 more.');
  });

  it('keeps the problems of different columns apart', () => {
    const problems = ['X', 'Y'].flatMap((column) => buildRowProblems('too_long', [2], { column }));

    expect(describeProblems(problems)).toHaveLength(2);
  });

  it('names each ignored sheet', () => {
    const problems = ['Fall', 'Old'].map((value) => buildImportProblem('ignored_sheet', { value }));

    expect(describeProblems(problems).map(({ title }) => title)).toEqual([
      'The sheet “Fall” isn’t imported',
      'The sheet “Old” isn’t imported',
    ]);
  });

  it('names the employer when merged rows exceed a limit', () => {
    const [{ title }] = describeProblems(buildRowProblems('too_long', [7], { value: 'AT&T' }));

    expect(title).toBe('Row 7: the rows for AT&T add up to too many booths');
  });

  it('keeps a cell that looks like a placeholder as text', () => {
    const value = '{{row}} $t(title) $&';

    const [{ title }] = describeProblems(buildRowProblems('invalid_website', [3], { value }));

    expect(title).toBe(`Row 3: “${value}” isn’t a web address`);
  });

  it('has words for a code of a newer server', () => {
    const [{ title }] = describeProblems(buildRowProblems('newer_code', [3]));

    expect(title).toBe('Row 3: something doesn’t look right');
  });
});

describe('assignColumn', () => {
  const unmappedColumn = { header: 'B', field: null };

  it('takes a single-column field from the column that had it', () => {
    const settings = assignColumn({ columnMapping: { A: 'name' } }, unmappedColumn, 'name');

    expect(settings.columnMapping).toEqual({ A: null, B: 'name' });
  });

  it('lets several columns fill a list', () => {
    const settings = assignColumn({ columnMapping: { A: 'majors' } }, unmappedColumn, 'majors');

    expect(settings.columnMapping).toEqual({ A: 'majors', B: 'majors' });
  });

  it.each([
    ['day', null, undefined],
    [null, 'day', undefined],
    [null, 'majors', 'Monday'],
  ])('from %s to %s leaves the chosen day as %s', (oldField, newField, expectedDayLabel) => {
    const settings = { columnMapping: {}, dayLabel: 'Monday' };

    const { dayLabel } = assignColumn(settings, { header: 'B', field: oldField }, newField);

    expect(dayLabel).toBe(expectedDayLabel);
  });
});

describe('getDisabledReason', () => {
  const report = { createdCount: 1, updatedCount: 0, unchangedCount: 0, errors: [], dayLabels: [] };

  it.each([
    ['a blocking error', { errors: [buildImportProblem('private_column')] }, 'blocked'],
    ['only skipped rows', { createdCount: 0 }, 'noEmployers'],
    ['an invalid row', { errors: buildRowProblems('missing_name', [2]) }, undefined],
    ['only updates', { createdCount: 0, updatedCount: 1 }, undefined],
    ['a single day', { dayLabels: ['Monday'] }, undefined],
  ])('of a report with %s', (_, overrides, expectedReason) => {
    expect(getDisabledReason({ ...report, ...overrides }, {})).toBe(expectedReason);
  });

  it('accepts all days as a choice of day', () => {
    const dayLabels = ['Monday', 'Tuesday'];

    expect(getDisabledReason({ ...report, dayLabels }, { dayLabel: ALL_DAYS })).toBeUndefined();
  });
});
