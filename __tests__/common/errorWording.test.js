import { readdirSync, readFileSync } from 'node:fs';
import errorStrings from '../../localization/locales/en/errors.json';
import { getErrorMessage } from '../../utils/errorMessages';

const SERVER_DIRECTORY = 'server/fairday';
const CODE_PATTERN = /(?:Error\(|__init__\(|\.fail\(|code=|"code":|limits\.\w+_BYTES,)\s*"(\w+)"/g;

// The socket, the record sync and the push registration show no errors.
const BACKGROUND_CODES = [
  'already_authenticated',
  'invalid_message',
  'push_token_conflict',
  'subscription_limit_reached',
  'too_many_records',
];
// No user input leads to these requests, so the general wording is the only true one.
const MALFORMED_REQUEST_CODES = [
  'bad_request',
  'duplicate_employer_id',
  'employer_mismatch',
  'field_not_editable',
  'invalid_mapping',
  'offset_required',
];

// The API schema does not enumerate error codes, so they are read from the server's source.
function readServerCodes() {
  const sources = readdirSync(SERVER_DIRECTORY, { recursive: true })
    .filter((path) => path.endsWith('.py'))
    .map((path) => readFileSync(`${SERVER_DIRECTORY}/${path}`, 'utf8'));
  return [...sources.join('').matchAll(CODE_PATTERN)].map(([, code]) => code);
}

it('has a wording for every server error code that a user can cause', () => {
  const unwordedCodes = readServerCodes().filter((code) => !(code in errorStrings));

  expect(new Set(unwordedCodes)).toEqual(
    new Set([...BACKGROUND_CODES, ...MALFORMED_REQUEST_CODES]),
  );
});

it('uses the general wording for any other code', () => {
  expect(getErrorMessage({ code: 'bad_request' })).toBe('Something went wrong. Please try again.');
});
