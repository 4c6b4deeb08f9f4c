import i18n from '../localization/i18n';
import { formatShortDate } from './fairTime';

const t = i18n.getFixedT(null, 'counselor', 'invites');

/** Returns the text that a counselor sends. `inviteCodes` share one role and employer. */
export function buildInviteMessage(inviteCodes, schoolName) {
  const [{ role, employerName }] = inviteCodes;

  return [
    t('message', { context: role, schoolName, employerName }),
    '',
    t('messageCodes', { count: inviteCodes.length }),
    ...inviteCodes.map(({ code, expiresAt }) =>
      t('messageCode', { code, date: formatShortDate(expiresAt) }),
    ),
  ].join('\n');
}
