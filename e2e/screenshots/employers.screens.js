import { expect, getButton, getVisibleText, openApp, test } from '../support/app';
import {
  createApiClient,
  createEmployer,
  createFair,
  findFair,
  signInDemoAccount,
} from '../support/server';
import { captureLoadingAndError, captureOffline, captureScreen } from './capture';

const DEMO_FAIR_NAME = 'Spring Engineering Fair';
const DIRECTORY_PATH_PATTERN = /\/employers$/;
const STRESS_EMPLOYER = {
  name: 'The International Consortium of Photovoltaic and Geothermal Engineering Partners',
  industries: ['Renewable Energy Equipment Manufacturing and Environmental Services', 'Finance'],
  positionTypes: ['fulltime', 'internship', 'coop', 'parttime'],
  majors: Array.from({ length: 300 }, (_, index) => `Applied Science ${index + 1}`),
  boothCode: 'B13, B14, B15',
};

async function openDemoList(page, fairName, account) {
  const fair = await findFair(fairName);
  await openApp(page, `/fairs/${fair.id}`, account);
}

async function openDemoEmployer(page, account) {
  const fair = await findFair(DEMO_FAIR_NAME);
  const { data: directory } = await createApiClient().get(`/fairs/${fair.id}/employers`);
  const employer = directory.find(({ name }) => name === 'Halcyon Robotics');
  await openApp(page, `/fairs/${fair.id}/employers/${employer.id}`, account);
}

async function captureWithText(page, text, name) {
  await expect(getVisibleText(page, text)).toBeVisible();
  await captureScreen(page, name);
}

test('employer list', async ({ page }) => {
  await openDemoList(page, DEMO_FAIR_NAME, await signInDemoAccount('student'));
  await captureWithText(page, /^Updated/, 'employer-list');

  await page.getByRole('checkbox', { name: 'Favorites' }).tap();
  await captureOffline(page, 'employer-list');

  await page.getByRole('searchbox').fill('xylophone');
  await captureWithText(page, 'No matches', 'employer-list-no-match');
});

test('employer filters', async ({ page }) => {
  await openDemoList(page, DEMO_FAIR_NAME);
  await getButton(page, 'Filters').tap();
  await page.getByRole('checkbox', { name: 'Internship' }).tap();
  await page.getByRole('checkbox', { name: 'Sponsors visas' }).tap();
  await captureScreen(page, 'employer-filters');

  await getButton(page, /Majors sought/).tap();
  await page.getByRole('dialog').getByRole('checkbox').nth(1).tap();
  await captureScreen(page, 'employer-filters-majors');

  await getButton(page, 'Done').tap();
  await getButton(page, /^Show \d+ employer/).tap();
  await captureScreen(page, 'employer-list-filtered');
});

test('employers with booking off', async ({ page }) => {
  await openDemoList(page, 'Health Careers Day');
  await captureWithText(page, /^Updated/, 'employer-list-booking-off');

  await page.getByTestId('employer-row').first().tap();
  await captureWithText(page, 'About', 'employer-detail-booking-off');
});

test('employer list without employers', async ({ page, counselor }) => {
  await openApp(page, `/fairs/${(await createFair(counselor)).id}`);
  await captureWithText(page, 'No employers yet', 'employer-list-empty');
});

test('employer with long content, then withdrawn', async ({ page, counselor }) => {
  const fair = await createFair(counselor);
  const employer = await createEmployer(counselor, fair, STRESS_EMPLOYER);
  await createEmployer(counselor, fair, { name: 'Zed' });
  await openApp(page, `/fairs/${fair.id}`);
  await getButton(page, `Add ${employer.name} to favorites`).tap();
  await captureScreen(page, 'employer-list-stress');

  await getVisibleText(page, employer.name).tap();
  await captureWithText(page, 'About', 'employer-detail-stress');

  await counselor.client.delete(`/fairs/${fair.id}/employers/${employer.id}`);
  await page.context().setOffline(true);
  await page.context().setOffline(false);
  await captureWithText(page, 'No longer attending', 'employer-detail-withdrawn');
});

test('employer detail', async ({ page }) => {
  await openDemoEmployer(page);
  await captureWithText(page, 'About', 'employer-detail');
  await captureOffline(page, 'employer-detail');
});

test('employer detail with a booking', async ({ page }) => {
  await openDemoEmployer(page, await signInDemoAccount('student'));
  await getVisibleText(page, 'Dana Whitlock').scrollIntoViewIfNeeded();
  await captureWithText(page, /^Booked/, 'employer-detail-booked');
});

test('employer list loading and error', async ({ page }) => {
  await captureLoadingAndError(page, {
    name: 'employer-list',
    pathPattern: DIRECTORY_PATH_PATTERN,
    openScreen: () => openDemoList(page, DEMO_FAIR_NAME),
  });
});

test('employer detail loading and error', async ({ page }) => {
  await captureLoadingAndError(page, {
    name: 'employer-detail',
    pathPattern: DIRECTORY_PATH_PATTERN,
    openScreen: () => openDemoEmployer(page),
  });
});
