import {
  expect,
  getButton,
  getRow,
  getVisibleText,
  matchApiPath,
  openApp,
  test,
} from '../support/app';
import { openConsole } from '../support/counselor';
import { pickDateTime } from '../support/interactions';
import { createFair, signInDemoAccount } from '../support/server';
import { captureLoadingAndError, captureOffline, captureScreen } from './capture';

const DEMO_FAIR_NAME = 'Spring Engineering Fair';
const LONG_NAME =
  'The Annual Interdisciplinary Engineering, Science and Public Service Career Fair';

test('counselor fairs', async ({ page }) => {
  await openApp(page, '/', await signInDemoAccount('counselor'));
  await expect(getRow(page, DEMO_FAIR_NAME)).toBeVisible();
  await captureScreen(page, 'counselor-fairs');
  await captureOffline(page, 'counselor-fairs');

  await getButton(page, 'Invite a colleague').tap();
  await expect(getVisibleText(page, 'Unused codes')).toBeVisible();
  await captureScreen(page, 'invite-colleague');
});

test('counselor fairs loading and error', async ({ page }) => {
  await captureLoadingAndError(page, {
    name: 'counselor-fairs',
    pathPattern: /^\/fairs$/,
    openScreen: async () => openApp(page, '/', await signInDemoAccount('counselor')),
  });
});

test('first fair', async ({ page }) => {
  await page.route(matchApiPath(/^\/fairs$/), (route) => route.fulfill({ json: [] }));
  await openApp(page, '/', await signInDemoAccount('counselor'));
  await expect(getVisibleText(page, 'No fairs yet')).toBeVisible();
  await captureScreen(page, 'counselor-fairs-empty');

  await getButton(page, 'New fair').tap();
  await pickDateTime(page, 'End time', '09:00');
  await getButton(page, 'Create fair').tap();
  await expect(getVisibleText(page, 'Enter the fair’s name.')).toBeVisible();
  await captureScreen(page, 'fair-editor-invalid');

  await getButton(page, /^Time zone:/).tap();
  await page.getByRole('searchbox').fill('Eastern');
  await captureScreen(page, 'fair-editor-time-zone');
});

test('counselor console', async ({ page }) => {
  await openConsole(page, await signInDemoAccount('counselor'), DEMO_FAIR_NAME);
  await expect(getVisibleText(page, 'Slots filled')).toBeVisible();
  await captureScreen(page, 'counselor-console');
  await captureOffline(page, 'counselor-console');

  await getRow(page, 'Details').tap();
  await captureScreen(page, 'fair-editor');
  await getButton(page, 'Delete fair').tap();
  await captureScreen(page, 'fair-editor-delete');
});

test('counselor console of a new fair with a long name', async ({ page, counselor }) => {
  const fair = await createFair(counselor, { name: LONG_NAME, bookingEnabled: false });
  await openConsole(page, counselor, fair.name);
  await expect(getVisibleText(page, 'Slots filled')).toBeVisible();
  await captureScreen(page, 'counselor-console-empty');
  await counselor.client.delete(`/fairs/${fair.id}`);
});

test('counselor console loading and error', async ({ page }) => {
  await openApp(page, '/', await signInDemoAccount('counselor'));
  await captureLoadingAndError(page, {
    name: 'counselor-console',
    pathPattern: /\/employers$/,
    openScreen: () => getRow(page, DEMO_FAIR_NAME).tap(),
  });
});

test('invite codes loading and error', async ({ page }) => {
  await openApp(page, '/', await signInDemoAccount('counselor'));
  await captureLoadingAndError(page, {
    name: 'invite-codes',
    pathPattern: /^\/invite-codes$/,
    openScreen: () => getButton(page, 'Invite a colleague').tap(),
  });
});
