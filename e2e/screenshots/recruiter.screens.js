import { expect, getButton, getRow, getVisibleText, openApp, test } from '../support/app';
import { openRecruiterConsole } from '../support/recruiter';
import { rewriteResponse } from '../support/responses';
import { signInDemoAccount } from '../support/server';
import { captureLoadingAndError, captureOffline, captureScreen } from './capture';

const FAIR_NAME = 'Spring Engineering Fair';
const LONG_NAME = 'María de los Ángeles Wolfeschlegelsteinhausen-Featherstonehaugh Okonkwo-Álvarez';
const BOOKINGS_PATH = /^\/bookings$/;
const SLOTS_PATH = /\/slots$/;

const openHome = async (page) => openApp(page, '/', await signInDemoAccount('recruiter'));
const openConsole = async (page) =>
  openRecruiterConsole(page, await signInDemoAccount('recruiter'), FAIR_NAME);

/** Replaces the bookings with one for each `[minutes from now, fields]` of `rows`. */
function replaceBookings(page, rows) {
  return rewriteResponse(page, BOOKINGS_PATH, ({ results }) => ({
    next: null,
    results: rows.map(([offsetMinutes, fields], index) => ({
      ...results.filter(({ resumeId }) => resumeId)[index],
      startsAt: new Date(Date.now() + offsetMinutes * 60_000).toISOString(),
      minutes: 15,
      state: 'booked',
      evaluation: null,
      ...fields,
    })),
  }));
}

test('recruiter fairs', async ({ page }) => {
  await openHome(page);
  await expect(getVisibleText(page, /Stays on/).first()).toBeVisible();
  await captureScreen(page, 'recruiter-fairs');
  await captureOffline(page, 'recruiter-fairs');
});

test('recruiter fairs without fairs', async ({ page }) => {
  await rewriteResponse(page, /^\/fairs$/, () => []);
  await openHome(page);
  await expect(getVisibleText(page, 'No fairs yet')).toBeVisible();
  await captureScreen(page, 'recruiter-fairs-empty');
});

test('recruiter fairs loading and error', async ({ page }) => {
  const openScreen = () => openHome(page);
  await captureLoadingAndError(page, {
    name: 'recruiter-fairs',
    pathPattern: /^\/fairs$/,
    openScreen,
  });
});

test('recruiter console', async ({ page }) => {
  await openConsole(page);
  await expect(getVisibleText(page, 'Only mine')).toBeVisible();
  await captureScreen(page, 'recruiter-console');
  await captureOffline(page, 'recruiter-console');

  await page.getByRole('radio', { name: 'Slots' }).tap();
  await captureScreen(page, 'recruiter-slots');

  await getButton(page, /^Delete/)
    .first()
    .tap();
  await captureScreen(page, 'recruiter-slot-deletion');
  await getButton(page, 'Keep slot').tap();

  await getButton(page, 'Export').tap();
  await captureScreen(page, 'recruiter-export');
});

test('recruiter console with earlier bookings', async ({ page }) => {
  await replaceBookings(page, [
    [-20, {}],
    [-35, { state: 'attended', evaluation: { rating: 4, text: 'Strong project.' } }],
    [-50, { state: 'noShow' }],
    [-65, { state: 'attended', studentName: LONG_NAME }],
  ]);
  await openConsole(page);
  await expect(getVisibleText(page, 'Earlier')).toBeVisible();
  await captureScreen(page, 'recruiter-console-earlier');
});

test('recruiter console and candidate with long names', async ({ page }) => {
  const names = { studentName: LONG_NAME, recruiterName: LONG_NAME, recruiterId: null };
  await replaceBookings(page, [
    [-2, names],
    [20, names],
  ]);
  await openConsole(page);
  await expect(getVisibleText(page, 'Now')).toBeVisible();
  await captureScreen(page, 'recruiter-console-stress');

  await getRow(page, LONG_NAME).first().tap();
  await captureScreen(page, 'candidate-stress');
});

test('recruiter console without slots, and the slot editor', async ({ page }) => {
  await replaceBookings(page, []);
  await rewriteResponse(page, SLOTS_PATH, () => []);
  await openConsole(page);
  await expect(getVisibleText(page, 'No slots yet')).toBeVisible();
  await captureScreen(page, 'recruiter-console-empty');

  await getButton(page, 'Add slots').tap();
  await captureScreen(page, 'slot-editor');
  await captureOffline(page, 'slot-editor');

  await page.getByLabel('Number of slots').fill('40');
  await getButton(page, 'Publish 40 slots').tap();
  await expect(getVisibleText(page, /slots? fits?\./)).toBeVisible();
  await captureScreen(page, 'slot-editor-invalid');
});

test('recruiter console loading and error', async ({ page }) => {
  const openScreen = () => openConsole(page);
  await captureLoadingAndError(page, {
    name: 'recruiter-console',
    pathPattern: BOOKINGS_PATH,
    openScreen,
  });
});

test('slot editor loading and error', async ({ page }) => {
  async function openScreen() {
    await openConsole(page);
    await page.getByRole('radio', { name: 'Slots' }).tap();
    await getButton(page, 'Add slots').tap();
  }
  await captureLoadingAndError(page, { name: 'slot-editor', pathPattern: SLOTS_PATH, openScreen });
});

test('candidate', async ({ page }) => {
  await replaceBookings(page, [[30, { studentName: 'Wei Zhang' }]]);
  await openConsole(page);
  await getRow(page, 'Wei Zhang').tap();
  await page.getByRole('radio', { name: '4 stars' }).tap();
  await page.getByRole('textbox', { name: 'Note' }).fill('Built a gripper. Ask about the co-op.');
  await captureScreen(page, 'candidate');
  await captureOffline(page, 'candidate');

  await page.context().setOffline(true);
  await getButton(page, 'Back').tap();
  await page.getByText('Unsaved draft').scrollIntoViewIfNeeded();
  await captureScreen(page, 'recruiter-console-unsaved');
});
