import { expect, getButton, getRow, getVisibleText, test } from '../support/app';
import { openConsole } from '../support/counselor';
import { rewriteResponse } from '../support/responses';
import { createFair, signInDemoAccount } from '../support/server';
import { captureLoadingAndError, captureOffline, captureScreen } from './capture';

const HOUR_MS = 3_600_000;
const REPORT_PATH = /\/report$/;
const STUDENTS_PATH = /^\/students$/;

async function openDemoScreen(page, rowTitle) {
  await openConsole(page, await signInDemoAccount('counselor'), 'Spring Engineering Fair');
  await getRow(page, rowTitle).tap();
}

const openStudents = (page) => openDemoScreen(page, 'Students and bookings');

test('report', async ({ page }) => {
  await openDemoScreen(page, 'Report');
  await expect(getVisibleText(page, 'Turnout')).toBeVisible();
  await captureScreen(page, 'report');
  await captureOffline(page, 'report');
});

test('report of a new fair', async ({ page, counselor }) => {
  await openConsole(page, counselor, (await createFair(counselor)).name);
  await getRow(page, 'Report').tap();
  await expect(getVisibleText(page, 'This fair has no employers yet.')).toBeVisible();
  await captureScreen(page, 'report-empty');
});

test('report of three long days', async ({ page, counselor }) => {
  const startTime = Date.parse(`${new Date().getFullYear() + 1}-03-01T08:00:00-07:00`);
  const getHourStart = (index) => new Date(startTime + index * HOUR_MS).toISOString();
  const fair = await createFair(counselor, { startsAt: getHourStart(0), endsAt: getHourStart(59) });
  await rewriteResponse(page, REPORT_PATH, (report) => ({
    ...report,
    employerCount: 420,
    bookingCount: 14_230,
    bookedCount: 14_230,
    slotCapacity: 16_000,
    bookingsByHour: Array.from({ length: 59 }, (_, index) => ({
      startsAt: getHourStart(index),
      bookingCount: index % 24 < 11 ? 200 + ((index * 137) % 500) : 0,
    })),
  }));
  await openConsole(page, counselor, fair.name);
  await getRow(page, 'Report').tap();
  await expect(getVisibleText(page, 'Turnout')).toBeVisible();
  await captureScreen(page, 'report-stress');
});

test('report loading and error', async ({ page }) => {
  const openScreen = () => openDemoScreen(page, 'Report');
  await captureLoadingAndError(page, { name: 'report', pathPattern: REPORT_PATH, openScreen });
});

test('students', async ({ page }) => {
  await openStudents(page);
  await expect(getButton(page, /^Open .* résumé$/).first()).toBeVisible();
  await captureScreen(page, 'students');
  await captureOffline(page, 'students');

  await page.getByRole('radio', { name: 'Bookings' }).tap();
  await expect(getVisibleText(page, /^(Booked|Attended)$/).first()).toBeVisible();
  await captureScreen(page, 'students-bookings');

  await page.getByRole('searchbox').fill('xylophone');
  await expect(getVisibleText(page, 'No matches')).toBeVisible();
  await captureScreen(page, 'students-no-match');
});

test('students without students', async ({ page }) => {
  await rewriteResponse(page, STUDENTS_PATH, () => ({ results: [], next: null }));
  await openStudents(page);
  await expect(getVisibleText(page, 'No linked students yet')).toBeVisible();
  await captureScreen(page, 'students-empty');
});

test('students loading and error', async ({ page }) => {
  const openScreen = () => openStudents(page);
  await captureLoadingAndError(page, { name: 'students', pathPattern: STUDENTS_PATH, openScreen });
});

async function openStudentDetail(page, displayName) {
  await openStudents(page);
  await page.getByRole('searchbox').fill(displayName);
  await getRow(page, displayName).first().tap();
}

test('student detail', async ({ page }) => {
  await openStudentDetail(page, 'Maya Okafor');
  await expect(getVisibleText(page, /^(Booked|Attended)$/).first()).toBeVisible();
  await captureScreen(page, 'student-detail');
  await captureOffline(page, 'student-detail');
});

test('student detail without a résumé or bookings', async ({ page }) => {
  await openStudentDetail(page, 'Theo Marsh');
  await expect(getVisibleText(page, 'No bookings yet')).toBeVisible();
  await captureScreen(page, 'student-detail-empty');
});

test('student detail loading and error', async ({ page }) => {
  const openScreen = () => openStudentDetail(page, 'Maya Okafor');
  await captureLoadingAndError(page, {
    name: 'student-detail',
    pathPattern: /^\/bookings$/,
    openScreen,
  });
});
