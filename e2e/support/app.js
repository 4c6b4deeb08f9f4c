import { test as baseTest } from '@playwright/test';
import { API_PORT } from './environment';
import { createCounselor } from './server';

export { expect } from '@playwright/test';

export const test = baseTest.extend({
  /** The counselor of a school that belongs to this worker alone. */
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  counselor: [async ({}, provide) => provide(await createCounselor()), { scope: 'worker' }],
});

/** Opens the app at `path`, signed in as `account` if given. */
export async function openApp(page, path = '/', account) {
  if (account) {
    await page.addInitScript(
      ({ token, user }) => {
        if (localStorage.getItem('persist:account')) return;
        localStorage.setItem('bearerToken', token);
        localStorage.setItem('persist:account', JSON.stringify({ user: JSON.stringify(user) }));
      },
      { token: account.token, user: account.user },
    );
  }
  await page.goto(path);
}

/** Returns a URL matcher for `page.route` that selects the API paths matching `pathPattern`. */
export function matchApiPath(pathPattern) {
  return (url) => url.port === String(API_PORT) && pathPattern.test(url.pathname);
}

/** Restarts the app without a network. Its own bundle still loads, as it would from the phone. */
export async function restartOffline(page) {
  await page.route(matchApiPath(/./), (route) => route.abort('internetdisconnected'));
  await page.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: false }));
  await page.reload();
}

export function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: typeof name === 'string' });
}

/** Screens under the current one stay in the document, so text queries must skip hidden nodes. */
export function getVisibleText(scope, text) {
  return scope.getByText(text, { exact: typeof text === 'string' }).filter({ visible: true });
}

export function getField(page, label) {
  return page.getByLabel(label, { exact: true }).filter({ visible: true });
}

/** Returns the pressable row or card that has the text `title`. */
export function getRow(page, title) {
  return page.getByRole('button').filter({ has: page.getByText(title, { exact: true }) });
}
