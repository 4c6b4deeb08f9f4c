import { millisecondsInDay } from 'date-fns/constants';
import {
  expect,
  getButton,
  getVisibleText,
  matchApiPath,
  openApp,
  restartOffline,
  test,
} from './support/app';
import { createEmployer, createFair, createStudent } from './support/server';

const NOTE_TEXT = 'Email Dana my résumé';

async function openEmployerDetail(page, counselor, account) {
  const fair = await createFair(counselor);
  const employer = await createEmployer(counselor, fair, { name: 'Halcyon Robotics' });
  await openApp(page, `/fairs/${fair.id}/employers/${employer.id}`, account);
  await expect(getButton(page, 'Add note')).toBeVisible();
}

async function addFinishedNote(page) {
  await getButton(page, 'Add note').tap();
  await page.getByRole('textbox', { name: 'Note' }).pressSequentially(NOTE_TEXT);
  await page.getByRole('checkbox', { name: 'Follow-up done' }).tap();
  await getButton(page, 'Done').tap();
  await expect(page.getByRole('checkbox', { name: NOTE_TEXT })).toBeChecked();
}

async function fetchServerNotes(student) {
  const response = await student.client.put('/notes', []);
  return response.data.records;
}

test('acceptance check 4: a note and its checkbox persist after an offline restart', async ({
  page,
  counselor,
}) => {
  await openEmployerDetail(page, counselor);
  await addFinishedNote(page);

  await restartOffline(page);

  await expect(getVisibleText(page, /^Offline – showing data from/)).toBeVisible();
  await expect(getVisibleText(page, NOTE_TEXT)).toBeVisible();
  await expect(page.getByRole('checkbox', { name: NOTE_TEXT })).toBeChecked();
});

test('a note that is written offline reaches the server on reconnect', async ({
  page,
  counselor,
}) => {
  const student = await createStudent(counselor, { hasResume: false });
  await openEmployerDetail(page, counselor, student);
  await page.context().setOffline(true);
  await addFinishedNote(page);

  await page.context().setOffline(false);

  await expect
    .poll(() => fetchServerNotes(student))
    .toMatchObject([{ text: NOTE_TEXT, followUpDone: true }]);
});

test('a retry from a phone that is a day ahead does not replace a later edit', async ({
  page,
  counselor,
}) => {
  const student = await createStudent(counselor, { hasResume: false });
  await page.clock.setSystemTime(Date.now() + millisecondsInDay);
  await openEmployerDetail(page, counselor, student);
  await page.context().setOffline(true);
  await addFinishedNote(page);

  // The upload arrives, another device edits the note, and then the response is lost.
  await page.route(matchApiPath(/^\/notes$/), async (route) => {
    const [note] = route.request().postDataJSON();
    const wasUploaded = (await fetchServerNotes(student)).length > 0;
    if (!note || wasUploaded) return route.continue();
    await route.fetch();
    const updatedAt = new Date().toISOString();
    await student.client.put('/notes', [{ ...note, text: 'From the tablet', updatedAt }]);
    return route.abort();
  });
  await page.context().setOffline(false);

  await expect(getVisibleText(page, 'From the tablet')).toBeVisible();
});
