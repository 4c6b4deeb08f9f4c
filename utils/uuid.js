const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

/** Accepts only the lowercase form, as the API's paths do. */
export function isUuid(value) {
  return typeof value === 'string' && UUID_PATTERN.test(value);
}
