import { readFileSync } from 'node:fs';
import { signInThroughApp, signUpThroughApp, uploadResumeThroughApp } from './support/account';
import { expect, getButton, getRow, openApp, test } from './support/app';
import { createOffer } from './support/booking';
import { downloadFile } from './support/interactions';
import { createFair, RESUME_PATH } from './support/server';

const EMPLOYER_NAME = 'Tidewell Infrastructure';
const STUDENT_NAME = 'Theo Marsh';

test('a guest signs up and books, and the recruiter opens the same résumé', async ({
  page,
  browser,
  counselor,
}) => {
  const fair = await createFair(counselor);
  const { recruiter } = await createOffer(counselor, fair, { name: EMPLOYER_NAME });

  await test.step('the guest taps "Book a time"', async () => {
    await openApp(page);
    await getRow(page, fair.name).tap();
    await getRow(page, EMPLOYER_NAME).tap();
    await getButton(page, 'Book a time').tap();
  });

  await test.step('the guest signs up and uploads a résumé', async () => {
    const { schoolName } = counselor.user;
    await signUpThroughApp(page, { displayName: STUDENT_NAME, schoolName });
    await uploadResumeThroughApp(page, RESUME_PATH);
  });

  await test.step('the student lands on the slots, books and sees My day', async () => {
    await page.getByRole('radio', { name: '11:00 AM' }).tap();
    await getButton(page, 'Continue with 11:00 AM').tap();
    await getButton(page, 'Confirm booking').tap();

    await expect(page.getByRole('tab', { name: 'My day', selected: true })).toBeVisible();
    await expect(getRow(page, EMPLOYER_NAME)).toContainText('11:00');
  });

  await test.step('the recruiter signs in on another phone and opens the résumé', async () => {
    const recruiterPage = await browser.newPage();
    await openApp(recruiterPage);
    await getButton(recruiterPage, 'Profile').tap();
    await getButton(recruiterPage, 'Sign in').tap();
    await signInThroughApp(recruiterPage, recruiter.user);
    await getRow(recruiterPage, fair.name).tap();
    const { bytes } = await downloadFile(getButton(recruiterPage, `Open ${STUDENT_NAME}’s résumé`));
    await recruiterPage.close();

    expect(bytes).toEqual(readFileSync(RESUME_PATH));
  });
});
