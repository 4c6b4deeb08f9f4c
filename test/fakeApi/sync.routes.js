// `database.favorites` and `database.notes` hold the API's records, each with its `userId`.

import { MAX_NOTE_LENGTH, MAX_SYNC_RECORDS } from '../../constants/limits';
import { Refusal } from './refusals';

/** The server also knows withdrawn employers. The fake knows those that a stored record names. */
function findEmployerName(database, { fairId, employerId }) {
  const records = [...database.favorites, ...database.notes, ...database.bookings];
  return (
    database.findEmployer(fairId, employerId)?.name ??
    records.find((record) => record.employerId === employerId)?.employerName
  );
}

function getRejectionCode(record) {
  if (record.text?.length > MAX_NOTE_LENGTH) return 'invalid_input';
  return record.employerName === undefined ? 'unknown_employer' : undefined;
}

/** The last write wins. A future time is clamped, and a retry of a clamped write is ignored. */
function mergeRecord({ table, storedRecord, record, now }) {
  const claimedTime = Date.parse(record.updatedAt);
  const time = Math.min(claimedTime, now);
  const version = { ...record, updatedAt: new Date(time).toISOString() };
  if (claimedTime > time) version.claimedFutureTime = claimedTime;

  const isRetry = claimedTime === storedRecord?.claimedFutureTime;
  if (!storedRecord) table.push(version);
  else if (!isRetry && time > Date.parse(storedRecord.updatedAt)) {
    Object.assign(storedRecord, version);
  }
}

function createSyncHandler(tableName, getKey) {
  return ({ database, body, requireUser }) => {
    const user = requireUser('student');
    if (body.length > MAX_SYNC_RECORDS) throw new Refusal(413, 'too_many_records');
    const table = database[tableName];
    const getOwnRecords = () => table.filter((record) => record.userId === user.id);

    const rejectedRecords = [];
    body.forEach((input, index) => {
      const record = { ...input, userId: user.id, employerName: findEmployerName(database, input) };
      const storedRecord = getOwnRecords().find((stored) => getKey(stored) === getKey(record));
      const code = getRejectionCode(record);
      if (code) rejectedRecords.push({ index, code, message: `record ${index} is invalid` });
      else mergeRecord({ table, storedRecord, record, now: database.getTime() });
    });

    const records = getOwnRecords().map(({ userId, claimedFutureTime, ...record }) => record);
    return [200, { records, rejectedRecords }];
  };
}

export default {
  'PUT /favorites': createSyncHandler('favorites', ({ fairId, employerId }) => fairId + employerId),
  'PUT /notes': createSyncHandler('notes', (note) => note.id),
};
