import { signInThroughApp } from '../support/account';
import { expect, getButton, getField, getVisibleText, openApp, test } from '../support/app';
import { createEmail, createStudent, findFair } from '../support/server';
import { captureOffline, captureScreen } from './capture';

async function openFromProfile(page, buttonName) {
  await openApp(page, '/profile');
  await getButton(page, buttonName).tap();
  await expect(getField(page, 'Email')).toBeVisible();
}

test('sign in', async ({ page }) => {
  await openFromProfile(page, 'Sign in');
  await captureScreen(page, 'sign-in');
  await captureOffline(page, 'sign-in');

  await getButton(page, 'Sign in').tap();
  await expect(getVisibleText(page, 'Enter your email.')).toBeVisible();
  await captureScreen(page, 'sign-in-invalid');

  await signInThroughApp(page, { email: createEmail() });
  await expect(getVisibleText(page, /isn’t right/)).toBeVisible();
  await captureScreen(page, 'sign-in-error');
});

test('sign up', async ({ page }) => {
  await openFromProfile(page, 'Create an account');
  await captureScreen(page, 'sign-up');

  await page.getByRole('radio', { name: 'Recruiter' }).tap();
  await getButton(page, 'Create account').tap();
  await expect(getVisibleText(page, 'Enter your invite code.')).toBeVisible();
  await captureScreen(page, 'sign-up-invalid');
});

test('password reset', async ({ page }) => {
  await openFromProfile(page, 'Sign in');
  await getButton(page, 'Forgot password?').tap();
  await captureScreen(page, 'password-reset');

  await getField(page, 'Email').fill(createEmail());
  await getButton(page, 'Send code').tap();
  await expect(getField(page, '8-digit code')).toBeVisible();
  await captureScreen(page, 'password-reset-code');
});

test('guest data question', async ({ page, counselor }) => {
  const { user } = await createStudent(counselor);
  const fair = await findFair('Spring Engineering Fair');
  await openApp(page, `/fairs/${fair.id}`);
  await page
    .getByLabel(/^Add .* to favorites$/)
    .first()
    .tap();
  await getButton(page, 'Back').tap();
  await getButton(page, 'Profile').tap();
  await getButton(page, 'Sign in').tap();
  await signInThroughApp(page, user);
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await captureScreen(page, 'sign-in-guest-data');

  await getButton(page, 'Don’t add').tap();
  await captureScreen(page, 'profile-guest-data');
});

test('expired session', async ({ page, counselor }) => {
  const student = await createStudent(counselor);
  await student.client.post('/auth/signout');
  await openApp(page, '/profile', student);
  await expect(getField(page, 'Email')).toBeVisible();
  await captureScreen(page, 'sign-in-expired');

  await getButton(page, 'Back').tap();
  await captureScreen(page, 'profile-expired');

  await openApp(page, `/fairs/${(await findFair('Spring Engineering Fair')).id}/notes`);
  await expect(getVisibleText(page, /^Saving for/)).toBeVisible();
  await captureScreen(page, 'notes-expired');
});
