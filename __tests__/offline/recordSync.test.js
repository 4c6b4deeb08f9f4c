import { selectUnsyncedCount } from '../../redux/localData';
import { closeSession } from '../../services/account/sessionLifecycle';
import { FAULTS } from '../../test/api.fake';
import { setFairTime } from '../../test/interactions';
import { settleRuntime, signInRuntime } from '../../test/launchRuntime';
import { buildEmployer, getFairInstant } from '../../test/records';
import {
  buildFavorite,
  buildNote,
  getFavorites,
  getNotes,
  saveFavorites,
  saveNotes,
} from '../../test/syncedRecords';
import { createSyncScenario } from '../../test/syncScenario';

let api, fair, employer, student, runtime, note;

beforeEach(async () => {
  ({ api, employer, fair, note, runtime, student } = await createSyncScenario());
  await signInRuntime(runtime, api, student);
});

async function syncRecords() {
  await settleRuntime();
  await runtime.recordSync.syncNow();
}

function getUploadSizes(pattern) {
  const sizes = api.getRequestBodies(pattern).map((records) => records.length);
  return sizes.filter((size) => size > 0);
}

/** Runs `action` after the server has stored the first upload, before its response arrives. */
function runDuringUpload(action) {
  const restoreRoute = api.intercept('PUT /notes', async (respond) => {
    const response = respond();
    if (api.database.notes.length > 0) {
      restoreRoute();
      await action();
    }
    return response;
  });
}

function saveManyNotes(noteCount) {
  saveNotes(runtime, ...Array.from({ length: noteCount }, () => buildNote(fair, employer)));
}

describe('merging', () => {
  it('uploads a note that was saved on the phone', async () => {
    saveNotes(runtime, note);

    await syncRecords();

    expect(api.database.notes).toMatchObject([{ id: note.id, text: note.text }]);
    expect(selectUnsyncedCount(runtime.store.getState())).toBe(0);
  });

  it('downloads a note from another device', async () => {
    api.database.notes.push({ ...note, userId: student.id });

    await syncRecords();

    expect(getNotes(runtime)).toMatchObject([note]);
  });

  it.each([
    ['10:30', 'From this phone'],
    ['10:40', 'From the tablet'],
  ])('resolves an edit at 10:35 against one at %s to "%s"', async (otherTime, expectedText) => {
    saveNotes(runtime, { ...note, text: 'From this phone' });
    const updatedAt = getFairInstant(otherTime);
    api.database.notes.push({ ...note, userId: student.id, text: 'From the tablet', updatedAt });
    setFairTime('11:00');

    await syncRecords();

    expect(getNotes(runtime)).toMatchObject([{ text: expectedText }]);
    expect(api.database.notes).toMatchObject([{ text: expectedText }]);
  });

  it('removes a note that another device deleted', async () => {
    api.database.notes.push({ ...note, userId: student.id });
    await syncRecords();
    Object.assign(api.database.notes[0], { deleted: true, updatedAt: getFairInstant('10:30') });

    await syncRecords();

    expect(getNotes(runtime)).toEqual([]);
  });

  it('adopts the new name of a renamed employer', async () => {
    saveNotes(runtime, note);
    await syncRecords();
    api.database.notes[0].employerName = 'Halcyon Labs';

    await syncRecords();

    expect(getNotes(runtime)).toMatchObject([{ employerName: 'Halcyon Labs' }]);
  });

  it('keeps the same state object after an unchanged response, so nothing re-renders', async () => {
    saveNotes(runtime, note);
    saveFavorites(runtime, buildFavorite(fair, employer));
    await syncRecords();
    const state = runtime.store.getState();

    await syncRecords();

    expect(runtime.store.getState()).toBe(state);
  });

  it('keeps an edit that is made while a sync is in flight', async () => {
    saveNotes(runtime, note);
    runDuringUpload(() => saveNotes(runtime, { id: note.id, text: 'Typed meanwhile' }));

    await syncRecords();

    expect(getNotes(runtime)).toMatchObject([{ text: 'Typed meanwhile', isSynced: false }]);
  });

  it('uploads in batches of 200', async () => {
    saveManyNotes(450);

    await syncRecords();

    expect(getUploadSizes('PUT /notes')).toEqual([200, 200, 50]);
  });
});

describe('records that the server lacks', () => {
  beforeEach(async () => {
    const employers = Array.from({ length: 5 }, () => api.database.addEmployer(fair));
    saveFavorites(runtime, ...employers.map((starred) => buildFavorite(fair, starred)));
    await syncRecords();
  });

  it('keeps five favorites and uploads them again when the server answers with none', async () => {
    api.database.favorites.length = 0;

    await syncRecords();

    expect(getFavorites(runtime)).toHaveLength(5);
    expect(api.database.favorites).toHaveLength(5);
  });

  it('uploads them only once per sync if the server keeps answering with none', async () => {
    api.requests.length = 0;
    api.intercept('PUT /favorites', () => [200, { records: [], rejectedRecords: [] }]);

    await syncRecords();

    expect(getUploadSizes('PUT /favorites')).toEqual([5]);
  });

  it('replaces an older version that the server restored from a backup', async () => {
    Object.assign(api.database.favorites[0], { deleted: true, updatedAt: getFairInstant('09:00') });

    await syncRecords();

    expect(api.database.favorites[0].deleted).toBe(false);
  });
});

describe('a rejected record', () => {
  let rejectedNote;

  beforeEach(async () => {
    rejectedNote = buildNote(fair, buildEmployer());
    saveNotes(runtime, rejectedNote, note);
    await syncRecords();
  });

  it('blocks no other record', () => {
    expect(api.database.notes).toMatchObject([{ id: note.id }]);
  });

  it('stays on the phone and counts as unsynced', () => {
    expect(getNotes(runtime)).toHaveLength(2);
    expect(selectUnsyncedCount(runtime.store.getState())).toBe(1);
  });

  it('is not sent again', async () => {
    await syncRecords();

    expect(getUploadSizes('PUT /notes')).toEqual([2]);
  });

  it('is sent again after an edit', async () => {
    saveNotes(runtime, { id: rejectedNote.id, text: 'Edited' });

    await syncRecords();

    expect(getUploadSizes('PUT /notes')).toEqual([2, 1]);
  });
});

describe('failures', () => {
  it.each([
    ['a server error', FAULTS.serverError],
    ['a lost response', FAULTS.lostResponse],
    ['the sign-in page of a Wi-Fi network', () => [200, '<html>Accept our terms</html>']],
  ])('keeps a note unsynced after %s', async (cause, fault) => {
    saveNotes(runtime, note);
    api.intercept('PUT /notes', fault);

    await syncRecords();

    expect(getNotes(runtime)).toMatchObject([{ text: note.text, isSynced: false }]);
  });

  it('uploads notes although the favorites fail', async () => {
    saveNotes(runtime, note);
    api.intercept('PUT /favorites', FAULTS.serverError);

    await syncRecords();

    expect(api.database.notes).toHaveLength(1);
  });
});

describe('a change of account during a sync', () => {
  it('restores nothing that sign-out has cleared', async () => {
    saveNotes(runtime, note);
    runDuringUpload(() => closeSession(runtime));

    await syncRecords();

    expect(runtime.store.getState().notes.byOwnerId).toEqual({});
  });

  it('sends no remaining batch to the next account', async () => {
    saveManyNotes(201);
    runDuringUpload(() => signInRuntime(runtime, api, api.database.addStudent()));

    await syncRecords();

    expect(getUploadSizes('PUT /notes')).toEqual([200]);
  });
});
