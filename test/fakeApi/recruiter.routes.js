import { hasStarted, releaseBooking } from './bookingRules';
import { requireRecord } from './refusals';
import reportsRoutes from './reports.routes';

function unlistRecruiter(employer, { recruiterId }) {
  employer.recruiters = employer.recruiters.filter(({ id }) => id !== recruiterId);
}

function setPresence({ database, params, requireUser }, isPresent) {
  const recruiter = requireUser('recruiter');
  const { recruiterId: id, employerId, displayName, title } = recruiter;
  const employer = requireRecord(database.findEmployer(params.fairId, employerId));
  const hasSlots = database.slots.some(
    ({ fairId, recruiterId }) => fairId === params.fairId && recruiterId === id,
  );
  unlistRecruiter(employer, recruiter);
  if (isPresent || hasSlots) employer.recruiters.push({ id, displayName, title });
  return [204];
}

function serializeRecruiter({ recruiterId, displayName, email, title, employerId, employerName }) {
  return { id: recruiterId, displayName, email, title, employerId, employerName };
}

export default {
  ...reportsRoutes,

  'PUT /fairs/:fairId/presence': (request) => setPresence(request, true),
  'DELETE /fairs/:fairId/presence': (request) => setPresence(request, false),

  'GET /recruiters': ({ database, query, requireUser }) => {
    const employerId = requireUser('recruiter', 'counselor').employerId ?? query.employerId;
    const recruiters = database.users.filter((user) => user.employerId === employerId);
    return [200, recruiters.map(serializeRecruiter)];
  },

  'DELETE /recruiters/:recruiterId': ({ database, params, requireUser }) => {
    requireUser('counselor');
    const hasRecruiterId = ({ recruiterId }) => recruiterId === params.recruiterId;
    const isDeleted = (appointment) => hasRecruiterId(appointment) && !hasStarted(appointment);
    const recruiter = requireRecord(database.users.find(hasRecruiterId));

    database.bookings
      .filter((booking) => booking.state === 'booked' && isDeleted(booking))
      .forEach((booking) => releaseBooking(database, booking));
    database.slots = database.slots.filter((slot) => !isDeleted(slot));
    database.users = database.users.filter((user) => user !== recruiter);
    for (const employer of Object.values(database.directoriesByFairId).flat()) {
      unlistRecruiter(employer, recruiter);
    }
    return [204];
  },
};
