import { createFakeApi } from './api.fake';
import { pressButton } from './interactions';
import { layOutPlan, PLAN_FIELDS } from './planInteractions';
import renderApp from './renderApp';

export const SAVE_BOOTHS_PATTERN = 'PUT /fairs/:fairId/booths';

/** Returns a fake API with one fair that has a plan and an employer for each of `employerFields`. */
export function createPlanScenario(employerFields, fairFields = PLAN_FIELDS) {
  const api = createFakeApi();
  const fair = api.database.addFair(fairFields);
  const employers = employerFields.map((fields) => api.database.addEmployer(fair, fields));
  return { api, fair, employers };
}

export async function openPlanSetup({ api, fair }) {
  const app = await renderApp({ api, user: api.database.addCounselor() });
  await pressButton(new RegExp(fair.name));
  await pressButton(/^Floor plan/);
  return app;
}

export async function openBoothEditor(scenario) {
  const app = await openPlanSetup(scenario);
  await pressButton('Place booths');
  await layOutPlan();
  return app;
}

/** Saves the editor's changes and returns the body of that request. */
export async function saveBooths({ api }) {
  await pressButton('Save floor plan');
  return api.getRequestBodies(SAVE_BOOTHS_PATTERN).at(-1);
}
