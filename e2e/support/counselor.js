// Steps of the counselor's screens, as a user would take them.

import path from 'node:path';
import { expect, getButton, getVisibleText, openApp } from './app';

export const HANDSHAKE_EXPORT_PATH = path.join(
  __dirname,
  '../../server/tests/imports/fixtures/handshake.xlsx',
);

export function buildCsvFile(lines, name = 'registrations.csv') {
  return { name, mimeType: 'text/csv', buffer: Buffer.from(lines.join('\r\n')) };
}

/** Returns the pressable row or card that has the text `title`. */
export function getRow(page, title) {
  return page.getByRole('button').filter({ has: page.getByText(title, { exact: true }) });
}

/** Taps `control` and answers the file picker with a path or `{ name, mimeType, buffer }`. */
export async function pickFile(control, file) {
  const fileChooser = control.page().waitForEvent('filechooser');
  await control.tap();
  await (await fileChooser).setFiles(file);
}

/** Taps `control` and chooses an option in its sheet, after searching if `searchText` is given. */
export async function pickOption(control, optionLabel, searchText) {
  const sheet = control.page().getByRole('dialog');
  await control.tap();
  if (searchText) {
    await sheet.getByRole('searchbox').fill(searchText);
    await expect(sheet.getByRole('radio').first()).toContainText(searchText);
  }
  await sheet.getByRole('radio', { name: optionLabel }).tap();
  await expect(sheet).toBeHidden();
}

/** Sets the date or time field `label` to `value`, such as "2027-02-09" or "14:30". */
export async function pickDateTime(page, label, value) {
  await getButton(page, new RegExp(`^${label}:`)).tap();
  await page.getByLabel(/^Pick a/).fill(value);
  await getButton(page, 'Done').tap();
  await expect(page.getByRole('dialog')).toBeHidden();
}

export async function confirmDialog(page, buttonName) {
  await getButton(page.getByRole('alertdialog'), buttonName).tap();
}

export async function openConsole(page, counselor, fairName) {
  await openApp(page, '/', counselor);
  await getRow(page, fairName).tap();
  await expect(getVisibleText(page, 'Set up')).toBeVisible();
}
