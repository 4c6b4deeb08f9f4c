import { AxeBuilder } from '@axe-core/playwright';
import { expect, getButton, getVisibleText, matchApiPath } from '../support/app';

const OUTPUT_DIRECTORY = 'screenshots';
const VIEWPORTS = [
  { width: 320, height: 640 },
  { width: 390, height: 844 },
];
const TRANSITION_TIME_MS = 350;

async function saveScreenshot(page, fileName) {
  await page.waitForTimeout(TRANSITION_TIME_MS);
  await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${fileName}.png` });
}

async function expectNoSeriousViolation(page, name) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html} ${nodes[0].failureSummary}`);
  expect.soft(seriousViolations, `axe violations on ${name}`).toEqual([]);
}

/** Imitates the phone's text size setting, including the caps of headers, tabs and icons. */
function setFontScale(fontScale) {
  const elements = [...document.querySelectorAll('[dir="auto"], input, textarea')].filter(
    (element) => !element.closest('[aria-hidden="true"], [role="tablist"]'),
  );
  for (const element of elements) {
    const scale = element.closest('[role="banner"]') ? Math.min(fontScale, 1.3) : fontScale;
    element.style.zoom = scale;
  }
}

/** Saves the current screen in both themes at both widths and with 200% text, and audits it. */
export async function captureScreen(page, name) {
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    for (const viewport of VIEWPORTS) {
      await page.setViewportSize(viewport);
      await saveScreenshot(page, `${name}.${colorScheme}-${viewport.width}`);
    }
    await expectNoSeriousViolation(page, `${name} (${colorScheme})`);
  }
  await page.evaluate(setFontScale, 2);
  await saveScreenshot(page, `${name}.large-text`);
  await page.evaluate(setFontScale, 1);
}

/** Captures the loading and then the error state of the screen that requests `pathPattern`. */
export async function captureLoadingAndError(page, { name, pathPattern, openScreen }) {
  let releaseRequests;
  const release = new Promise((resolve) => {
    releaseRequests = resolve;
  });
  await page.route(matchApiPath(pathPattern), async (route) => {
    await release;
    await route.fulfill({
      status: 503,
      json: { code: 'service_unavailable', message: 'injected' },
    });
  });

  await openScreen();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScreen(page, `${name}-loading`);

  releaseRequests();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, `${name}-error`);
}

export async function captureOffline(page, name) {
  await page.context().setOffline(true);
  await expect(getVisibleText(page, /offline/i).first()).toBeVisible();
  await captureScreen(page, `${name}-offline`);
  await page.context().setOffline(false);
}
