import { expect, getButton, getVisibleText, matchApiPath, openApp, test } from '../support/app';
import {
  createFairWithPlan,
  getPlan,
  openBoothEditor,
  openPlanSetup,
  tapPlan,
} from '../support/floorPlan';
import { createEmployer, createFair, findFair, signInDemoAccount } from '../support/server';
import { captureLoadingAndError, captureOffline, captureScreen } from './capture';

const DEMO_FAIR_NAME = 'Spring Engineering Fair';
const LONG_NAME =
  'The International Consortium for Sustainable Infrastructure and Water Management';

test('floor plan', async ({ page }) => {
  const fair = await findFair(DEMO_FAIR_NAME);
  await openApp(page, `/fairs/${fair.id}/floor-plan`, await signInDemoAccount('student'));
  await expect(page.getByTestId('booth-favorite').first()).toBeVisible();
  await captureScreen(page, 'floor-plan');

  await page.getByRole('checkbox', { name: 'Favorites only' }).tap();
  await getButton(page, 'Booth list').tap();
  await captureScreen(page, 'floor-plan-list');

  await getButton(page, /Booth A05/).tap();
  await expect(page.getByTestId('booth-selected')).toBeVisible();
  await expect(page.getByTestId('plan-viewport').getByText('F01')).not.toBeInViewport();
  await captureScreen(page, 'floor-plan-card');
  await captureOffline(page, 'floor-plan');
});

test('floor plan with a shared booth and no picture', async ({ page, counselor }) => {
  const booth = { boothCode: 'B13, B14', x: 300, y: 400, w: 300, h: 160 };
  const fair = await createFairWithPlan(counselor, [
    { name: LONG_NAME, ...booth },
    { name: 'Tidewell', ...booth },
  ]);
  await page.route(matchApiPath(/^\/images\//), (route) => route.abort());
  await openApp(page, `/fairs/${fair.id}/floor-plan`);
  await expect(getButton(page, 'Try again')).toBeVisible();
  await tapPlan(page, 450, 480);
  await expect(page.getByTestId('booth-card')).toBeVisible();
  await captureScreen(page, 'floor-plan-stress');
});

test('floor plan not published', async ({ page, counselor }) => {
  const fair = await createFair(counselor);
  await createEmployer(counselor, fair, { name: 'Corvane Aerospace', boothCode: 'D02' });
  await createEmployer(counselor, fair, { name: 'Lumière Capital' });
  await openApp(page, `/fairs/${fair.id}/floor-plan`, counselor);
  await expect(getVisibleText(page, 'Floor plan not published yet')).toBeVisible();
  await captureScreen(page, 'floor-plan-missing');

  await openPlanSetup(page, counselor, fair);
  await captureScreen(page, 'floor-plan-setup-empty');
});

test('floor plan loading and error', async ({ page }) => {
  const fair = await findFair(DEMO_FAIR_NAME);
  await captureLoadingAndError(page, {
    name: 'floor-plan',
    pathPattern: /\/employers$/,
    openScreen: () => openApp(page, `/fairs/${fair.id}/floor-plan`),
  });
});

test('booth editor with one booth', async ({ page }) => {
  await openPlanSetup(page, await signInDemoAccount('counselor'), await findFair(DEMO_FAIR_NAME));
  await expect(getPlan(page).locator('img')).toBeVisible();
  await captureScreen(page, 'floor-plan-setup');

  await getButton(page, 'Place booths').tap();
  await page.getByTestId('plan-viewport').getByTestId('booth-normal').nth(46).tap({ force: true });
  await expect(getButton(page, 'Remove from the plan')).toBeVisible();
  await captureScreen(page, 'booth-editor');

  await page.getByLabel('X position').fill('9000');
  await captureScreen(page, 'booth-editor-invalid');
  await captureOffline(page, 'booth-editor');
});

test('booth editor with a block', async ({ page, counselor }) => {
  const employers = [1, 2, 3, 5, 6, 8, 11, 12, 13, 17].map((number) => ({
    name: `Exhibitor ${number}`,
    boothCode: `A${number}`,
  }));
  await openBoothEditor(page, counselor, await createFairWithPlan(counselor, employers));
  await page.getByRole('radio', { name: 'Block of booths' }).tap();
  await tapPlan(page, 500, 500);
  await expect(getButton(page, 'Place block')).toBeEnabled();
  await getButton(page, 'Zoom in').tap();
  await expect(getPlan(page).getByText('A20')).toBeVisible();
  await captureScreen(page, 'booth-editor-block');

  await getButton(page, 'Numbering').tap();
  await captureScreen(page, 'booth-editor-numbering');
});
