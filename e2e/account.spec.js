import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { signInThroughApp, uploadResumeThroughApp } from './support/account';
import { expect, getButton, getField, getVisibleText, openApp, test } from './support/app';
import { MAIL_DIRECTORY } from './support/environment';
import { confirmDialog, downloadFile } from './support/interactions';
import { createApiClient, createStudent, RESUME_PATH } from './support/server';

const RESUME_BYTES = readFileSync(RESUME_PATH);
const UNAUTHORIZED = { response: { status: 401 } };

function findResetCode(email) {
  const mailText = readdirSync(MAIL_DIRECTORY)
    .map((fileName) => readFileSync(path.join(MAIL_DIRECTORY, fileName), 'utf8'))
    .join('');
  return mailText.split(email)[1]?.match(/Your code is (\d{8})/)?.[1];
}

test('a student resets the password with the mailed code', async ({ page, counselor }) => {
  const { user } = await createStudent(counselor);
  await openApp(page, '/profile');
  await getButton(page, 'Sign in').tap();
  await getButton(page, 'Forgot password?').tap();
  await getField(page, 'Email').fill(user.email);
  await getButton(page, 'Send code').tap();
  await expect.poll(() => findResetCode(user.email)).toBeDefined();

  await getField(page, '8-digit code').fill(findResetCode(user.email));
  await getField(page, 'New password').fill(`new-${user.id}`);
  await getButton(page, 'Save and sign in').tap();

  await expect(getVisibleText(page, user.displayName)).toBeVisible();
});

test('Résumé José.pdf comes back with the same name and bytes', async ({ page, counselor }) => {
  const name = 'Résumé José.pdf';
  await openApp(page, '/profile', await createStudent(counselor, { hasResume: false }));
  await uploadResumeThroughApp(page, { name, mimeType: 'application/pdf', buffer: RESUME_BYTES });

  const { bytes } = await downloadFile(getVisibleText(page, name));

  expect(bytes).toEqual(RESUME_BYTES);
});

test('uploading 4 MB with an expired token opens Sign in', async ({ page, counselor }) => {
  const student = await createStudent(counselor, { hasResume: false });
  await openApp(page, '/profile', student);
  await page.route('**/me/resume', async (route) => {
    await student.client.post('/auth/signout');
    await route.continue();
  });
  const buffer = Buffer.concat([RESUME_BYTES], 4 * 1024 * 1024);

  await uploadResumeThroughApp(page, { name: 'resume.pdf', mimeType: 'application/pdf', buffer });

  await expect(getField(page, 'Email')).toHaveValue(student.user.email);
  await expect(page.getByText(/couldn’t reach/)).toHaveCount(0);
});

test('signing out ends the token of this phone', async ({ page, counselor }) => {
  const { user } = await createStudent(counselor);
  await openApp(page, '/profile');
  await getButton(page, 'Sign in').tap();
  const [signInResponse] = await Promise.all([
    page.waitForResponse('**/auth/signin'),
    signInThroughApp(page, user),
  ]);
  const { token } = await signInResponse.json();

  await Promise.all([page.waitForResponse('**/auth/signout'), getButton(page, 'Sign out').tap()]);

  await expect(createApiClient(token).get('/me')).rejects.toMatchObject(UNAUTHORIZED);
});

test('a deleted account is gone from the server and the phone', async ({ page, counselor }) => {
  const student = await createStudent(counselor);
  await openApp(page, '/profile', student);

  await getButton(page, 'Delete account').tap();
  await confirmDialog(page, 'Delete');

  await expect(getVisibleText(page, 'Account deleted')).toBeVisible();
  await expect(getVisibleText(page, 'Career fairs')).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain(student.user.id);
  await expect(
    counselor.client.get(`/resumes/${student.user.resume.id}/file`),
  ).rejects.toMatchObject({ response: { status: 404 } });
});
