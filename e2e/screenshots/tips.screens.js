import { expect, getButton, getVisibleText, matchApiPath, openApp, test } from '../support/app';
import { findFair } from '../support/server';
import { captureLoadingAndError, captureOffline, captureScreen } from './capture';

const TIPS_PATH_PATTERN = /^\/tips$/;
const PITCH =
  'Hi, I’m Maya. I study mechanical engineering and graduate next May. Last term I built a ' +
  'gripper that sorts recycling. I’m looking for a summer internship in robotics.';

async function openTips(page) {
  const fair = await findFair('Spring Engineering Fair');
  await openApp(page, `/fairs/${fair.id}/tips`);
}

test('tips and an article', async ({ page }) => {
  await openTips(page);
  await page.getByRole('radio', { name: 'Elevator speech' }).tap();
  await captureScreen(page, 'tips');
  await captureOffline(page, 'tips');

  await getButton(page, /Lead with one project/).tap();
  await captureScreen(page, 'tip-article');
});

test('pitch practice', async ({ page }) => {
  await openTips(page);
  await getButton(page, /Practice your pitch/).tap();
  await captureScreen(page, 'pitch-practice-empty');

  await page.getByRole('textbox', { name: 'Your pitch' }).fill(PITCH);
  await getButton(page, 'Start timer').tap();
  await expect(page.getByRole('timer')).not.toHaveText('30');
  await getButton(page, 'I’m done').tap();
  await captureScreen(page, 'pitch-practice-stopped');

  await getButton(page, 'Go again').tap();
  await captureScreen(page, 'pitch-practice-running');
});

test('tips without articles', async ({ page }) => {
  await page.route(matchApiPath(TIPS_PATH_PATTERN), (route) => route.fulfill({ json: [] }));
  await openTips(page);
  await expect(getVisibleText(page, 'No tips here yet')).toBeVisible();
  await captureScreen(page, 'tips-empty');
});

test('tips loading and error', async ({ page }) => {
  await captureLoadingAndError(page, {
    name: 'tips',
    pathPattern: TIPS_PATH_PATTERN,
    openScreen: () => openTips(page),
  });
});
