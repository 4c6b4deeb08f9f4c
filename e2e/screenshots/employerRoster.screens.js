import { expect, getButton, getRow, getVisibleText, test } from '../support/app';
import { buildCsvFile, HANDSHAKE_EXPORT_PATH, openConsole } from '../support/counselor';
import { pickFile } from '../support/interactions';
import { createEmployer, createFair, createRecruiter, signInDemoAccount } from '../support/server';
import { captureOffline, captureScreen } from './capture';

const LONG_NAME =
  'Intercontinental Association of Precision Instrument Manufacturers and Suppliers';

async function openDemoRoster(page) {
  await openConsole(page, await signInDemoAccount('counselor'), 'Spring Engineering Fair');
  await getRow(page, 'Employers').tap();
  await expect(page.getByRole('searchbox')).toBeVisible();
}

function buildFileWithProblems() {
  const lines = Array.from({ length: 131 }, (_, index) => {
    const boothCode = index < 100 ? index + 1 : '';
    return `Employer ${index},${boothCode},Internship,Economics,,Paid`;
  });
  lines[45] = ',46,Internship,Economics,,Paid';
  lines[88] = 'Tidewater,89,Internship,Economics,wide,Paid';
  const header = 'Employer Name,Table #,Job Types,Major Groups,Width,Payment Status';
  return buildCsvFile([header, ...lines], 'registrations-feb.csv');
}

test('employer roster', async ({ page }) => {
  await openDemoRoster(page);
  await captureScreen(page, 'employer-roster');
  await captureOffline(page, 'employer-roster');

  await page.getByRole('searchbox').fill('zymurgy');
  await expect(getVisibleText(page, 'No matches')).toBeVisible();
  await captureScreen(page, 'employer-roster-no-match');
});

test('employer editor', async ({ page }) => {
  await openDemoRoster(page);
  await page.getByRole('searchbox').fill('Halcyon Robotics');
  await getRow(page, 'Halcyon Robotics').tap();
  await captureScreen(page, 'employer-editor');

  await getButton(page, 'Withdraw from this fair').tap();
  await captureScreen(page, 'employer-editor-withdraw');

  await getButton(page, 'Cancel').tap();
  await getButton(page, 'Back').tap();
  await getButton(page, 'Add employer').tap();
  await getButton(page, 'Add to fair').tap();
  await expect(getVisibleText(page, 'Enter the employer’s name.')).toBeVisible();
  await captureScreen(page, 'employer-editor-invalid');
});

test('reused employer with a long name and 300 majors', async ({ page, counselor }) => {
  const [earlierFair, fair] = [await createFair(counselor), await createFair(counselor)];
  const employer = await createEmployer(counselor, earlierFair, {
    name: LONG_NAME,
    industries: ['Government - Local, State & Federal'],
    majors: Array.from({ length: 300 }, (_, index) => `Engineering ${index + 1}`),
  });
  await createRecruiter(counselor, employer);
  await openConsole(page, counselor, fair.name);
  await getRow(page, 'Employers').tap();
  await expect(getRow(page, 'Reuse earlier employers')).toBeVisible();
  await captureScreen(page, 'employer-roster-empty');

  await getRow(page, 'Reuse earlier employers').tap();
  await page.getByRole('checkbox', { name: LONG_NAME }).tap();
  await captureScreen(page, 'employer-reuse');

  await getButton(page, 'Add 1 employer').tap();
  await getRow(page, LONG_NAME).tap();
  await getButton(page, 'Show all 300').scrollIntoViewIfNeeded();
  await captureScreen(page, 'employer-editor-stress');

  await getRow(page, 'Recruiters and invite codes').tap();
  await page.getByRole('radio', { name: '2' }).tap();
  await getButton(page, 'Create 2 codes').tap();
  await expect(getButton(page, 'Share all')).toBeVisible();
  await captureScreen(page, 'invite-codes');
  await captureOffline(page, 'invite-codes');
  for (const { id } of [earlierFair, fair]) await counselor.client.delete(`/fairs/${id}`);
});

test('import preview', async ({ page }) => {
  await openDemoRoster(page);
  await getButton(page, 'Import').tap();
  await captureScreen(page, 'import-start');

  await pickFile(getRow(page, 'Choose a file'), buildFileWithProblems());
  await expect(getVisibleText(page, '131 rows')).toBeVisible();
  await captureScreen(page, 'import-preview');

  await getRow(page, 'Payment Status').scrollIntoViewIfNeeded();
  await captureScreen(page, 'import-columns');
  await getRow(page, 'Table #').tap();
  await captureScreen(page, 'import-column-sheet');
});

test('import questions and refusal', async ({ page }) => {
  await openDemoRoster(page);
  await getButton(page, 'Import').tap();
  await pickFile(getRow(page, 'Choose a file'), HANDSHAKE_EXPORT_PATH);
  await expect(getVisibleText(page, 'Which day is this fair?')).toBeVisible();
  await captureScreen(page, 'import-day');

  await pickFile(getRow(page, 'Change'), buildCsvFile(['Who,Where', 'Tidewater,B12']));
  await expect(getVisibleText(page, 'Choose the name column first.')).toBeVisible();
  await captureScreen(page, 'import-name-column');

  await pickFile(getRow(page, 'Change'), buildCsvFile(['%PDF-1.7'], `${LONG_NAME}.pdf`));
  await expect(getVisibleText(page, /can’t read a PDF/)).toBeVisible();
  await captureScreen(page, 'import-error');
});
