import { trackConnectivity } from '../../services/offline/connectivity';
import { UPLOAD_DELAY_MS } from '../../services/offline/recordSync';
import { FAULTS } from '../../test/api.fake';
import { settleRuntime, signInRuntime } from '../../test/launchRuntime';
import { getNotes, saveFavorites, saveNotes } from '../../test/syncedRecords';
import { createSyncScenario } from '../../test/syncScenario';

const TEN_MINUTES_MS = 600_000;

let api, student, note, favorite, runtime, stopSync;

beforeEach(async () => {
  ({ api, favorite, note, runtime, student } = await createSyncScenario());
  trackConnectivity(runtime);
  stopSync = runtime.recordSync.startAutomaticSync();
});

afterEach(() => stopSync());

it('downloads at sign-in', async () => {
  api.database.notes.push({ ...note, userId: student.id });

  await signInRuntime(runtime, api, student);

  expect(getNotes(runtime)).toHaveLength(1);
});

it('sends nothing for a guest', async () => {
  saveNotes(runtime, note);

  await jest.advanceTimersByTimeAsync(TEN_MINUTES_MS);

  expect(api.requests).toEqual([]);
});

it('sends nothing for staff', async () => {
  await signInRuntime(runtime, api, api.database.addCounselor());
  saveNotes(runtime, note);

  await jest.advanceTimersByTimeAsync(TEN_MINUTES_MS);

  expect(api.requests).toEqual([]);
});

describe('for a signed-in student', () => {
  beforeEach(async () => {
    await signInRuntime(runtime, api, student);
    api.requests.length = 0;
  });

  it('uploads a burst of changes in one request, and then sends nothing more', async () => {
    saveNotes(runtime, note);
    saveNotes(runtime, { id: note.id, followUpDone: true });

    await jest.advanceTimersByTimeAsync(TEN_MINUTES_MS);

    expect(api.getRequestPatterns()).toEqual(['PUT /notes']);
    expect(api.database.notes).toMatchObject([{ followUpDone: true }]);
  });

  it('downloads when the app returns to the foreground', async () => {
    runtime.appState.setValue(false);
    api.database.notes.push({ ...note, userId: student.id });

    runtime.appState.setValue(true);
    await settleRuntime();

    expect(getNotes(runtime)).toHaveLength(1);
  });

  it('uploads at once when the app enters the background', async () => {
    saveNotes(runtime, note);

    runtime.appState.setValue(false);
    await settleRuntime();

    expect(api.database.notes).toHaveLength(1);
  });

  it('waits while offline and uploads on reconnect', async () => {
    runtime.network.setValue(false);
    saveNotes(runtime, note);
    await jest.advanceTimersByTimeAsync(TEN_MINUTES_MS);
    expect(api.requests).toEqual([]);

    runtime.network.setValue(true);
    await settleRuntime();

    expect(api.database.notes).toHaveLength(1);
  });

  it('starts no second sync while one is in flight', async () => {
    api.intercept('PUT /notes', FAULTS.noAnswer);
    runtime.recordSync.syncNow();
    await settleRuntime();

    runtime.recordSync.syncNow();
    await settleRuntime();

    expect(api.getRequestPatterns()).toEqual(['PUT /favorites', 'PUT /notes']);
  });

  it('uploads an edit that was made while a slow sync was in flight', async () => {
    api.intercept('PUT /notes', (respond) => {
      const response = respond();
      return new Promise((resolve) => setTimeout(resolve, 10_000, response));
    });
    saveNotes(runtime, note);
    await jest.advanceTimersByTimeAsync(2 * UPLOAD_DELAY_MS);

    saveNotes(runtime, { id: note.id, text: 'Typed meanwhile' });
    await jest.advanceTimersByTimeAsync(TEN_MINUTES_MS);

    expect(api.database.notes).toMatchObject([{ text: 'Typed meanwhile' }]);
  });

  it('retries by itself until the server recovers', async () => {
    const restoreRoute = api.intercept('PUT /notes', FAULTS.serverError);
    saveNotes(runtime, note);
    await jest.advanceTimersByTimeAsync(TEN_MINUTES_MS);

    restoreRoute();
    await jest.advanceTimersByTimeAsync(TEN_MINUTES_MS);

    expect(api.database.notes).toHaveLength(1);
  });

  it('doubles the longest delay between retries up to two minutes', async () => {
    const attemptTimes = [];
    api.intercept('PUT /notes', () => {
      attemptTimes.push(Date.now());
      return FAULTS.serverError();
    });

    saveNotes(runtime, note);
    await jest.advanceTimersByTimeAsync(TEN_MINUTES_MS);

    [4, 8, 16, 32, 64, 120, 120].forEach((maxSeconds, index) => {
      const delaySeconds = (attemptTimes[index + 1] - attemptTimes[index]) / 1000;
      expect(delaySeconds).toBeGreaterThanOrEqual(maxSeconds / 2);
      expect(delaySeconds).toBeLessThanOrEqual(maxSeconds);
    });
  });

  describe('who stars an employer with an expired token', () => {
    beforeEach(async () => {
      api.database.expireTokens();
      saveFavorites(runtime, favorite);
      await jest.advanceTimersByTimeAsync(TEN_MINUTES_MS);
    });

    it('stops after the first refusal', () => {
      expect(api.getRequestPatterns()).toEqual(['PUT /favorites']);
    });

    it('uploads the star at the next sign-in', async () => {
      await signInRuntime(runtime, api, student);

      expect(api.database.favorites).toMatchObject([{ userId: student.id, deleted: false }]);
    });

    it('does not upload the star to another account', async () => {
      await signInRuntime(runtime, api, api.database.addStudent());

      expect(api.database.favorites).toEqual([]);
    });
  });
});
