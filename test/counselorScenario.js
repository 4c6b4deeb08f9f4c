import { createFakeApi } from './api.fake';
import { pressButton } from './interactions';
import renderApp from './renderApp';

/** Returns a fake API that holds a counselor and one fair, with helpers that act as the counselor. */
export function createCounselorScenario(fairOverrides) {
  const api = createFakeApi();
  const { database } = api;
  const counselor = database.addCounselor();
  const fair = database.addFair(fairOverrides);

  /** Launches the app and presses the buttons `buttonNames` in turn. */
  async function openHome(...buttonNames) {
    const app = await renderApp({ api, user: counselor });
    for (const buttonName of buttonNames) await pressButton(buttonName);
    return app;
  }

  return {
    api,
    database,
    fair,
    openHome,
    openConsole: (...buttonNames) => openHome(fair.name, ...buttonNames),
  };
}

/** Presses the button `buttonName`, and answers the file picker that it opens. */
export async function pickFile(device, buttonName, { name, size = 2048 }) {
  device.files.pickFile.mockResolvedValueOnce({ name, size, formPart: name });
  await pressButton(buttonName);
}
