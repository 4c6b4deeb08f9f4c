import { MAX_NOTE_LENGTH, MEBIBYTE } from '../../constants/limits';
import { queryKeys } from '../../services/api/queryKeys';
import { createFakeApi } from '../../test/api.fake';
import { createFakeDevice } from '../../test/device.fake';
import { launchRuntime, settleRuntime } from '../../test/launchRuntime';
import { buildEmployer, buildFair, buildSchool } from '../../test/records';
import { buildNote, getNotes, saveNotes } from '../../test/syncedRecords';

const FAIR = buildFair(buildSchool());
const EMPLOYER = buildEmployer({ description: 'x'.repeat(10_000) });
const NOTE = buildNote(FAIR, EMPLOYER);

let device, runtime;

beforeEach(async () => {
  device = createFakeDevice(createFakeApi());
  runtime = await launchRuntime(device);
  saveNotes(runtime, NOTE);
  await settleRuntime();
});

function fillStorage() {
  const { valuesByKey } = device.storage;
  const usedByteCount = Buffer.byteLength([...valuesByKey.values()].join(''));
  valuesByKey.set('filler', 'x'.repeat(6 * MEBIBYTE - usedByteCount));
}

it('evicts the least important query to save a note in full storage', async () => {
  runtime.queryClient.setQueryData(queryKeys.fairList(), [FAIR]);
  runtime.queryClient.setQueryData(queryKeys.directory(FAIR.id), [EMPLOYER]);
  await settleRuntime();
  fillStorage();

  saveNotes(runtime, buildNote(FAIR, EMPLOYER));

  const restartedRuntime = await launchRuntime(device);
  expect(getNotes(restartedRuntime)).toHaveLength(2);
  expect(restartedRuntime.queryClient.getQueryData(queryKeys.fairList())).toEqual([FAIR]);
});

it('reports a failed write when no query is left to evict', async () => {
  fillStorage();

  saveNotes(runtime, buildNote(FAIR, EMPLOYER));
  await settleRuntime();

  expect(runtime.stateStorage.hasWriteFailed()).toBe(true);
});

it('refuses to replace the stored notes with more than Android can read back', async () => {
  const text = '募'.repeat(MAX_NOTE_LENGTH);

  saveNotes(runtime, ...Array.from({ length: 400 }, () => buildNote(FAIR, EMPLOYER, { text })));

  expect(getNotes(await launchRuntime(device))).toMatchObject([{ id: NOTE.id }]);
  expect(runtime.stateStorage.hasWriteFailed()).toBe(true);
});

it('does not overwrite notes that one launch failed to read', async () => {
  const getItem = () => Promise.reject(new Error('database is locked'));

  await launchRuntime({ ...device, storage: { ...device.storage, getItem } });

  expect(getNotes(await launchRuntime(device))).toMatchObject([{ id: NOTE.id }]);
});
