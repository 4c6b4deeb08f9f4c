// Steps of the recruiter's screens, as a user would take them.

import { getRow, openApp } from './app';

export async function openRecruiterConsole(page, recruiter, fairName) {
  await openApp(page, '/', recruiter);
  await getRow(page, fairName).tap();
}
