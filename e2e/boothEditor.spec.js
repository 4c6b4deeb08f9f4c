import { expect, getButton, getVisibleText, test } from './support/app';
import {
  createFairWithPlan,
  getPlan,
  getPlanPoint,
  openBoothEditor,
  openPlanSetup,
  PLAN_PATH,
  tapPlan,
} from './support/floorPlan';
import { pickFile } from './support/interactions';
import { createFair } from './support/server';
import { dragTouch } from './support/touch';

// Touches land on whole points, and a point is about three plan pixels.
const TOLERANCE_PIXELS = 8;

async function saveAndFetchBooths(page, counselor, fair) {
  await getButton(page, 'Save floor plan').tap();
  await expect(getVisibleText(page, 'Floor plan saved')).toBeVisible();
  const { data: directory } = await counselor.client.get(`/fairs/${fair.id}/employers`);
  return Object.fromEntries(directory.map((employer) => [employer.boothCode, employer]));
}

function expectPosition(actual, expected) {
  const distance = Math.hypot(actual.x - expected.x, actual.y - expected.y);
  expect(distance, `distance of (${actual.x}, ${actual.y})`).toBeLessThan(TOLERANCE_PIXELS);
}

test('a counselor uploads a floor plan', async ({ page, counselor }) => {
  await openPlanSetup(page, counselor, await createFair(counselor));

  await pickFile(getButton(page, 'Upload floor plan'), PLAN_PATH);

  await expect(getPlan(page).locator('img')).toBeVisible();
});

test('a tap places a booth', async ({ page, counselor }) => {
  const fair = await createFairWithPlan(counselor, [{ name: 'Tapped Labs', boothCode: 'A1' }]);
  await openBoothEditor(page, counselor, fair);

  await tapPlan(page, 321, 621);

  expectPosition((await saveAndFetchBooths(page, counselor, fair)).A1, { x: 300, y: 600 });
});

test('a drag moves a booth and not the zoomed plan', async ({ page, counselor }) => {
  const booth = { name: 'Dragged Labs', boothCode: 'A1', x: 400, y: 400, w: 120, h: 100 };
  const fair = await createFairWithPlan(counselor, [booth]);
  await openBoothEditor(page, counselor, fair);
  await tapPlan(page, 460, 450);
  await expect(page.getByLabel('X position')).toHaveValue('400');
  await getButton(page, 'Zoom in').tap();
  await expect(getPlan(page).getByText(/^Dragged/)).toBeVisible();

  await dragTouch(page, await getPlanPoint(page, 460, 450), await getPlanPoint(page, 610, 550));

  expectPosition((await saveAndFetchBooths(page, counselor, fair)).A1, { x: 550, y: 500 });
});

test('a block is stretched by its corner and places booths by code', async ({
  page,
  counselor,
}) => {
  const employers = ['C01', 'C2, C3', 'C6'].map((boothCode) => ({
    name: `Block ${boothCode}`,
    boothCode,
  }));
  const fair = await createFairWithPlan(counselor, employers);
  await openBoothEditor(page, counselor, fair);
  await page.getByRole('radio', { name: 'Block of booths' }).tap();
  await page.getByLabel('Columns').fill('3');
  await tapPlan(page, 262, 242);
  await expect(getVisibleText(page, 'C01 to C06 · 3 employers')).toBeVisible();

  await dragTouch(page, await getPlanPoint(page, 325, 283), await getPlanPoint(page, 800, 600));
  await getButton(page, 'Place block').tap();

  const booths = await saveAndFetchBooths(page, counselor, fair);
  expectPosition(booths.C01, { x: 200, y: 200 });
  expectPosition(booths['C2, C3'], { x: 404, y: 200 });
  expectPosition(booths.C6, { x: 608, y: 406 });
});
