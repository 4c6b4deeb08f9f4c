import {
  getHeldBookings,
  leaveWaitlist,
  validateBookingGate,
  validateEmployerNotBooked,
} from './bookingRules';
import { requireRecord } from './refusals';

export default {
  'GET /fairs/:fairId/waitlist': ({ database, params, requireUser }) => {
    const student = requireUser('student');
    const entries = database.waitlistEntries.filter(
      ({ studentId, fairId }) => studentId === student.id && fairId === params.fairId,
    );
    return [200, entries.map(({ employerId }) => ({ employerId }))];
  },

  'PUT /fairs/:fairId/employers/:employerId/waitlist': ({ database, params, requireUser }) => {
    const student = requireUser('student');
    requireRecord(database.findEmployer(params.fairId, params.employerId));
    validateBookingGate(database, student, params);
    validateEmployerNotBooked(getHeldBookings(database, student), params);
    leaveWaitlist(database, student, params);
    database.waitlistEntries.push({ studentId: student.id, ...params });
    return [204];
  },

  'DELETE /fairs/:fairId/employers/:employerId/waitlist': ({ database, params, requireUser }) => {
    leaveWaitlist(database, requireUser('student'), params);
    return [204];
  },
};
