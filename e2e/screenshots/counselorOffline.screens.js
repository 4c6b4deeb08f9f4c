import { expect, getButton, getField, getRow, getVisibleText, test } from '../support/app';
import { buildCsvFile, openConsole } from '../support/counselor';
import { openPlanSetup } from '../support/floorPlan';
import { pickFile } from '../support/interactions';
import { createEmployer, createFair } from '../support/server';
import { captureOffline, captureScreen } from './capture';

let fair;

/** The forms stay editable offline, so their offline state is the result of `sendRequest`. */
async function captureOfflineRequest(page, name, sendRequest) {
  await page.context().setOffline(true);
  await sendRequest();
  await expect(getVisibleText(page, /couldn’t reach Fairday/)).toBeVisible();
  await captureScreen(page, `${name}-offline`);
}

test.beforeEach(async ({ counselor }) => {
  fair = await createFair(counselor);
  await createEmployer(counselor, fair, { name: 'Tidewater' });
});

test.afterEach(({ counselor }) => counselor.client.delete(`/fairs/${fair.id}`));

test('fair editor offline', async ({ page, counselor }) => {
  await openConsole(page, counselor, fair.name);
  await getRow(page, 'Details').tap();
  await getField(page, 'Venue').fill('Alder Field House');
  await captureOfflineRequest(page, 'fair-editor', () => getButton(page, 'Save changes').tap());
});

test('employer editor offline', async ({ page, counselor }) => {
  await openConsole(page, counselor, fair.name);
  await getRow(page, 'Employers').tap();
  await getRow(page, 'Tidewater').tap();
  await getField(page, /^Booth/).fill('B12');
  await captureOfflineRequest(page, 'employer-editor', () => getButton(page, 'Save changes').tap());
});

test('import offline', async ({ page, counselor }) => {
  await openConsole(page, counselor, fair.name);
  await getRow(page, 'Employers').tap();
  await getButton(page, 'Import').tap();
  await captureOfflineRequest(page, 'import', () =>
    pickFile(getRow(page, 'Choose a file'), buildCsvFile(['Name,Booth', 'Tidewater,B12'])),
  );
});

test('floor plan setup offline', async ({ page, counselor }) => {
  await openPlanSetup(page, counselor, fair);
  await captureOffline(page, 'floor-plan-setup');
});
