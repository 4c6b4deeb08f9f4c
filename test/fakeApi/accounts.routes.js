import { buildResume, PASSWORD } from '../records';
import { Refusal } from './refusals';

export const RESET_CODE = '48151623';

// State of a user that the API never returns as part of the user.
const passwordsByUser = new WeakMap();
const usersWithResetCode = new WeakSet();

function refuseField(status, fieldName, code) {
  throw new Refusal(status, code, { [fieldName]: [{ code }] });
}

function findUserByEmail(database, email) {
  return database.users.find((user) => user.email === email.trim().toLowerCase());
}

function getSchoolFields(database, schoolId) {
  return { schoolId, schoolName: database.schools.find(({ id }) => id === schoolId).name };
}

function addInvitedUser(database, { role, inviteCode, title }, identity) {
  const invite = database.inviteCodes.find(({ code }) => code === inviteCode);
  if (!invite) refuseField(400, 'inviteCode', 'invalid_invite_code');
  if (invite.role !== role) refuseField(400, 'inviteCode', 'invite_code_role_mismatch');
  database.inviteCodes = database.inviteCodes.filter((other) => other !== invite);

  if (role === 'counselor') return database.addCounselor(identity);
  const employers = Object.values(database.directoriesByFairId).flat();
  const employer = employers.find(({ id }) => id === invite.employerId);
  return database.addRecruiter(employer, { ...identity, title });
}

function revokeTokens(database, user) {
  for (const [token, userId] of database.userIdsByToken) {
    if (userId === user.id) database.userIdsByToken.delete(token);
  }
}

function getFutureBookings(database, student) {
  return database.bookings.filter(
    ({ studentId, state, startsAt }) =>
      studentId === student.id && state === 'booked' && Date.parse(startsAt) > Date.now(),
  );
}

function canReadResume(database, reader, student) {
  if (reader.role === 'counselor') {
    return student.counselorSharingEnabled && reader.schoolId === student.schoolId;
  }
  return database.bookings.some(
    ({ studentId, employerId, state }) =>
      studentId === student.id && employerId === reader.employerId && state !== 'cancelled',
  );
}

export default {
  'POST /auth/signup': ({ database, body }) => {
    if (findUserByEmail(database, body.email)) refuseField(409, 'email', 'email_taken');
    const identity = { email: body.email.trim().toLowerCase(), displayName: body.displayName };
    const user =
      body.role === 'student'
        ? database.addStudent({
            ...identity,
            ...getSchoolFields(database, body.schoolId),
            resume: null,
          })
        : addInvitedUser(database, body, identity);
    passwordsByUser.set(user, body.password);
    return [201, { token: database.issueToken(user), user }];
  },
  'POST /auth/signin': ({ database, body }) => {
    const user = findUserByEmail(database, body.email);
    if (!user || body.password !== (passwordsByUser.get(user) ?? PASSWORD)) {
      throw new Refusal(401, 'invalid_credentials');
    }
    return [200, { token: database.issueToken(user), user }];
  },
  // A user of the fake API has one device, so this ends all of that user's tokens.
  'POST /auth/signout': ({ database, requireUser }) => {
    revokeTokens(database, requireUser());
    return [204];
  },
  'POST /auth/password-reset': ({ database, body }) => {
    const user = findUserByEmail(database, body.email);
    if (user) usersWithResetCode.add(user);
    return [204];
  },
  'POST /auth/password-reset/confirm': ({ database, body }) => {
    const user = findUserByEmail(database, body.email);
    if (body.code.replace(/\s/g, '') !== RESET_CODE || !usersWithResetCode.delete(user)) {
      refuseField(400, 'code', 'invalid_reset_code');
    }
    passwordsByUser.set(user, body.password);
    revokeTokens(database, user);
    return [204];
  },

  'GET /me': ({ requireUser }) => [200, requireUser()],
  'PATCH /me': ({ database, body, requireUser }) => [
    200,
    Object.assign(requireUser(), body, body.schoolId && getSchoolFields(database, body.schoolId)),
  ],
  'DELETE /me': ({ database, requireUser }) => {
    const user = requireUser();
    for (const booking of getFutureBookings(database, user)) {
      booking.state = 'cancelled';
      database.slots.find(({ id }) => id === booking.slotId).bookedCount -= 1;
    }
    database.users = database.users.filter((other) => other !== user);
    return [204];
  },

  'POST /me/resume': ({ body, requireUser }) => {
    const student = requireUser('student');
    student.resume = buildResume({
      ...student.resume,
      fileName: body.fileName,
      uploadedAt: new Date().toISOString(),
    });
    return [201, student.resume];
  },
  'DELETE /me/resume': ({ database, requireUser }) => {
    const student = requireUser('student');
    if (getFutureBookings(database, student).length > 0) throw new Refusal(409, 'resume_in_use');
    student.resume = null;
    return [204];
  },
  'GET /me/resume/access': ({ database, requireUser }) => {
    const student = requireUser('student');
    const readers = database.users
      .filter((user) => student.resume && canReadResume(database, user, student))
      .map(({ id, displayName, role, schoolName, employerName }) => ({
        id,
        displayName,
        role,
        organizationName: schoolName ?? employerName,
      }));
    return [200, { readers, history: [] }];
  },
};
