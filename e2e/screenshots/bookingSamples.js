import { addHours } from 'date-fns/addHours';
import { getFairInstant } from '../support/server';

export const LONG_EMPLOYER_NAME =
  'Great Lakes Interstate Water Reclamation and Environmental Engineering Authority';

/** Returns the instant of `time` ("11:40") on the day after the one of `getFairInstant`. */
export function getSecondDayInstant(time) {
  return addHours(getFairInstant(time), 24).toISOString();
}
