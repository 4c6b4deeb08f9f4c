// Steps of the recruiter's screens, as a user would take them.

import { readFile } from 'node:fs/promises';
import { openApp } from './app';
import { getRow } from './counselor';

export async function openRecruiterConsole(page, recruiter, fairName) {
  await openApp(page, '/', recruiter);
  await getRow(page, fairName).tap();
}

/** Taps `control` and returns the `{ fileName, bytes }` that it downloads. */
export async function downloadFile(control) {
  const downloadEvent = control.page().waitForEvent('download');
  await control.tap();
  const download = await downloadEvent;
  return { fileName: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}
