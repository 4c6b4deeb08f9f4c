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
