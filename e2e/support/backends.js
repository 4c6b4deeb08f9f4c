// Two backends with one interface, so that a scenario can run against each of them.
// An account is `{ client }`: an authenticated axios instance.

import { create as createAxios } from 'axios';
import { createFakeApi } from '../../test/api.fake';
import {
  createEmployer,
  createFair,
  createRecruiter,
  createStudent,
  getFairInstant,
  runPython,
} from './server';

const MINUTE_MS = 60_000;

export function getInstantFromNow(minutes) {
  return new Date(Date.now() + minutes * MINUTE_MS).toISOString();
}

export function createFakeBackend() {
  const { adapter, database } = createFakeApi();

  function createAccount(user) {
    const headers = { Authorization: `Bearer ${database.issueToken(user)}` };
    return { client: createAxios({ adapter, headers }) };
  }

  return {
    addFair: (fields) =>
      database.addFair({
        startsAt: getFairInstant('10:00'),
        endsAt: getFairInstant('16:00'),
        ...fields,
      }),
    addEmployer: (fair, fields) => database.addEmployer(fair, fields),
    addRecruiter: (employer) => createAccount(database.addRecruiter(employer)),
    addStudent: ({ hasResume = true } = {}) =>
      createAccount(database.addStudent(hasResume ? {} : { resume: null })),
    startSlot({ id }) {
      for (const record of [...database.slots, ...database.bookings]) {
        if (record.id === id || record.slotId === id) record.startsAt = getInstantFromNow(-1);
      }
    },
  };
}

export function createServerBackend(counselor) {
  return {
    addFair: (fields) => createFair(counselor, fields),
    addEmployer: (fair, fields) => createEmployer(counselor, fair, fields),
    addRecruiter: (employer) => createRecruiter(counselor, employer),
    addStudent: (options) => createStudent(counselor, options),
    // No request can move a slot or the server's clock.
    startSlot({ id }) {
      const update = `Slot.objects.filter(id="${id}").update(starts_at="${getInstantFromNow(-1)}")`;
      runPython('manage.py', 'shell', '--command', update);
    },
  };
}
