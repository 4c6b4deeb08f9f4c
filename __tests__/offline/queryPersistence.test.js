import { millisecondsInDay } from 'date-fns/constants';
import { MEBIBYTE } from '../../constants/limits';
import { queryKeys } from '../../services/api/queryKeys';
import { createFakeApi } from '../../test/api.fake';
import { createFakeDevice } from '../../test/device.fake';
import {
  launchRuntime,
  setPhoneClockError,
  settleRuntime,
  signInRuntime,
} from '../../test/launchRuntime';
import { buildEmployer, getFairInstant } from '../../test/records';
import { buildNote, saveNotes } from '../../test/syncedRecords';

const USER_ID = 'user-1';
// Two directories of this size fit on the phone, and three do not.
const LARGE_DIRECTORY_BYTES = 1.5 * MEBIBYTE;
const ENDED_YESTERDAY = { endsAt: getFairInstant('16:00', '2027-02-08') };

let api, device, runtime;

beforeEach(async () => {
  api = createFakeApi();
  device = createFakeDevice(api);
  runtime = await launchRuntime(device);
  await signInRuntime(runtime, api, api.database.addStudent({ id: USER_ID }));
});

async function cacheQuery(queryKey, data) {
  runtime.queryClient.setQueryData(queryKey, data);
  await settleRuntime();
}

async function cacheFair({ description = 'Grippers', ...overrides } = {}) {
  const fair = api.database.addFair(overrides);
  await cacheQuery(queryKeys.fairDetail(fair.id), fair);
  await cacheQuery(queryKeys.directory(fair.id), [buildEmployer({ description })]);
  return fair;
}

function cacheLargeFair(overrides) {
  return cacheFair({ description: 'x'.repeat(LARGE_DIRECTORY_BYTES), ...overrides });
}

async function survivesRestart(queryKey) {
  const { queryClient } = await launchRuntime(device);
  return queryClient.getQueryData(queryKey) !== undefined;
}

async function getStoredFairNames() {
  const { queryClient } = await launchRuntime(device);
  return api.database.fairs
    .filter((fair) => queryClient.getQueryData(queryKeys.directory(fair.id)))
    .map((fair) => fair.name);
}

async function loadTipsAfterDays(dayCount) {
  jest.setSystemTime(Date.now() + dayCount * millisecondsInDay);
  await cacheQuery(queryKeys.tips(), []);
}

describe('what is stored', () => {
  it.each([
    ['fair list', queryKeys.fairList()],
    ['tips', queryKeys.tips()],
    ['directory', queryKeys.directory('fair-1')],
    ['announcements', queryKeys.announcements('fair-1')],
    ['own bookings', queryKeys.studentBookings(USER_ID)],
    ['waitlist', queryKeys.waitlist(USER_ID, 'fair-1')],
    ['inbox', queryKeys.notifications(USER_ID)],
    ['own fairs', queryKeys.ownFairs(USER_ID)],
    ['bookings of a recruiter', queryKeys.employerBookings(USER_ID, 'fair-1')],
  ])('stores the %s', async (name, queryKey) => {
    await cacheQuery(queryKey, []);

    expect(await survivesRestart(queryKey)).toBe(true);
  });

  it.each([
    ['student list', queryKeys.students(USER_ID, '')],
    ['bookings of linked students', queryKeys.linkedBookings(USER_ID, {})],
    ['invite codes', queryKeys.inviteCodes(USER_ID, 'employer-1')],
    ['URI of a plan image', queryKeys.planImage('/plans/1.png')],
    ['bookings of a former account', queryKeys.studentBookings('user-2')],
  ])('does not store the %s', async (name, queryKey) => {
    await cacheQuery(queryKey, []);

    expect(await survivesRestart(queryKey)).toBe(false);
  });

  it('deletes a query that is removed from the cache', async () => {
    await cacheQuery(queryKeys.studentBookings(USER_ID), []);
    runtime = await launchRuntime(device);

    runtime.queryClient.removeQueries({ queryKey: queryKeys.account(USER_ID) });

    expect(await survivesRestart(queryKeys.studentBookings(USER_ID))).toBe(false);
  });

  it('restores a query as stale, with the time of its response', async () => {
    await cacheQuery(queryKeys.tips(), []);
    const { dataUpdatedAt } = runtime.queryClient.getQueryState(queryKeys.tips());

    const { queryClient } = await launchRuntime(device);

    const restoredState = queryClient.getQueryState(queryKeys.tips());
    expect(restoredState).toMatchObject({ dataUpdatedAt, isInvalidated: true });
  });

  it.each([
    ['is truncated', (value) => value.slice(0, 20)],
    ['has another version', (value) => value.replace('"buster":"1"', '"buster":"0"')],
    ['is too large to read', () => 'x'.repeat(3 * MEBIBYTE)],
  ])('drops only the stored query that %s', async (fault, changeValue) => {
    await cacheQuery(queryKeys.tips(), []);
    await cacheQuery(queryKeys.fairList(), []);
    const { valuesByKey } = device.storage;

    valuesByKey.set('query-["tips"]', changeValue(valuesByKey.get('query-["tips"]')));

    expect(await survivesRestart(queryKeys.tips())).toBe(false);
    expect(await survivesRestart(queryKeys.fairList())).toBe(true);
  });
});

describe('eviction', () => {
  it('evicts a past fair first', async () => {
    await cacheLargeFair({ name: 'First' });
    await cacheLargeFair({ name: 'Past', ...ENDED_YESTERDAY });
    await cacheLargeFair({ name: 'Third' });

    expect(await getStoredFairNames()).toEqual(['First', 'Third']);
  });

  it('evicts a fair that was only browsed before one with a note', async () => {
    saveNotes(runtime, buildNote(await cacheLargeFair({ name: 'Noted' }), buildEmployer()));
    await cacheLargeFair({ name: 'Browsed' });
    await cacheLargeFair({ name: 'Third' });

    expect(await getStoredFairNames()).toEqual(['Noted', 'Third']);
  });

  it('otherwise evicts the fair that was loaded longest ago', async () => {
    for (const name of ['First', 'Second', 'Third']) await cacheLargeFair({ name });

    expect(await getStoredFairNames()).toEqual(['Second', 'Third']);
  });

  it('writes no value whose bytes exceed what Android can read back', async () => {
    await cacheFair({ description: '募'.repeat(700_000) });

    const byteCounts = [...device.storage.valuesByKey.values()].map((value) =>
      Buffer.byteLength(value),
    );
    expect(Math.max(...byteCounts)).toBeLessThan(2 * MEBIBYTE);
  });
});

describe('expiry', () => {
  it('keeps a fair that was loaded months before it starts', async () => {
    await cacheFair({ name: 'Autumn', endsAt: getFairInstant('16:00', '2027-10-01') });

    await loadTipsAfterDays(200);

    expect(await getStoredFairNames()).toEqual(['Autumn']);
  });

  it.each([
    [29, true],
    [31, false],
  ])('%i days after a fair, its record is stored: %s', async (dayCount, isStored) => {
    const fair = await cacheFair();

    await loadTipsAfterDays(dayCount);

    expect(await survivesRestart(queryKeys.fairDetail(fair.id))).toBe(isStored);
  });

  it('keeps the record, but not the directory, of an old fair with a note', async () => {
    const fair = await cacheFair();
    saveNotes(runtime, buildNote(fair, buildEmployer()));

    await loadTipsAfterDays(400);

    expect(await survivesRestart(queryKeys.fairDetail(fair.id))).toBe(true);
    expect(await survivesRestart(queryKeys.directory(fair.id))).toBe(false);
  });

  it('expires nothing when the clock jumps a year while offline', async () => {
    await cacheFair({ name: 'Today' });
    setPhoneClockError(api, 365 * millisecondsInDay);

    await runtime.queryClient.invalidateQueries();

    expect(await getStoredFairNames()).toEqual(['Today']);
  });
});

describe('plan images', () => {
  beforeEach(async () => {
    await device.planImages.storeImage(`${device.apiUrl}/plans/replaced.png`);
    await device.planImages.storeImage(`${device.apiUrl}/plans/current.png`);
    await cacheFair({ floorPlanUrl: '/plans/current.png' });
  });

  it('keeps only the image that a stored fair uses', async () => {
    await launchRuntime(device);

    expect([...device.planImages.storedUrls]).toEqual([`${device.apiUrl}/plans/current.png`]);
  });

  it('deletes the image of an expired fair', async () => {
    await loadTipsAfterDays(31);

    await launchRuntime(device);

    expect(device.planImages.storedUrls.size).toBe(0);
  });
});
