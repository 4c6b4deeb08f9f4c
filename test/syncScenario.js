import { createFakeApi } from './api.fake';
import { createFakeDevice } from './device.fake';
import { launchRuntime } from './launchRuntime';
import { buildFavorite, buildNote } from './syncedRecords';

/** Launches a guest's runtime. `note` and `favorite` are on neither the phone nor the server. */
export async function createSyncScenario() {
  const api = createFakeApi();
  const device = createFakeDevice(api);
  const fair = api.database.addFair();
  const employer = api.database.addEmployer(fair);

  return {
    api,
    device,
    fair,
    employer,
    student: api.database.addStudent(),
    note: buildNote(fair, employer),
    favorite: buildFavorite(fair, employer),
    runtime: await launchRuntime(device),
  };
}
