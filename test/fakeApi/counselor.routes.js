import { Refusal, requireRecord } from './refusals';

const INVITE_CODE_LIFETIME_MS = 14 * 24 * 60 * 60 * 1000;

export function requireManagedFair({ database, params, requireUser }) {
  const { schoolId } = requireUser('counselor');
  const fair = database.findFair(params.fairId);
  return requireRecord(fair?.schoolId === schoolId && fair);
}

/** Adds a code for a recruiter of `employer` or, without one, for a counselor. */
export function addInviteCode(database, employer) {
  const serialNumber = String(database.inviteCodes.length + 1).padStart(4, '0');
  const inviteCode = {
    code: `ABCD-EFGH-${serialNumber}`,
    role: employer ? 'recruiter' : 'counselor',
    employerId: employer?.id ?? null,
    employerName: employer?.name ?? null,
    expiresAt: new Date(Date.now() + INVITE_CODE_LIFETIME_MS).toISOString(),
  };
  database.inviteCodes.unshift(inviteCode);
  return inviteCode;
}

function hasSlotOutsideHours(database, { id, startsAt, endsAt }) {
  return database.slots.some(
    (slot) => slot.fairId === id && (slot.startsAt < startsAt || slot.startsAt >= endsAt),
  );
}

export default {
  'POST /fairs': ({ database, body, requireUser }) => {
    requireUser('counselor');
    const fair = database.findFair(body.id);
    return fair ? [200, Object.assign(fair, body)] : [201, database.addFair(body)];
  },
  'PATCH /fairs/:fairId': (request) => {
    const fair = requireManagedFair(request);
    if (hasSlotOutsideHours(request.database, { ...fair, ...request.body })) {
      throw new Refusal(409, 'fair_hours_exclude_slots');
    }
    return [200, Object.assign(fair, request.body)];
  },
  'DELETE /fairs/:fairId': (request) => {
    const { database } = request;
    const fair = requireManagedFair(request);
    database.fairs = database.fairs.filter((other) => other !== fair);
    delete database.directoriesByFairId[fair.id];
    return [204];
  },

  'GET /invite-codes': ({ database, query: { employerId }, requireUser }) => {
    requireUser('counselor');
    return [
      200,
      database.inviteCodes.filter((code) => !employerId || code.employerId === employerId),
    ];
  },
  'POST /invite-codes': ({ database, body, requireUser }) => {
    requireUser('counselor');
    if (body.role === 'counselor') return [201, addInviteCode(database)];
    const employers = Object.values(database.directoriesByFairId).flat();
    const employer = requireRecord(employers.find(({ id }) => id === body.employerId));
    return [201, addInviteCode(database, employer)];
  },
  'DELETE /invite-codes/:code': ({ database, params, requireUser }) => {
    requireUser('counselor');
    requireRecord(database.inviteCodes.find(({ code }) => code === params.code));
    database.inviteCodes = database.inviteCodes.filter(({ code }) => code !== params.code);
    return [204];
  },
};
