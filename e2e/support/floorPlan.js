import path from 'node:path';
import { expect, getButton, openApp } from './app';
import { buildUpload, createEmployer, createFair } from './server';

export const PLAN_PATH = path.join(__dirname, '../fixtures/floor-plan.png');
const PLAN_SIDE = 1000;

/** Creates a fair with a square plan and an employer for each of `employerFields`. */
export async function createFairWithPlan(counselor, employerFields) {
  const fair = await createFair(counselor);
  await counselor.client.put(`/fairs/${fair.id}/floor-plan`, buildUpload(PLAN_PATH));
  for (const fields of employerFields) await createEmployer(counselor, fair, fields);
  return fair;
}

export function getPlan(page) {
  return page.getByRole('img', { name: /^Floor plan with/ });
}

export async function waitUntilPlanIsStable(page) {
  const plan = await getPlan(page).elementHandle();
  await plan.waitForElementState('stable');
}

/** Converts plan pixels of a `createFairWithPlan` fair to viewport coordinates. */
export async function getPlanPoint(page, x, y) {
  await waitUntilPlanIsStable(page);
  const box = await getPlan(page).boundingBox();
  return { x: box.x + (x * box.width) / PLAN_SIDE, y: box.y + (y * box.height) / PLAN_SIDE };
}

export async function tapPlan(page, x, y) {
  const point = await getPlanPoint(page, x, y);
  await page.touchscreen.tap(point.x, point.y);
}

export async function openPlanSetup(page, counselor, fair) {
  await openApp(page, '/', counselor);
  await getButton(page, new RegExp(fair.name)).tap();
  await getButton(page, /^Floor plan/).tap();
}

export async function openBoothEditor(page, counselor, fair) {
  await openPlanSetup(page, counselor, fair);
  await getButton(page, 'Place booths').tap();
  await expect(page.getByTestId('plan-viewport')).toBeVisible();
}
