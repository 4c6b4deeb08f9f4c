import { randomUUID } from 'node:crypto';
import { expect, getButton, getVisibleText, matchApiPath, openApp, test } from '../support/app';
import {
  createEmployer,
  createFair,
  createStudent,
  findFair,
  signInDemoAccount,
} from '../support/server';
import { captureOffline, captureScreen } from './capture';

const LONG_NAME =
  'The International Consolidated Precision Instruments and Measurement Corporation';
const FULL_TEXT = 'Talked about the summer rotation and the controls team. '
  .repeat(40)
  .slice(0, 2000);

async function openDemoNotes(page, account) {
  const fair = await findFair('Spring Engineering Fair');
  await openApp(page, `/fairs/${fair.id}/notes`, account);
}

test('notes', async ({ page }) => {
  await openDemoNotes(page, await signInDemoAccount('student'));
  await expect(getButton(page, 'Share notes')).toBeVisible();
  await captureScreen(page, 'notes');
  await captureOffline(page, 'notes');

  await getButton(page, /Follow-up done/)
    .first()
    .tap();
  await expect(getVisibleText(page, 'Edit note')).toBeVisible();
  await captureScreen(page, 'note-editor');

  await getButton(page, 'Delete note').tap();
  await captureScreen(page, 'note-editor-delete');
});

test('first note', async ({ page }) => {
  await openDemoNotes(page);
  await expect(getButton(page, 'New note')).toBeEnabled();
  await captureScreen(page, 'notes-empty');

  await getButton(page, 'New note').tap();
  await captureScreen(page, 'notes-employer-picker');

  await page.getByRole('radio').first().tap();
  await captureScreen(page, 'note-editor-new');

  await page.getByRole('textbox', { name: 'Note' }).fill('Send my portfolio tonight.');
  await getButton(page, 'Done').tap();
  await page.getByRole('radio', { name: 'Done 0' }).tap();
  await captureScreen(page, 'notes-no-match');
});

test('notes without a directory', async ({ page }) => {
  await page.route(matchApiPath(/\/employers$/), (route) => route.fulfill({ status: 503 }));
  await openDemoNotes(page);
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'notes-error');
});

test('full note about a withdrawn employer with a long name', async ({ page, counselor }) => {
  const fair = await createFair(counselor);
  const employer = await createEmployer(counselor, fair, { name: LONG_NAME });
  const student = await createStudent(counselor, { hasResume: false });
  const note = { id: randomUUID(), fairId: fair.id, employerId: employer.id, text: FULL_TEXT };
  await student.client.put('/notes', [{ ...note, updatedAt: new Date().toISOString() }]);
  await counselor.client.delete(`/fairs/${fair.id}/employers/${employer.id}`);

  await openApp(page, `/fairs/${fair.id}/notes`, student);
  await expect(getVisibleText(page, 'No longer attending')).toBeVisible();
  await captureScreen(page, 'notes-stress');

  await getButton(page, /^Talked about/).tap();
  await expect(getVisibleText(page, '2,000 of 2,000')).toBeVisible();
  await captureScreen(page, 'note-editor-stress');
});
