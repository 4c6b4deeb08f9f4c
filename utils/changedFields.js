/**
 * Returns the entries of `fields` that differ from `savedFields`. Sending only these keeps what a
 * colleague changed while the form was open.
 */
export function getChangedFields(savedFields, fields) {
  return Object.fromEntries(
    Object.entries(fields).filter(
      ([name, value]) => JSON.stringify(value) !== JSON.stringify(savedFields[name]),
    ),
  );
}
