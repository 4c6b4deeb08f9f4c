import i18n from '../localization/i18n';
import { countElapsedDays, formatShortDate, formatTime } from './fairTime';
import { formatBooth, joinDetails } from './text';

export const NOTE_FILTERS = {
  all: () => true,
  open: (note) => !note.followUpDone,
  done: (note) => note.followUpDone,
};

/** Returns open follow-ups before finished ones, each with the latest edit first. */
export function sortNotes(notes) {
  return [...notes].sort(
    (first, second) =>
      Number(first.followUpDone) - Number(second.followUpDone) ||
      Date.parse(second.updatedAt) - Date.parse(first.updatedAt),
  );
}

/**
 * Returns the employer that a note, favorite or booking is about. One that `directory` lacks has
 * only `id`, `name` and `isWithdrawn`, which stays false until a directory has loaded.
 */
export function resolveEmployer({ employerId, employerName }, directory) {
  return (
    directory?.find((employer) => employer.id === employerId) ?? {
      id: employerId,
      name: employerName ?? i18n.t('notes:unknownEmployer'),
      isWithdrawn: directory !== undefined,
    }
  );
}

/** Returns each employer of `records` once, by name. */
function resolveEmployers(records, directory) {
  const recordsByEmployerId = new Map(records.map((record) => [record.employerId, record]));
  return [...recordsByEmployerId.values()]
    .map((record) => resolveEmployer(record, directory))
    .sort((first, second) => first.name.localeCompare(second.name));
}

/** Returns `[{ employer, notes }]` by employer name, so that checking a note moves no card. */
export function groupNotesByEmployer(notes, directory) {
  return resolveEmployers(notes, directory).map((employer) => ({
    employer,
    notes: sortNotes(notes.filter((note) => note.employerId === employer.id)),
  }));
}

/** Returns "Booth B12", "No longer attending", or undefined while the booth is unknown. */
export function formatEmployerLocation(employer) {
  if (employer.isWithdrawn) return i18n.t('noLongerAttending');
  return employer.boothCode === undefined ? undefined : formatBooth(employer.boothCode);
}

/** Returns "11:18 AM", "Yesterday" or "Feb 7". */
export function formatNoteTime(instant, timezone, now) {
  const elapsedDayCount = countElapsedDays(instant, timezone, now);
  if (elapsedDayCount === 0) return formatTime(instant, timezone);
  return elapsedDayCount === 1 ? i18n.t('notes:yesterday') : formatShortDate(instant, timezone);
}

/** Returns the `groups` of `groupNotesByEmployer` as plain text for the share sheet. */
export function formatNotesAsText(fairName, groups) {
  const formatNote = ({ text, followUpDone }) =>
    `${followUpDone ? '[x]' : '[ ]'} ${text.trim().replace(/\n/g, '\n    ')}`;
  const sections = groups.map(({ employer, notes }) => {
    const heading = joinDetails([employer.name, formatEmployerLocation(employer)]);
    return [heading, ...notes.map(formatNote)].join('\n');
  });
  return [i18n.t('notes:sharedText.title', { fairName }), ...sections].join('\n\n');
}

/** Returns whom a new note can be about: the employers of `references`, then all others. */
export function listNoteSubjects(references, directory) {
  const ownEmployers = resolveEmployers(references, directory);
  const ownIds = new Set(ownEmployers.map(({ id }) => id));
  return [...ownEmployers, ...(directory ?? []).filter(({ id }) => !ownIds.has(id))];
}
