import {
  expect,
  getButton,
  getField,
  getVisibleText,
  openApp,
  test as appTest,
} from './support/app';
import { bookSlot, createOffer, getBookTimePath, getMyDayPath } from './support/booking';
import { confirmDialog } from './support/interactions';
import { createFair, createStudent, getFairInstant } from './support/server';

const test = appTest.extend({
  /** A second phone, with its own storage and socket. */
  async otherPage({ browser }, provide) {
    const context = await browser.newContext();
    await provide(await context.newPage());
    await context.close();
  },

  /** A fair whose one employer offers one slot, at 11:00. */
  async offer({ counselor }, provide) {
    const fair = await createFair(counselor);
    const employerFields = { name: `Halcyon ${fair.id.slice(0, 4)}`, boothCode: 'B12' };
    await provide({ fair, ...(await createOffer(counselor, fair, employerFields)) });
  },
});

const getSlot = (page) => page.getByRole('radio', { name: '11:00 AM' });
const getPendingReminders = (page) => page.evaluate(() => window.fakePush.getPendingReminders());

function waitForPushToken(page) {
  return page.waitForResponse(
    (response) => response.url().endsWith('/me/push-token') && response.status() === 204,
    { timeout: 0 },
  );
}

test('a slot vanishes when another student books it, and the waitlist is told when it is cancelled', async ({
  page,
  otherPage,
  counselor,
  offer: { fair, employer },
}) => {
  const waitingStudent = await createStudent(counselor);
  // Pushes start with a student's first booking.
  const laterSeries = { startsAt: getFairInstant('14:00') };
  const laterOffer = await createOffer(counselor, fair, { name: 'Tidewell' }, laterSeries);
  await bookSlot(waitingStudent, laterOffer.slots[0]);
  const bookTimePath = getBookTimePath(fair, employer);
  await Promise.all([waitForPushToken(page), openApp(page, bookTimePath, waitingStudent)]);
  await expect(getSlot(page)).toBeVisible();

  await openApp(otherPage, bookTimePath, await createStudent(counselor));
  await getSlot(otherPage).tap();
  await getButton(otherPage, 'Continue with 11:00 AM').tap();
  await getButton(otherPage, 'Confirm booking').tap();
  await expect(getSlot(page)).toBeHidden();

  await getButton(page, 'Tell me when a time opens').tap();
  await expect(getVisibleText(page, 'You’re on the waitlist')).toBeVisible();
  await getButton(otherPage, /15 min · Booth B12/).tap();
  await getButton(otherPage, 'Cancel booking').tap();
  await confirmDialog(otherPage, 'Cancel booking');

  await getButton(page, 'Open inbox').tap();
  await getButton(page, new RegExp(`A time opened with ${employer.name}`)).tap();
  await expect(getSlot(page)).toBeVisible();
});

test('a reminder follows a moved booth, and goes when the recruiter deletes the slot', async ({
  page,
  counselor,
  offer: { fair, employer, recruiter, slots },
}) => {
  const student = await createStudent(counselor);
  await bookSlot(student, slots[0]);
  await openApp(page, getMyDayPath(fair), student);
  const expectBooth = (boothCode) =>
    expect
      .poll(() => getPendingReminders(page))
      .toMatchObject([{ body: `${employer.name} at 11:00 AM, booth ${boothCode}.` }]);
  await expectBooth('B12');

  await counselor.client.patch(`/fairs/${fair.id}/employers/${employer.id}`, { boothCode: 'C07' });
  await expectBooth('C07');

  await recruiter.client.delete(`/slots/${slots[0].id}`);
  await expect.poll(() => getPendingReminders(page)).toEqual([]);
});

test('a booking appears in the list of the recruiter without a refresh', async ({
  page,
  counselor,
  offer: { fair, recruiter, slots },
}) => {
  await openApp(page, '/', recruiter);
  const bookingsResponse = page.waitForResponse(/\/bookings\?/);
  await getVisibleText(page, fair.name).tap();
  await bookingsResponse;

  await bookSlot(await createStudent(counselor, { displayName: 'Wei Zhang' }), slots[0]);

  await expect(getVisibleText(page, 'Wei Zhang')).toBeVisible();
});

test('an announcement reaches the bell of a guest without a refresh', async ({
  page,
  otherPage: counselorPage,
  counselor,
  offer: { fair, employer },
}) => {
  await openApp(page, `/fairs/${fair.id}`);
  await expect(getVisibleText(page, employer.name)).toBeVisible();

  await openApp(counselorPage, '/', counselor);
  await getVisibleText(counselorPage, fair.name).tap();
  await getButton(counselorPage, /Announcements/).tap();
  await getField(counselorPage, 'Title').fill('Doors open early');
  await getField(counselorPage, 'Message').fill('Use the north entrance.');
  await getButton(counselorPage, 'Send announcement').tap();
  await getButton(counselorPage, 'Send').tap();

  await getButton(page, 'Inbox, 1 unread').tap();
  await expect(getVisibleText(page, 'Use the north entrance.')).toBeVisible();
});

test('a recipient sees an announcement once, and the server records it as read', async ({
  page,
  counselor,
  offer: { fair, slots },
}) => {
  const student = await createStudent(counselor);
  await bookSlot(student, slots[0]);
  await counselor.client.post(`/fairs/${fair.id}/announcements`, { title: 'Hall B', body: 'Go.' });
  await openApp(page, `/fairs/${fair.id}`, student);

  await getButton(page, 'Inbox, 1 unread').tap();

  const fetchUnreadCount = async () =>
    (await student.client.get('/me/notifications')).data.unreadCount;
  await expect.poll(fetchUnreadCount).toBe(0);
  await expect(getButton(page, /Hall B/)).toHaveCount(1);
});

test('Sign in opens when the token ends on the server', async ({ page, counselor }) => {
  const student = await createStudent(counselor, { hasResume: false });
  await openApp(page, '/', student);
  await expect(getVisibleText(page, 'Career fairs')).toBeVisible();

  await student.client.post('/auth/signout');

  await expect(getField(page, 'Password')).toBeVisible();
});
