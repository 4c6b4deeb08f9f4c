// Steps on the common controls, as a user would take them.

import { readFile } from 'node:fs/promises';
import { expect, getButton } from './app';

/** Taps `control` and returns the `{ fileName, bytes }` that it downloads. */
export async function downloadFile(control) {
  const downloadEvent = control.page().waitForEvent('download');
  await control.tap();
  const download = await downloadEvent;
  return { fileName: download.suggestedFilename(), bytes: await readFile(await download.path()) };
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
