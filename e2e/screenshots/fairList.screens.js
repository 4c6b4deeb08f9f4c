import { expect, getButton, getVisibleText, matchApiPath, openApp, test } from '../support/app';
import { findFair, signInDemoAccount } from '../support/server';
import { captureLoadingAndError, captureOffline, captureScreen } from './capture';

test('fair list', async ({ page }) => {
  await openApp(page, '/', await signInDemoAccount('student'));
  await expect(getVisibleText(page, 'Spring Engineering Fair')).toBeVisible();
  await captureScreen(page, 'fair-list');
  await captureOffline(page, 'fair-list');

  await page.getByRole('searchbox').fill('veterinary');
  await expect(getVisibleText(page, 'No matches')).toBeVisible();
  await captureScreen(page, 'fair-list-no-match');
});

test('fair list with a cancelled fair', async ({ page }) => {
  const fair = await findFair('Spring Engineering Fair');
  await page.route(matchApiPath(/^\/fairs$/), (route) => route.fulfill({ json: [] }));
  await openApp(page, `/fairs/${fair.id}`);
  await page
    .getByLabel(/^Add .* to favorites$/)
    .first()
    .tap();
  await getButton(page, 'Back').tap();
  await expect(getVisibleText(page, 'Career fairs')).toBeVisible();

  await page.route(matchApiPath(/^\/fairs\/./), (route) => route.fulfill({ status: 404 }));
  await openApp(page);
  await expect(getVisibleText(page, 'Cancelled')).toBeVisible();
  await captureScreen(page, 'fair-list-cancelled');
});

test('fair list without fairs', async ({ page }) => {
  await page.route(matchApiPath(/^\/fairs$/), (route) => route.fulfill({ json: [] }));
  await openApp(page);
  await expect(getVisibleText(page, 'No fairs yet')).toBeVisible();
  await captureScreen(page, 'fair-list-empty');
});

test('fair list loading and error', async ({ page }) => {
  await captureLoadingAndError(page, {
    name: 'fair-list',
    pathPattern: /^\/fairs$/,
    openScreen: () => openApp(page),
  });
});
