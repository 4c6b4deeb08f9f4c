/** Thrown by a route handler to answer with an error body. */
export class Refusal extends Error {
  constructor(status, code, fields) {
    super(`fake API refused the request with ${status} ${code}`);
    Object.assign(this, { status, code, fields });
  }
}

export function requireRecord(record) {
  if (!record) throw new Refusal(404, 'not_found');
  return record;
}

/** Returns the 400 of a rule that the server attributes to one field. */
export function createFieldRefusal(fieldName, code) {
  return new Refusal(400, code, { [fieldName]: [{ code, message: code }] });
}
