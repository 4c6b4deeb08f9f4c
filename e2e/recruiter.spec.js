import { readFileSync } from 'node:fs';
import { expect, getButton, getRow, getVisibleText, test } from './support/app';
import { bookSlot, createOffer } from './support/booking';
import { openConsole } from './support/counselor';
import { downloadFile, pickDateTime } from './support/interactions';
import { openRecruiterConsole } from './support/recruiter';
import {
  createCounselor,
  createFair,
  createStudent,
  getFairInstant,
  RESUME_PATH,
} from './support/server';

const RESUME_BYTES = readFileSync(RESUME_PATH);

/** Creates a fair at which `displayName` has booked a recruiter's only slot, at 11:00. */
async function createBookedFair(counselor, displayName = 'Sofía Álvarez') {
  const fair = await createFair(counselor);
  const { recruiter, slots } = await createOffer(counselor, fair, { name: `Halcyon ${fair.name}` });
  await bookSlot(await createStudent(counselor, { displayName }), slots[0]);
  return { fair, recruiter };
}

test('a recruiter publishes slots in the time zone of the fair', async ({ page, counselor }) => {
  const { fair, recruiter } = await createBookedFair(counselor);
  await openRecruiterConsole(page, recruiter, fair.name);
  await page.getByRole('radio', { name: 'Slots' }).tap();
  await getButton(page, 'Add slots').tap();

  await pickDateTime(page, 'First slot starts', '13:00');
  await page.getByLabel('Length (minutes)').fill('10');
  await page.getByLabel('Number of slots').fill('2');
  await page.getByLabel('Gap (minutes)').fill('5');
  await page.getByRole('radio', { name: '3' }).tap();
  await getButton(page, 'Publish 2 slots').tap();

  await expect(getVisibleText(page, '0 of 3 booked')).toHaveCount(2);
  const { data: slots } = await recruiter.client.get(`/fairs/${fair.id}/slots`);
  expect(slots.map(({ startsAt }) => Date.parse(startsAt))).toEqual(
    ['11:00', '13:00', '13:15'].map((time) => Date.parse(getFairInstant(time))),
  );
});

test('the CSV export holds the candidate with the saved note', async ({ page, counselor }) => {
  const { fair, recruiter } = await createBookedFair(counselor);
  await openRecruiterConsole(page, recruiter, fair.name);
  await getRow(page, 'Sofía Álvarez').tap();
  await page.getByRole('radio', { name: '4 stars' }).tap();
  await page.getByRole('textbox', { name: 'Note' }).fill('Invite to interview');
  await getButton(page, 'Save rating and note').tap();
  await expect(getVisibleText(page, 'Rating and note saved')).toBeVisible();
  await getButton(page, 'Back').tap();
  await getButton(page, 'Export').tap();

  const { fileName, bytes } = await downloadFile(getRow(page, 'Candidates as a spreadsheet'));

  expect(fileName).toBe(`${fair.name} bookings.csv`);
  expect(bytes.toString()).toMatch(/"11:00".*"Sofía Álvarez".*"4","Invite to interview"/);
});

test('the ZIP export holds the résumé of the candidate', async ({ page, counselor }) => {
  const { fair, recruiter } = await createBookedFair(counselor);
  await openRecruiterConsole(page, recruiter, fair.name);
  await getButton(page, 'Export').tap();

  const { fileName, bytes } = await downloadFile(getRow(page, 'All résumés'));

  expect(fileName).toBe(`${fair.name} resumes.zip`);
  // The archive has compression level 0, so an entry's name and content appear verbatim.
  expect(bytes.includes('Sofía Álvarez - resume.pdf')).toBe(true);
  expect(bytes.includes(RESUME_BYTES)).toBe(true);
});

test('acceptance check 9: a recruiter opens the résumés of bookers only', async ({
  page,
  counselor,
}) => {
  const { fair, recruiter } = await createBookedFair(counselor);
  const { user: nonBooker } = await createStudent(counselor);
  await openRecruiterConsole(page, recruiter, fair.name);

  const { bytes } = await downloadFile(getButton(page, 'Open Sofía Álvarez’s résumé'));
  const directRequest = recruiter.client.get(`/resumes/${nonBooker.resume.id}/file`);

  expect(bytes).toEqual(RESUME_BYTES);
  await expect(directRequest).rejects.toMatchObject({ status: 404 });
});

test('acceptance check 12: a counselor sees only students of their own school', async ({
  page,
  counselor: otherCounselor,
}) => {
  const counselor = await createCounselor();
  const { fair } = await createBookedFair(counselor);
  await createStudent(otherCounselor, { displayName: 'Amir Nasser' });
  await openConsole(page, counselor, fair.name);

  await getRow(page, 'Students and bookings').tap();

  await expect(getButton(page, /^Open .* résumé$/)).toHaveAccessibleName(/Sofía Álvarez/);
  await expect(getVisibleText(page, 'Amir Nasser')).toHaveCount(0);
});

test('a counselor exports the bookings from the report', async ({ page, counselor }) => {
  const { fair } = await createBookedFair(counselor, 'Wei Zhang');
  await openConsole(page, counselor, fair.name);
  await getRow(page, 'Report').tap();

  const { bytes } = await downloadFile(getButton(page, 'Export bookings as CSV'));

  expect(bytes.toString()).toContain('"Wei Zhang"');
});
