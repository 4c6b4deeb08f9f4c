// Fills the account forms as a user would. Each helper starts on the screen that it names.

import { expect, getButton, getField } from './app';
import { pickFile } from './interactions';
import { createEmail, PASSWORD, RESUME_PATH } from './server';

/** Submits Sign in. The guest data dialog, if it follows, is left to the caller. */
export async function signInThroughApp(page, { email, password = PASSWORD }) {
  await getField(page, 'Email').fill(email);
  await getField(page, 'Password').fill(password);
  await getButton(page, 'Sign in').tap();
}

async function chooseSchool(page, schoolName) {
  await getButton(page, 'School: Choose your school').tap();
  const sheet = page.getByRole('dialog');
  await expect(sheet.getByRole('radio').first()).toBeVisible();
  // Only a long list of schools has a search field.
  const searchField = sheet.getByRole('searchbox');
  if (await searchField.isVisible()) {
    await searchField.fill(schoolName);
    await expect(sheet.getByRole('radio').first()).toContainText(schoolName);
  }
  await sheet.getByRole('radio', { name: schoolName }).tap();
  await expect(sheet).toBeHidden();
}

/**
 * Creates an account from Sign up, Sign in or a guest's Profile, and returns its email.
 * A student needs `schoolName`; a recruiter or counselor needs `inviteCode`.
 */
export async function signUpThroughApp(
  page,
  { role = 'student', displayName, email = createEmail(), schoolName, inviteCode, title },
) {
  const entryButton = getButton(page, 'Create an account');
  const submitButton = getButton(page, 'Create account');
  await expect(entryButton.or(submitButton)).toBeVisible();
  if (await entryButton.isVisible()) await entryButton.tap();

  await page.getByRole('radio', { name: role }).tap();
  await getField(page, 'Full name').fill(displayName);
  await getField(page, 'Email').fill(email);
  await getField(page, 'Password').fill(PASSWORD);
  if (schoolName) await chooseSchool(page, schoolName);
  if (inviteCode) await getField(page, 'Invite code').fill(inviteCode);
  if (title) await getField(page, 'Job title (optional)').fill(title);
  await submitButton.tap();
  await expect(submitButton).toBeHidden();
  return email;
}

/** Uploads a first résumé from Profile. `file` is a path or `{ name, mimeType, buffer }`. */
export async function uploadResumeThroughApp(page, file = RESUME_PATH) {
  const uploadButton = getButton(page, 'Upload résumé');
  await pickFile(uploadButton, file);
  await expect(uploadButton.or(page.getByRole('progressbar', { name: 'Uploading' }))).toBeHidden();
}
