import { randomUUID } from 'node:crypto';
import { signUpThroughApp, uploadResumeThroughApp } from './support/account';
import { expect, getButton, getField, getRow, getVisibleText, openApp, test } from './support/app';
import { buildCsvFile } from './support/counselor';
import { PLAN_PATH, tapPlan } from './support/floorPlan';
import {
  confirmDialog,
  downloadFile,
  pickDateTime,
  pickFile,
  pickOption,
} from './support/interactions';
import { createSchool, FAIR_DATE, runPython } from './support/server';

const EMPLOYER_NAME = 'Halcyon Robotics';
const STUDENT_NAME = 'Maya Okafor';
const SPREADSHEET = buildCsvFile([
  'Employer Name,Table #,Industry',
  'Lumière Capital,A01,Finance',
  `${EMPLOYER_NAME},A02,Robotics`,
  'Müller & Söhne,A03,Manufacturing',
]);
const INVITE_CODE_PATTERN = /\w{4}-\w{4}-\w{4}/;

// Booking closes 15 minutes before a slot and attendance opens at its start, which is too long a
// wait for a test.
function moveAppointmentsToPast(fairName) {
  const script = `
from datetime import timedelta
from django.utils import timezone
from fairday.models.bookings import Booking, Slot

starts_at = timezone.now() - timedelta(minutes=1)
fair_filter = {"fair_employer__fair__name": ${JSON.stringify(fairName)}}
Slot.objects.filter(**fair_filter).update(starts_at=starts_at)
ends_at = Slot.objects.get(**fair_filter).ends_at
Booking.objects.filter(**fair_filter).update(starts_at=starts_at, ends_at=ends_at)
`;
  runPython('manage.py', 'shell', '--command', script);
}

async function signUpWithInviteCode(page, account) {
  await openApp(page);
  await getButton(page, 'Profile').tap();
  await signUpThroughApp(page, account);
}

test('a new school runs its first fair, from sign-up to attendance', async ({ page, browser }) => {
  test.slow();
  const suffix = randomUUID().slice(0, 8);
  const schoolName = `Larkspur College ${suffix}`;
  const fairName = `First Fair ${suffix}`;
  const recruiterPage = await browser.newPage();
  const studentPage = await browser.newPage();

  const counselorCode = await test.step('create_school prints an invite code', () =>
    createSchool(schoolName));

  await test.step('the counselor signs up', async () => {
    const account = { role: 'counselor', displayName: 'Renée Castillo', inviteCode: counselorCode };
    await signUpWithInviteCode(page, account);

    await expect(getButton(page, 'Create your first fair')).toBeVisible();
  });

  await test.step('the counselor creates a fair', async () => {
    await getButton(page, 'Create your first fair').tap();
    await getField(page, 'Fair name').fill(fairName);
    await getField(page, 'Venue').fill('Field House');
    await pickOption(getButton(page, /^Time zone:/), 'New York', 'Eastern');
    await pickDateTime(page, 'Start date', FAIR_DATE);
    await pickDateTime(page, 'Start time', '11:00');
    await getButton(page, 'Create fair').tap();

    await expect(getVisibleText(page, 'Start with your employers')).toBeVisible();
  });

  await test.step('the counselor imports the employers', async () => {
    await getButton(page, 'Import a spreadsheet').tap();
    await pickFile(getButton(page, 'Choose a spreadsheet'), SPREADSHEET);
    await getButton(page, 'Import 3 employers').tap();

    await expect(getRow(page, EMPLOYER_NAME)).toContainText('Booth A02');
  });

  await test.step('the counselor uploads the floor plan', async () => {
    await getButton(page, 'Back').tap();
    await getButton(page, 'Add the floor plan').tap();
    await pickFile(getButton(page, 'Upload floor plan'), PLAN_PATH);
    await expect(getButton(page, 'Place booths')).toBeVisible();
    await getButton(page, 'Back').tap();

    await expect(getVisibleText(page, '3 booths aren’t on the floor plan')).toBeVisible();
  });

  await test.step('the counselor places the booths as a block', async () => {
    await getButton(page, 'Place booths').tap();
    await page.getByRole('radio', { name: 'Block of booths' }).tap();
    await getField(page, 'Rows').fill('1');
    await getField(page, 'Columns').fill('3');
    await tapPlan(page, 500, 500);
    await getButton(page, 'Place block').tap();
    await getButton(page, 'Save floor plan').tap();
    await expect(getVisibleText(page, 'Floor plan saved')).toBeVisible();
    await getButton(page, 'Back').tap();

    await expect(getRow(page, 'Floor plan')).toContainText('3 of 3 booths placed');
  });

  const recruiterCode = await test.step('the counselor shares a recruiter code', async () => {
    await getRow(page, 'Employers').tap();
    await getRow(page, EMPLOYER_NAME).tap();
    await getRow(page, 'Recruiters and invite codes').tap();
    await getButton(page, 'Create a code').tap();
    const { bytes } = await downloadFile(getButton(page, /^Share /));
    const message = bytes.toString();

    expect(message).toContain(`recruit for ${EMPLOYER_NAME}`);
    return INVITE_CODE_PATTERN.exec(message)[0];
  });

  await test.step('the recruiter signs up', async () => {
    const account = { role: 'recruiter', displayName: 'Dana Whitlock', inviteCode: recruiterCode };
    await signUpWithInviteCode(recruiterPage, account);

    await expect(getRow(recruiterPage, fairName)).toBeVisible();
  });

  await test.step('the recruiter publishes a slot', async () => {
    await getRow(recruiterPage, fairName).tap();
    await recruiterPage.getByRole('radio', { name: 'Slots' }).tap();
    await getButton(recruiterPage, 'Add slots').tap();
    await getField(recruiterPage, 'Number of slots').fill('1');
    await getButton(recruiterPage, 'Publish 1 slot').tap();

    await expect(getVisibleText(recruiterPage, '0 of 1 booked')).toBeVisible();
  });

  await test.step('a student signs up and books the slot', async () => {
    await openApp(studentPage);
    await getRow(studentPage, fairName).tap();
    await getRow(studentPage, EMPLOYER_NAME).tap();
    await getButton(studentPage, 'Book a time').tap();
    await signUpThroughApp(studentPage, { displayName: STUDENT_NAME, schoolName });
    await uploadResumeThroughApp(studentPage);
    await studentPage.getByRole('radio', { name: '11:00 AM' }).tap();
    await getButton(studentPage, 'Continue with 11:00 AM').tap();
    await getButton(studentPage, 'Confirm booking').tap();

    await expect(studentPage.getByRole('tab', { name: 'My day', selected: true })).toBeVisible();
    await expect(getRow(studentPage, EMPLOYER_NAME)).toContainText('11:00');
  });

  await test.step('the slot starts', () => moveAppointmentsToPast(fairName));

  await test.step('the recruiter marks the student as attended', async () => {
    await openApp(recruiterPage);
    await getRow(recruiterPage, fairName).tap();
    await getButton(recruiterPage, `Mark ${STUDENT_NAME} as attended`).tap();
    await confirmDialog(recruiterPage, 'Mark attended');

    await expect(recruiterPage.getByRole('group', { name: '1 Attended' })).toBeVisible();
  });

  await Promise.all([recruiterPage.close(), studentPage.close()]);
});
