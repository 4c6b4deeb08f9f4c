// An edit is one undoable step of the booth editor:
// `{ rectanglesByEmployerId, mergeKey?, blockInput? }`.

import { getRectangleKey } from './planGeometry';

/** Consecutive edits with one `mergeKey`, such as the keystrokes of a number, are undone at once. */
export function appendEdit(edits, edit) {
  const isMerged = edit.mergeKey !== undefined && edits.at(-1)?.mergeKey === edit.mergeKey;
  return [...(isMerged ? edits.slice(0, -1) : edits), edit];
}

/** Returns `{ employerId, x, y, w, h }` for each of `employers` that `edits` leave changed. */
export function computeBoothChanges(employers, edits) {
  const rectangles = Object.assign({}, ...edits.map((edit) => edit.rectanglesByEmployerId));
  return employers
    .filter((employer) => employer.id in rectangles)
    .filter((employer) => getRectangleKey(rectangles[employer.id]) !== getRectangleKey(employer))
    .map((employer) => ({ employerId: employer.id, ...rectangles[employer.id] }));
}

export function applyBoothChanges(employers, changes) {
  const rectangles = new Map(
    changes.map(({ employerId, ...rectangle }) => [employerId, rectangle]),
  );
  return employers.map((employer) =>
    rectangles.has(employer.id) ? { ...employer, ...rectangles.get(employer.id) } : employer,
  );
}
