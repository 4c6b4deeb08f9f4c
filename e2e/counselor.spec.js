import path from 'node:path';
import {
  expect,
  getButton,
  getField,
  getRow,
  getVisibleText,
  test as baseTest,
} from './support/app';
import { buildCsvFile, HANDSHAKE_EXPORT_PATH, openConsole } from './support/counselor';
import {
  confirmDialog,
  downloadFile,
  pickDateTime,
  pickFile,
  pickOption,
} from './support/interactions';
import { createEmployer, createFair, createRecruiter, getFairInstant } from './support/server';

const LOGO_PATH = path.join(__dirname, '../assets/icon.png');

const test = baseTest.extend({
  fair: async ({ counselor }, provide) => provide(await createFair(counselor)),
});

async function fetchDirectory(counselor, fair) {
  const response = await counselor.client.get(`/fairs/${fair.id}/employers`);
  return response.data;
}

test('a fair is edited in its own time zone', async ({ page, counselor, fair }) => {
  await openConsole(page, counselor, fair.name);
  await getRow(page, 'Details').tap();
  await pickDateTime(page, 'End time', '17:30');

  await getButton(page, 'Save changes').tap();

  await expect(getVisibleText(page, 'Set up')).toBeVisible();
  const { data: savedFair } = await counselor.client.get(`/fairs/${fair.id}`);
  expect(Date.parse(savedFair.endsAt)).toBe(Date.parse(getFairInstant('17:30')));
});

test('a deleted fair leaves the home screen', async ({ page, counselor, fair }) => {
  await openConsole(page, counselor, fair.name);
  await getRow(page, 'Details').tap();
  await getButton(page, 'Delete fair').tap();

  await confirmDialog(page, 'Delete fair');

  await expect(getButton(page, 'New fair')).toBeVisible();
  await expect(getRow(page, fair.name)).toBeHidden();
});

test.describe('import', () => {
  test.beforeEach(async ({ page, counselor, fair }) => {
    await openConsole(page, counselor, fair.name);
    await getButton(page, 'Import a spreadsheet').tap();
  });

  test('the template is shared as a CSV file', async ({ page }) => {
    const { bytes } = await downloadFile(getButton(page, 'Share the template'));

    expect(bytes.toString()).toContain('Name,Booth,');
  });

  test('a Handshake export is imported for the chosen day', async ({ page }) => {
    await pickFile(getRow(page, 'Choose a file'), HANDSHAKE_EXPORT_PATH);
    await pickOption(getButton(page, 'Day: Choose a day'), 'Business Day');

    await getButton(page, 'Import 3 employers').tap();

    await expect(getVisibleText(page, '3 employers')).toBeVisible();
  });

  test('a chosen name column imports the valid rows', async ({ page, counselor, fair }) => {
    const file = buildCsvFile(['Who,Booth,Width', 'Ørsted,007,', 'Tidewater,008,wide']);
    await pickFile(getRow(page, 'Choose a file'), file);
    await pickOption(getButton(page, 'Name column: Choose a column'), 'Who');
    await expect(getVisibleText(page, 'Row 3: Width “wide” isn’t a number')).toBeVisible();

    await getButton(page, 'Import 1 employer, leave out 1').tap();

    await expect(getRow(page, 'Ørsted')).toBeVisible();
    expect(await fetchDirectory(counselor, fair)).toMatchObject([{ boothCode: '007' }]);
  });
});

test('a new employer keeps its logo and its commas', async ({ page, counselor, fair }) => {
  await openConsole(page, counselor, fair.name);
  await getRow(page, 'Employers').tap();
  await getButton(page, 'Add employer').tap();
  await getField(page, 'Employer name').fill('Quillon Foods');
  await getField(page, 'Industries').fill('Food, Beverage');
  await pickFile(getRow(page, 'Logo'), LOGO_PATH);

  await getButton(page, 'Add to fair').tap();

  await expect(getRow(page, 'Quillon Foods')).toBeVisible();
  expect(await fetchDirectory(counselor, fair)).toMatchObject([
    { industries: ['Food, Beverage'], logoUrl: expect.stringMatching(/^\/images\//) },
  ]);
});

test('a withdrawn employer can be reused', async ({ page, counselor, fair }) => {
  const { id, name } = await createEmployer(counselor, fair, { name: 'Abbot Instruments' });
  await openConsole(page, counselor, fair.name);
  await getRow(page, 'Employers').tap();
  await getRow(page, name).tap();
  await getButton(page, 'Withdraw from this fair').tap();
  await confirmDialog(page, 'Withdraw');
  await expect(getVisibleText(page, 'No employers yet')).toBeVisible();

  await getRow(page, 'Reuse earlier employers').tap();
  await page.getByRole('checkbox', { name }).tap();
  await getButton(page, 'Add 1 employer').tap();

  await expect(getRow(page, name)).toBeVisible();
  expect(await fetchDirectory(counselor, fair)).toMatchObject([{ id }]);
});

test('an employer loses its recruiter and its unused code', async ({ page, counselor, fair }) => {
  const employer = await createEmployer(counselor, fair, { name: 'Wexford Marine' });
  await createRecruiter(counselor, employer);
  const { data: invite } = await counselor.client.post('/invite-codes', {
    employerId: employer.id,
  });
  await openConsole(page, counselor, fair.name);
  await getRow(page, 'Employers').tap();
  await getRow(page, employer.name).tap();
  await getRow(page, 'Recruiters and invite codes').tap();

  await getButton(page, `Revoke ${invite.code}`).tap();
  await confirmDialog(page, 'Revoke');
  await getButton(page, 'Remove Dana Whitlock').tap();
  await confirmDialog(page, 'Remove');

  await expect(getVisibleText(page, 'No unused codes')).toBeVisible();
  await expect(getVisibleText(page, 'No recruiters yet')).toBeVisible();
});
