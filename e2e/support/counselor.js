// Steps of the counselor's screens, as a user would take them.

import path from 'node:path';
import { expect, getRow, getVisibleText, openApp } from './app';

export const HANDSHAKE_EXPORT_PATH = path.join(
  __dirname,
  '../../server/tests/imports/fixtures/handshake.xlsx',
);

export function buildCsvFile(lines, name = 'registrations.csv') {
  return { name, mimeType: 'text/csv', buffer: Buffer.from(lines.join('\r\n')) };
}

export async function openConsole(page, counselor, fairName) {
  await openApp(page, '/', counselor);
  await getRow(page, fairName).tap();
  await expect(getVisibleText(page, 'Set up')).toBeVisible();
}
