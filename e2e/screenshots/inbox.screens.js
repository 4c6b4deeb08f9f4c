import {
  expect,
  getButton,
  getField,
  getVisibleText,
  matchApiPath,
  openApp,
  test,
} from '../support/app';
import { getMyDayPath } from '../support/booking';
import { findFair, signInDemoAccount } from '../support/server';
import { captureLoadingAndError, captureOffline, captureScreen } from './capture';

const FAIR_NAME = 'Spring Engineering Fair';
const NOTIFICATIONS_PATH = /^\/me\/notifications$/;
const ANNOUNCEMENTS_PATH = /\/announcements$/;
const HOUR_MS = 3_600_000;
const LONG_NAME =
  'Intercontinental Telecommunications and Aerospace Manufacturing Holdings of Ohio';
const TITLES_BY_KIND = {
  waitlist_opening: `A time opened with ${LONG_NAME}`,
  reminder: 'Your booking starts soon',
  booking_cancelled: 'Corvane Aerospace cancelled your booking',
  booth_moved: 'Halcyon Robotics has moved',
  employer_withdrawn: 'Lumière Capital is no longer attending',
  fair_cancelled: 'Startup Night is cancelled',
};

let fair;

test.beforeAll(async () => {
  fair = await findFair(FAIR_NAME);
});

async function openInbox(page, accountKey, path = '/') {
  // Leaves the demo account's entries unread.
  await page.route(matchApiPath(/\/read$/), (route) => route.fulfill({ status: 204 }));
  await openApp(page, path, accountKey && (await signInDemoAccount(accountKey)));
  await getButton(page, /^Inbox/).tap();
}

function replaceNotifications(page, results) {
  const json = { results, next: null, unreadCount: results.length };
  return page.route(matchApiPath(NOTIFICATIONS_PATH), (route) => route.fulfill({ json }));
}

async function openAnnouncements(page) {
  await openApp(page, '/', await signInDemoAccount('counselor'));
  await getVisibleText(page, FAIR_NAME).tap();
  await getButton(page, /Announcements/).tap();
}

test('inbox', async ({ page }) => {
  await openInbox(page, 'student');
  await expect(getVisibleText(page, new RegExp(`· ${FAIR_NAME}`)).first()).toBeVisible();
  await captureScreen(page, 'inbox');
  await captureOffline(page, 'inbox');
});

test('inbox with every kind and a long name', async ({ page }) => {
  const notifications = Object.entries(TITLES_BY_KIND).map(([kind, title], index) => ({
    id: kind,
    kind,
    title,
    body: 'Open the fair to see what changed.',
    fairId: fair.id,
    createdAt: new Date(Date.now() - index * 9 * HOUR_MS).toISOString(),
    readAt: index < 2 ? null : new Date().toISOString(),
  }));
  await replaceNotifications(page, notifications);
  await openInbox(page, 'student');
  await expect(getVisibleText(page, 'Today')).toBeVisible();
  await captureScreen(page, 'inbox-stress');
});

test('inbox without entries', async ({ page }) => {
  await replaceNotifications(page, []);
  await openInbox(page, 'student');
  await expect(getVisibleText(page, 'No messages yet')).toBeVisible();
  await captureScreen(page, 'inbox-empty');
});

test('inbox of a guest', async ({ page }) => {
  await openInbox(page, undefined, `/fairs/${fair.id}`);
  await expect(getButton(page, 'Sign in')).toBeVisible();
  await captureScreen(page, 'inbox-guest');
});

test('inbox loading and error', async ({ page }) => {
  await captureLoadingAndError(page, {
    name: 'inbox',
    pathPattern: NOTIFICATIONS_PATH,
    openScreen: () => openInbox(page, 'student'),
  });
});

test('bell and push toast', async ({ page }) => {
  await openApp(page, `/fairs/${fair.id}`, await signInDemoAccount('student'));
  await expect(getButton(page, /unread/)).toBeVisible();
  const message = { title: TITLES_BY_KIND.booth_moved, body: 'It is now at booth C07.' };
  // A toast hides before the capture ends, so it is repeated.
  await page.evaluate((push) => setInterval(window.fakePush.deliverMessage, 2000, push), message);
  await expect(getButton(page, 'Open inbox')).toBeVisible();
  await captureScreen(page, 'push-toast');
});

test('my day with reminders off', async ({ page }) => {
  await openApp(page, getMyDayPath(fair), await signInDemoAccount('student'));
  await expect(getVisibleText(page, 'Appointments')).toBeVisible();
  await page.evaluate(() => {
    window.fakePush.permission = 'denied';
    for (const value of ['hidden', 'visible']) {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }
  });
  await expect(getVisibleText(page, 'Reminders are off')).toBeVisible();
  await captureScreen(page, 'my-day-reminders-off');
});

test('announcements', async ({ page }) => {
  await openAnnouncements(page);
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeHidden();
  await captureScreen(page, 'announcements');
  await captureOffline(page, 'announcements');

  await getButton(page, 'Send announcement').tap();
  await expect(getVisibleText(page, 'Enter a title.')).toBeVisible();
  await captureScreen(page, 'announcements-invalid');

  await getField(page, 'Title').fill('The west hall closes at 3:30');
  await getField(page, 'Message').fill('Visit booths D01 to D14 first.');
  await getButton(page, 'Send announcement').tap();
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await captureScreen(page, 'announcements-confirm');
});

test('announcements before the first one', async ({ page }) => {
  await page.route(matchApiPath(ANNOUNCEMENTS_PATH), (route) => route.fulfill({ json: [] }));
  await openAnnouncements(page);
  await expect(getVisibleText(page, 'Nothing sent yet')).toBeVisible();
  await captureScreen(page, 'announcements-empty');
});

test('announcements loading and error', async ({ page }) => {
  await captureLoadingAndError(page, {
    name: 'announcements',
    pathPattern: ANNOUNCEMENTS_PATH,
    openScreen: () => openAnnouncements(page),
  });
});
