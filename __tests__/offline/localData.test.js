import { adoptGuestData, clearOwnerData } from '../../redux/actions';
import { selectGuestDataCounts, selectUnsyncedCount } from '../../redux/localData';
import { endSession, GUEST_OWNER_ID } from '../../redux/slices/account';
import { selectPitch, setPitch } from '../../redux/slices/preferences';
import { launchRuntime, signInRuntime } from '../../test/launchRuntime';
import {
  buildFavorite,
  getFavorites,
  getNotes,
  saveFavorites,
  saveNotes,
} from '../../test/syncedRecords';
import { createSyncScenario } from '../../test/syncScenario';

let api, device, fair, runtime, student, guestFavorite, accountFavorite, note;

beforeEach(async () => {
  ({ api, device, fair, note, runtime, student } = await createSyncScenario());
  const { database } = api;
  guestFavorite = buildFavorite(fair, database.addEmployer(fair, { name: 'A' }));
  accountFavorite = buildFavorite(fair, database.addEmployer(fair, { name: 'B' }));
  database.favorites.push({ ...accountFavorite, userId: student.id });
});

const selectValue = (selector) => selector(runtime.store.getState());
const getNames = (records) => records.map(({ employerName }) => employerName).sort();

async function signInAndAdopt() {
  await signInRuntime(runtime, api, student);
  runtime.store.dispatch(adoptGuestData(student.id));
  await runtime.recordSync.syncNow();
}

describe('adding guest data to an account', () => {
  it('keeps the stars of the guest and of the account after a restart', async () => {
    saveFavorites(runtime, guestFavorite);

    await signInAndAdopt();

    expect(getNames(getFavorites(await launchRuntime(device)))).toEqual(['A', 'B']);
  });

  it('uploads the notes of the guest', async () => {
    saveNotes(runtime, note);

    await signInAndAdopt();

    expect(api.database.notes).toMatchObject([{ id: note.id, userId: student.id }]);
  });

  it('leaves nothing with the guest', async () => {
    saveFavorites(runtime, guestFavorite);
    saveNotes(runtime, note);

    await signInAndAdopt();

    expect(selectValue(selectGuestDataCounts)).toEqual({ favoriteCount: 0, noteCount: 0 });
  });

  it('keeps a star of the account that the guest had removed', async () => {
    saveFavorites(runtime, { ...accountFavorite, deleted: true });

    await signInAndAdopt();

    expect(getNames(getFavorites(runtime))).toEqual(['B']);
  });

  it('moves the pitch', async () => {
    runtime.store.dispatch(setPitch({ ownerId: GUEST_OWNER_ID, text: 'I build robots' }));

    await signInAndAdopt();

    expect(selectValue(selectPitch)).toBe('I build robots');
  });

  it('overwrites neither pitch when both have one', async () => {
    runtime.store.dispatch(setPitch({ ownerId: GUEST_OWNER_ID, text: 'Guest pitch' }));
    runtime.store.dispatch(setPitch({ ownerId: student.id, text: 'Account pitch' }));

    await signInAndAdopt();

    expect(selectValue(selectPitch)).toBe('Account pitch');
    runtime.store.dispatch(endSession());
    expect(selectValue(selectPitch)).toBe('Guest pitch');
  });
});

it('counts the live records of the guest while an account is signed in', async () => {
  saveFavorites(runtime, guestFavorite, { ...accountFavorite, deleted: true });
  saveNotes(runtime, note);

  await signInRuntime(runtime, api, student);

  expect(selectValue(selectGuestDataCounts)).toEqual({ favoriteCount: 1, noteCount: 1 });
});

it('keeps the notes of the guest when an account is cleared', () => {
  saveNotes(runtime, note);

  runtime.store.dispatch(clearOwnerData(student.id));

  expect(getNotes(runtime)).toHaveLength(1);
});

describe('the unsynced count', () => {
  beforeEach(signInAndAdopt);

  it('includes new records and deletions', () => {
    saveNotes(runtime, note);
    saveFavorites(runtime, { ...accountFavorite, deleted: true });

    expect(selectValue(selectUnsyncedCount)).toBe(2);
  });

  it('omits a record that was deleted before its first sync', () => {
    saveNotes(runtime, note, { id: note.id, deleted: true });

    expect(selectValue(selectUnsyncedCount)).toBe(0);
  });
});
