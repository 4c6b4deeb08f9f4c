import { expect, getButton, getVisibleText, openApp, test } from '../support/app';
import { bookSlot, createOffer, getBookTimePath } from '../support/booking';
import {
  createFair,
  createRecruiter,
  createSlots,
  createStudent,
  getFairInstant,
} from '../support/server';
import { LONG_EMPLOYER_NAME, getSecondDayInstant } from './bookingSamples';
import { captureLoadingAndError, captureOffline, captureScreen } from './capture';

const EMPLOYER_FIELDS = { name: 'Brightwater Analytics', boothCode: 'C07' };

let fair;
let student;

test.beforeEach(async ({ counselor }) => {
  fair = await createFair(counselor);
  student = await createStudent(counselor);
});

function getSlot(page, time) {
  return page.getByRole('radio', { name: time }).first();
}

async function captureState(page, expectedText, name) {
  await expect(getVisibleText(page, expectedText)).toBeVisible();
  await captureScreen(page, name);
}

test('book a time', async ({ page, counselor }) => {
  const series = { minutes: 10, slotCount: 6 };
  const { employer, slots } = await createOffer(counselor, fair, EMPLOYER_FIELDS, series);
  const colleague = await createRecruiter(counselor, employer, 'Tomás Keller');
  await createSlots(colleague, fair, {
    startsAt: getFairInstant('13:30'),
    slotCount: 4,
    capacity: 3,
  });
  await bookSlot(student, (await createOffer(counselor, fair, { name: 'Corvane' })).slots[0]);
  await openApp(page, getBookTimePath(fair, employer), student);

  await getSlot(page, '11:40 AM').tap();
  await captureScreen(page, 'book-time');
  await getButton(page, 'Continue with 11:40 AM').tap();
  await captureState(page, 'Your résumé will be shared', 'book-time-summary');

  await bookSlot(await createStudent(counselor), slots[4]);
  await getButton(page, 'Confirm booking').tap();
  await captureState(page, 'That time was just taken', 'book-time-taken');
  await captureOffline(page, 'book-time');
});

test('book a time without an open slot', async ({ page, counselor }) => {
  const { employer, slots } = await createOffer(counselor, fair, EMPLOYER_FIELDS);
  await bookSlot(await createStudent(counselor), slots[0]);
  await openApp(page, getBookTimePath(fair, employer), student);
  await captureState(page, 'No open times right now', 'book-time-empty');

  await getButton(page, 'Tell me when a time opens').tap();
  await captureState(page, 'You’re on the waitlist', 'book-time-waitlisted');
});

test('book a time: rescheduling over two days, with long names', async ({ page, counselor }) => {
  await counselor.client.patch(`/fairs/${fair.id}`, { endsAt: getSecondDayInstant('16:00') });
  const employerFields = { name: LONG_EMPLOYER_NAME, boothCode: 'B13, B14' };
  const offer = await createOffer(counselor, fair, employerFields, { slotCount: 5 });
  const secondSeries = { startsAt: getSecondDayInstant('10:00'), minutes: 30, slotCount: 12 };
  await createSlots(offer.recruiter, fair, secondSeries);
  await bookSlot(student, offer.slots[0]);
  await openApp(page, getBookTimePath(fair, offer.employer), student);

  await getSlot(page, '11:15 AM').tap();
  await captureScreen(page, 'book-time-stress');
  await getButton(page, /^Continue with/).tap();
  await captureState(page, 'Your résumé will be shared', 'book-time-stress-summary');
});

test('book a time as a guest', async ({ page, counselor }) => {
  const { employer } = await createOffer(counselor, fair, EMPLOYER_FIELDS);
  await openApp(page, getBookTimePath(fair, employer));
  await captureState(page, 'Sign in to book', 'book-time-restricted');
});

test('book a time loading and error', async ({ page, counselor }) => {
  const { employer } = await createOffer(counselor, fair, EMPLOYER_FIELDS);
  await captureLoadingAndError(page, {
    name: 'book-time',
    pathPattern: /\/slots$/,
    openScreen: () => openApp(page, getBookTimePath(fair, employer), student),
  });
});
