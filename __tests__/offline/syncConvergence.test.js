import { millisecondsInDay } from 'date-fns/constants';
import * as fc from 'fast-check';
import { selectUnsyncedCount } from '../../redux/localData';
import { createFakeApi, FAULTS } from '../../test/api.fake';
import { createFakeDevice } from '../../test/device.fake';
import { launchRuntime, setPhoneClockError, signInRuntime } from '../../test/launchRuntime';
import {
  buildFavorite,
  buildNote,
  getFavorites,
  getNotes,
  saveFavorites,
  saveNotes,
} from '../../test/syncedRecords';

const SEED = 20270209;
const RUN_COUNT = 100;
const RECORD_COUNT = 3;
// Two corrected clocks can still differ by twice the tolerance of serverClock.js.
const STEP_INTERVAL_MS = 15_000;

const DELIVERIES = {
  delivered: (respond) => respond(),
  lostRequest: FAULTS.lostRequest,
  lostResponse: FAULTS.lostResponse,
};

const writeArbitrary = fc.record({
  recordType: fc.constantFrom('note', 'favorite'),
  recordIndex: fc.nat(RECORD_COUNT - 1),
  value: fc.nat(),
  deleted: fc.boolean(),
});
const stepArbitrary = fc.record({
  phoneIndex: fc.nat(1),
  action: fc.constantFrom('write', 'sync', 'writeDuringSync', 'restart'),
  write: writeArbitrary,
  // A sync makes at most a download and an upload for each of the two record types.
  deliveries: fc.array(fc.constantFrom('delivered', ...Object.keys(DELIVERIES)), {
    minLength: 4,
    maxLength: 4,
  }),
});
const clockErrorArbitrary = fc.oneof(
  fc.integer({ min: -10_000, max: 10_000 }),
  fc.integer({ min: -millisecondsInDay, max: millisecondsInDay }),
);

/** One student's two phones, and the latest write to each record as the expected result. */
class Simulation {
  api = createFakeApi();
  student = this.api.database.addStudent();
  fair = this.api.database.addFair();
  employers = Array.from({ length: RECORD_COUNT }, () => this.api.database.addEmployer(this.fair));
  phones = [];
  latestWritesByKey = new Map();

  async addPhone(clockErrorMs) {
    const device = createFakeDevice(this.api);
    const phone = { device, clockErrorMs, runtime: await launchRuntime(device) };
    this.phones.push(phone);
    await signInRuntime(phone.runtime, this.api, this.student);
    await this.runStep({ phoneIndex: this.phones.length - 1, action: 'sync' });
  }

  async runStep({ phoneIndex, action, write, deliveries = [] }) {
    await jest.advanceTimersByTimeAsync(STEP_INTERVAL_MS);
    const phone = this.phones[phoneIndex];
    setPhoneClockError(this.api, phone.clockErrorMs);

    if (action === 'write') this.writeRecord(phone, write);
    if (action === 'sync') await this.syncPhone(phone, [...deliveries], []);
    if (action === 'writeDuringSync') {
      const writes = [write, { ...write, value: write.value + 1 }];
      await this.syncPhone(phone, [...deliveries], writes);
    }
    if (action === 'restart') phone.runtime = await launchRuntime(phone.device);
  }

  writeRecord({ runtime }, { recordType, recordIndex, value, deleted }) {
    const key = `${recordType}-${recordIndex}`;
    const employer = this.employers[recordIndex];
    const isNote = recordType === 'note';
    const record = isNote
      ? buildNote(this.fair, employer, { id: key, text: `Text ${value}`, deleted })
      : buildFavorite(this.fair, employer, { visitOrder: value, deleted });
    const saveRecords = isNote ? saveNotes : saveFavorites;
    saveRecords(runtime, record);
    this.latestWritesByKey.set(key, record);
  }

  /** Each request consumes one of `deliveries`, and one of `writes` happens while it travels. */
  async syncPhone(phone, deliveries, writes) {
    for (const recordType of ['note', 'favorite']) {
      this.api.intercept(`PUT /${recordType}s`, (respond) => {
        if (writes[0]?.recordType === recordType) this.writeRecord(phone, writes.shift());
        return DELIVERIES[deliveries.shift() ?? 'delivered'](respond);
      });
    }
    await phone.runtime.recordSync.syncNow();
  }
}

function describeRecords(records) {
  return records
    .filter((record) => !record.deleted)
    .map(({ employerId, text, visitOrder }) => `${employerId}: ${text ?? visitOrder}`)
    .sort();
}

async function expectConvergence(clockErrors, steps) {
  const simulation = new Simulation();
  for (const clockErrorMs of clockErrors) await simulation.addPhone(clockErrorMs);

  for (const step of steps) await simulation.runStep(step);
  for (const phoneIndex of [0, 1, 0]) await simulation.runStep({ phoneIndex, action: 'sync' });

  const expectedRecords = describeRecords([...simulation.latestWritesByKey.values()]);
  const { favorites, notes } = simulation.api.database;
  expect(describeRecords([...favorites, ...notes])).toEqual(expectedRecords);
  for (const { runtime } of simulation.phones) {
    const records = [...getFavorites(runtime), ...getNotes(runtime)];
    expect(describeRecords(records)).toEqual(expectedRecords);
    expect(selectUnsyncedCount(runtime.store.getState())).toBe(0);
  }
}

it('converges on the latest writes of two phones despite wrong clocks and lost messages', async () => {
  const property = fc.asyncProperty(
    fc.tuple(clockErrorArbitrary, clockErrorArbitrary),
    fc.array(stepArbitrary, { maxLength: 30, size: 'max' }),
    expectConvergence,
  );

  await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT });
});
