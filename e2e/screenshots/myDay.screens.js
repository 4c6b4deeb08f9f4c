import { expect, getButton, getVisibleText, matchApiPath, openApp, test } from '../support/app';
import { bookSlot, createOffer, getMyDayPath, starEmployers } from '../support/booking';
import {
  createEmployer,
  createFair,
  createStudent,
  findFair,
  getFairInstant,
  signInDemoAccount,
} from '../support/server';
import { getSecondDayInstant, LONG_EMPLOYER_NAME } from './bookingSamples';
import { captureLoadingAndError, captureOffline, captureScreen } from './capture';

async function openDemoDay(page, account) {
  await openApp(page, getMyDayPath(await findFair('Spring Engineering Fair')), account);
}

test('my day', async ({ page }) => {
  await openDemoDay(page, await signInDemoAccount('student'));
  await expect(getVisibleText(page, 'Booths to visit')).toBeVisible();
  await captureScreen(page, 'my-day');
  await captureOffline(page, 'my-day');

  await getButton(page, /\d min · Booth/)
    .last()
    .tap();
  await captureScreen(page, 'my-day-booking');
  await getButton(page, 'Cancel booking').tap();
  await captureScreen(page, 'my-day-cancellation');
});

test('my day without plans', async ({ page }) => {
  await openDemoDay(page);
  await expect(getVisibleText(page, 'Your day is open')).toBeVisible();
  await captureScreen(page, 'my-day-empty');
});

test('my day with a withdrawn favorite', async ({ page, counselor }) => {
  const fair = await createFair(counselor);
  const student = await createStudent(counselor);
  const employers = await Promise.all(
    ['Tidewell Infrastructure', 'Corvane', LONG_EMPLOYER_NAME].map((name) =>
      createEmployer(counselor, fair, { name }),
    ),
  );
  await starEmployers(student, fair, employers);
  await counselor.client.delete(`/fairs/${fair.id}/employers/${employers[0].id}`);

  await openApp(page, getMyDayPath(fair), student);
  await expect(getVisibleText(page, 'No longer attending')).toBeVisible();
  await captureScreen(page, 'my-day-withdrawn');
});

test('my day loading and error', async ({ page }) => {
  await captureLoadingAndError(page, {
    name: 'my-day',
    pathPattern: /\/employers$/,
    openScreen: () => openDemoDay(page),
  });
});

test('my day with eight bookings and 60 favorites', async ({ page, counselor }) => {
  const fair = await createFair(counselor, { endsAt: getSecondDayInstant('16:00') });
  const student = await createStudent(counselor);
  const startTimes = [
    ...['10:00', '10:15'].map(getFairInstant),
    ...['10:00', '11:00', '12:00', '13:00', '14:00', '15:00'].map(getSecondDayInstant),
  ];
  for (const [index, startsAt] of startTimes.entries()) {
    const name = index === 0 ? LONG_EMPLOYER_NAME : `Halcyon Robotics ${index}`;
    const offer = await createOffer(
      counselor,
      fair,
      { name, boothCode: `A${index}` },
      { startsAt },
    );
    await bookSlot(student, offer.slots[0]);
  }
  const employers = [];
  for (let index = 0; index < 60; index += 1) {
    const fields = { name: `Northpeak Semiconductor ${index}`, boothCode: `D${index}` };
    employers.push(await createEmployer(counselor, fair, fields));
  }
  await starEmployers(student, fair, employers);
  // The server refuses overlapping bookings, so the conflict is made by lengthening one.
  const { data: bookingPage } = await student.client.get('/bookings');
  bookingPage.results[0].minutes = 30;
  await page.route(matchApiPath(/^\/bookings$/), (route) => route.fulfill({ json: bookingPage }));

  await openApp(page, getMyDayPath(fair), student);
  await expect(getButton(page, /^Stop 68/)).toBeVisible();
  await captureScreen(page, 'my-day-stress');
});
