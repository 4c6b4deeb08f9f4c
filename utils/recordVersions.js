// The last-write rules for one favorite or note. Besides the API's fields, a local record has:
//   isSynced       the server holds this version
//   isRejected     the server refused this version, so it is not sent again
//   baseUpdatedAt  on an edited record, the `updatedAt` of the synced version that it replaces

// Exceeds any error that request latency and the clock's tolerance can cause together.
const MAX_PLAUSIBLE_LEAD_MS = 60_000;

export function isLaterVersion(record, otherRecord) {
  return Date.parse(record.updatedAt) > Date.parse(otherRecord.updatedAt);
}

/** An edit must be later than the version that it replaces, whatever the clock says. */
function formatEditTime(editedAt, replacedUpdatedAt) {
  const earliestTime = replacedUpdatedAt ? Date.parse(replacedUpdatedAt) + 1 : 0;
  return new Date(Math.max(editedAt, earliestTime)).toISOString();
}

/** `record` is undefined when `edit` creates it. */
export function applyEdit(record, edit, editedAt) {
  return {
    ...record,
    ...edit,
    updatedAt: formatEditTime(editedAt, record?.updatedAt),
    baseUpdatedAt: record?.isSynced ? record.updatedAt : record?.baseUpdatedAt,
    isSynced: false,
    isRejected: false,
  };
}

/**
 * Dates back an edit that was made after the phone's clock jumped ahead. The server would clamp it
 * to the time of the upload, where it would replace what other devices have written since.
 */
export function correctEditTime(record, { changeMs, serverTime }) {
  const editedAt = Date.parse(record.updatedAt);
  if (record.isSynced || editedAt <= serverTime + MAX_PLAUSIBLE_LEAD_MS) return record;

  const correctedTime = Math.min(editedAt + changeMs, serverTime);
  return { ...record, updatedAt: formatEditTime(correctedTime, record.baseUpdatedAt) };
}

/**
 * Returns the version to keep after a sync response. `sentRecord` is the version that the request
 * carried, marked `isRejected` if the server refused it. Any of the three may be undefined.
 */
export function resolveRecord({ localRecord, sentRecord, serverRecord }) {
  const adoptedRecord = { ...serverRecord, isSynced: true };
  if (!localRecord) return adoptedRecord;

  const wasSent = sentRecord?.updatedAt === localRecord.updatedAt;
  if (wasSent && sentRecord.isRejected) return { ...localRecord, isRejected: true };
  // The server's version is the sent one, possibly with a clamped time, or a later write.
  if (wasSent && serverRecord) return adoptedRecord;

  // The local version is a newer edit, or the server has lost it. Either way it must be uploaded.
  if (!serverRecord || isLaterVersion(localRecord, serverRecord)) {
    return { ...localRecord, isSynced: false };
  }
  return adoptedRecord;
}
