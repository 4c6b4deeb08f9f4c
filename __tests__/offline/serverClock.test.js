import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { FAULTS } from '../../test/api.fake';
import { launchRuntime, setPhoneClockError, signInRuntime } from '../../test/launchRuntime';
import { getNotes, saveNotes } from '../../test/syncedRecords';
import { createSyncScenario } from '../../test/syncScenario';

let api, device, runtime, serverNote;

beforeEach(async () => {
  const scenario = await createSyncScenario();
  const { note, student } = scenario;
  ({ api, device, runtime } = scenario);
  serverNote = { ...note, userId: student.id };
  api.database.notes.push(serverNote);
  await signInRuntime(runtime, api, student);
  await runtime.recordSync.syncNow();
});

function getClockError() {
  return Math.abs(runtime.serverClock.getTime() - api.database.getTime());
}

async function editOnPhone(text) {
  saveNotes(runtime, { id: serverNote.id, text });
  await jest.advanceTimersByTimeAsync(millisecondsInMinute);
}

async function editOnOtherDevice(text) {
  Object.assign(serverNote, { text, updatedAt: new Date(api.database.getTime()).toISOString() });
  await jest.advanceTimersByTimeAsync(millisecondsInMinute);
}

async function expectTextAfterSync(expectedText) {
  await runtime.recordSync.syncNow();
  expect([serverNote.text, getNotes(runtime)[0].text]).toEqual([expectedText, expectedText]);
}

describe.each([
  ['ahead', millisecondsInDay],
  ['behind', -millisecondsInDay],
])('a phone whose clock is a day %s', (direction, errorMs) => {
  beforeEach(async () => {
    setPhoneClockError(api, errorMs);
    await runtime.recordSync.syncNow();
  });

  it('knows the time of the server to a second', () => {
    expect(getClockError()).toBeLessThan(1000);
  });

  it('still knows it after a restart', async () => {
    runtime = await launchRuntime(device);

    expect(getClockError()).toBeLessThan(1000);
  });

  it('loses to a later edit', async () => {
    await editOnPhone('Earlier');
    await editOnOtherDevice('Later');

    await expectTextAfterSync('Later');
  });

  it('wins over an earlier edit', async () => {
    await editOnOtherDevice('Earlier');
    await editOnPhone('Later');

    await expectTextAfterSync('Later');
  });

  it('loses to an edit made between a lost response and the retry', async () => {
    const restoreRoute = api.intercept('PUT /notes', FAULTS.lostResponse);
    saveNotes(runtime, { id: serverNote.id, text: 'Earlier' });
    await runtime.recordSync.syncNow();
    await jest.advanceTimersByTimeAsync(millisecondsInMinute);
    await editOnOtherDevice('Later');
    restoreRoute();

    await expectTextAfterSync('Later');
  });
});

describe('a clock that changes while the phone is offline', () => {
  it('does not beat a later edit after jumping ahead', async () => {
    setPhoneClockError(api, millisecondsInDay);
    await editOnPhone('Earlier');
    await editOnOtherDevice('Later');

    await expectTextAfterSync('Later');
  });

  it('still beats an earlier edit after jumping ahead', async () => {
    setPhoneClockError(api, millisecondsInDay);
    await editOnOtherDevice('Earlier');
    await editOnPhone('Later');

    await expectTextAfterSync('Later');
  });

  it('loses no edit after jumping back', async () => {
    setPhoneClockError(api, -millisecondsInDay);
    await editOnPhone('Edited');

    await expectTextAfterSync('Edited');
  });

  it('loses no edit that was made between two jumps', async () => {
    setPhoneClockError(api, millisecondsInDay);
    await editOnPhone('Edited');
    setPhoneClockError(api, 3 * millisecondsInDay);

    await expectTextAfterSync('Edited');
  });
});

it('adopts the time to which the server clamped an edit', async () => {
  setPhoneClockError(api, 3000);
  saveNotes(runtime, { id: serverNote.id, text: 'Edited' });

  await runtime.recordSync.syncNow();

  const updatedAt = new Date(api.database.getTime()).toISOString();
  expect(getNotes(runtime)).toMatchObject([{ text: 'Edited', updatedAt, isSynced: true }]);
});

it('does not mistake a slow response for a wrong clock', async () => {
  const sentAt = Date.now();
  await jest.advanceTimersByTimeAsync(14_000);

  runtime.serverClock.recordDateHeader(new Date(sentAt).toUTCString(), sentAt);

  expect(getClockError()).toBe(0);
});

it('ignores a response without a Date header', () => {
  runtime.serverClock.recordDateHeader(undefined, Date.now());

  expect(getClockError()).toBe(0);
});
