import { screen } from '@testing-library/react-native';
import { MAX_SPREADSHEET_BYTES } from '../../constants/limits';
import { FAULTS } from '../../test/api.fake';
import { createCounselorScenario, pickFile } from '../../test/counselorScenario';
import { buildImportProblem } from '../../test/fakeApi/employerImport';
import { advanceTime, pressButton, pressControl } from '../../test/interactions';

const IMPORT_ROUTE = 'POST /fairs/:fairId/employers/import';
const ROWS = [
  { Company: 'Alderline Energy', Spot: 'A04', Sessions: 'Business Day' },
  { Company: 'Corvane Aerospace', Spot: 'D02', Sessions: 'Technical Day' },
  { Company: 'Lumière Capital', Spot: 'E09', Sessions: 'Business Day' },
];

let api, database, fair, spreadsheet, openConsole;

beforeEach(() => {
  ({ api, database, fair, openConsole } = createCounselorScenario());
  spreadsheet = { fieldsByHeader: { Company: 'name', Spot: null, Sessions: null }, rows: ROWS };
  database.spreadsheet = spreadsheet;
});

const getListedValues = (fieldName) =>
  database.directoriesByFairId[fair.id].map((employer) => employer[fieldName]);
const getImportButton = () => screen.getByRole('button', { name: /^Import .*employers?/ });

async function openPreview(fileOverrides) {
  const app = await openConsole('Employers', 'Import');
  await pickFile(app.device, 'Choose a file', { name: 'registrations.xlsx', ...fileOverrides });
  return app;
}

async function chooseOption(buttonName, optionLabel) {
  await pressButton(buttonName);
  await pressControl('radio', optionLabel);
}

it('shares the template', async () => {
  const { device } = await openConsole('Import a spreadsheet', 'Share the template');

  expect(device.files.downloadFile).toHaveBeenCalledWith(
    expect.objectContaining({ url: `${device.apiUrl}/employers/import-template.csv` }),
  );
  expect(device.files.shareFile).toHaveBeenCalledWith(
    'file:///downloads/Fairday employers.csv',
    'text/csv',
  );
});

describe('the file', () => {
  it('can have either of the MIME types that phones report for CSV', async () => {
    const { device } = await openConsole('Import a spreadsheet', 'Choose a file');

    expect(device.files.pickFile).toHaveBeenCalledWith(
      expect.arrayContaining(['text/csv', 'text/comma-separated-values']),
    );
  });

  it('is not sent when it is over the size limit', async () => {
    await openPreview({ size: MAX_SPREADSHEET_BYTES + 1 });

    expect(screen.getByText('That file is over 10 MB. Choose a smaller one.')).toBeOnTheScreen();
    expect(api.getRequestBodies(IMPORT_ROUTE)).toEqual([]);
  });

  it('replaces the earlier preview with the cause when it is refused', async () => {
    const { device } = await openPreview();
    api.intercept(IMPORT_ROUTE, () => [400, { code: 'xls_not_supported' }]);

    await pickFile(device, 'Change', { name: 'registrations.xls' });

    expect(screen.getByText(/older Excel file/)).toBeOnTheScreen();
    expect(screen.queryByText('Columns')).toBeNull();
  });

  it('is not shown with the late preview of the file before it', async () => {
    const restoreRoute = api.intercept(IMPORT_ROUTE, (respond) => {
      const response = respond();
      return new Promise((resolve) => setTimeout(resolve, 5000, response));
    });
    const { device } = await openPreview();
    restoreRoute();
    spreadsheet.rows = ROWS.slice(0, 1);

    await pickFile(device, 'Change', { name: 'short.csv' });
    await advanceTime(5000);

    expect(screen.getByText('1 row')).toBeOnTheScreen();
  });
});

describe('the preview', () => {
  it('counts the employers and changes nothing', async () => {
    await openPreview();

    expect(screen.getByLabelText('3 New')).toBeOnTheScreen();
    expect(getListedValues('name')).toEqual([]);
  });

  it('loads on retry after a network error', async () => {
    const restoreRoute = api.intercept(IMPORT_ROUTE, FAULTS.lostRequest);
    await openPreview();
    restoreRoute();

    await pressButton('Try again');

    expect(screen.getByText('3 rows')).toBeOnTheScreen();
  });

  it('says when the file changes nothing', async () => {
    ROWS.forEach((row) => database.addEmployer(fair, { name: row.Company }));

    await openPreview();

    expect(screen.getByText('3 employers are already up to date.')).toBeOnTheScreen();
    expect(getImportButton()).toBeDisabled();
  });

  it('shows three kinds of warning, and the rest on request', async () => {
    spreadsheet.warnings = ['totals_row', 'empty_row', 'missing_day', 'incomplete_rectangle'].map(
      (code, index) => buildImportProblem(code, { row: index + 2 }),
    );
    await openPreview();
    expect(screen.getAllByText(/^Row \d:/)).toHaveLength(3);

    await pressButton('Show 1 more');

    expect(screen.getAllByText(/^Row \d:/)).toHaveLength(4);
  });
});

describe('columns', () => {
  it('are imported as the counselor maps them', async () => {
    await openPreview();
    await chooseOption('Spot', 'Booth');

    await pressButton('Import 3 employers');

    expect(getListedValues('boothCode')).toEqual(['A04', 'D02', 'E09']);
  });

  it('without a recognized name wait for the counselor to choose one', async () => {
    spreadsheet.fieldsByHeader.Company = null;
    await openPreview();
    expect(screen.getByText('Choose the name column first.')).toBeOnTheScreen();

    await chooseOption('Name column: Choose a column', 'Company');

    expect(getImportButton()).toBeEnabled();
  });

  it('cannot be imported with a mapping whose preview failed', async () => {
    await openPreview();
    api.intercept(IMPORT_ROUTE, FAULTS.serverError);

    await chooseOption('Spot', 'Booth');

    expect(screen.getByText(/briefly unavailable/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Import/ })).toBeNull();
  });

  it('lose their mapping when another file is chosen', async () => {
    const { device } = await openPreview();
    await chooseOption('Spot', 'Booth');

    await pickFile(device, 'Change', { name: 'other.csv' });

    expect(api.getRequestBodies(IMPORT_ROUTE).at(-1)).toMatchObject({ columnMapping: '{}' });
  });
});

describe('a file of several days', () => {
  beforeEach(() => {
    spreadsheet.fieldsByHeader.Sessions = 'day';
  });

  it('waits for the counselor to choose a day', async () => {
    await openPreview();

    expect(screen.getByText('Choose a day first.')).toBeOnTheScreen();
    expect(getImportButton()).toBeDisabled();
  });

  it.each([
    ['Technical Day', ['Corvane Aerospace']],
    ['All days', ['Alderline Energy', 'Corvane Aerospace', 'Lumière Capital']],
  ])('imports the employers of "%s"', async (optionLabel, expectedNames) => {
    await openPreview();
    await chooseOption('Day: Choose a day', optionLabel);

    await pressButton(/^Import \d/);

    expect(getListedValues('name')).toEqual(expectedNames);
  });
});

describe('the import', () => {
  it('ends on the updated list of employers', async () => {
    await openPreview();

    await pressButton('Import 3 employers');

    expect(screen.getByText('3 employers imported')).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: 'Lumière Capital' })).toBeOnTheScreen();
  });

  it('leaves out the invalid rows that the preview named', async () => {
    spreadsheet.errors = [buildImportProblem('missing_name', { row: 47, column: 'Company' })];
    await openPreview();
    expect(screen.getByText('Row 47: the employer name is empty')).toBeOnTheScreen();

    await pressButton('Import 3 employers, leave out 1');

    expect(getListedValues('name')).toHaveLength(3);
  });

  it('stops at an invalid row that the preview did not name', async () => {
    await openPreview();
    spreadsheet.errors = [buildImportProblem('ambiguous_employer', { row: 5, value: 'Harbor' })];

    await pressButton('Import 3 employers');

    expect(screen.getByText(/^Nothing was imported/)).toBeOnTheScreen();
    expect(await screen.findByText(/^Row 5: .*divisions of Harbor/)).toBeOnTheScreen();
  });

  it('can be repeated after a server error', async () => {
    await openPreview();
    const restoreRoute = api.intercept(IMPORT_ROUTE, FAULTS.serverError);
    await pressButton('Import 3 employers');
    expect(screen.getByText(/briefly unavailable/)).toBeOnTheScreen();
    restoreRoute();

    await pressButton('Import 3 employers');

    expect(getListedValues('name')).toHaveLength(3);
  });
});
