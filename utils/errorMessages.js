// The server's `message` is for programmers. Users see the translation of the error's `code`.

import i18n from '../localization/i18n';

export function getErrorMessage(error) {
  return i18n.t([`errors:${error.code}`, 'errors:unknown']);
}

/** Returns the field errors of an ApiError in the shape of Formik's `errors`. */
export function getFieldErrorMessages(error) {
  return Object.fromEntries(
    Object.entries(error.fields ?? {}).map(([fieldPath, [{ code }]]) => [
      fieldPath.split('.')[0],
      i18n.t([`errors:${code}`, 'errors:invalid']),
    ]),
  );
}
