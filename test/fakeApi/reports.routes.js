import { eachHourOfInterval } from 'date-fns/eachHourOfInterval';
import { isSameHour } from 'date-fns/isSameHour';
import { filterByText } from '../../utils/textSearch';
import { requireRecord } from './refusals';

export const STUDENT_PAGE_SIZE = 30;

function getLinkedStudents(database, counselor) {
  return database.users.filter(
    ({ role, schoolId, counselorSharingEnabled }) =>
      role === 'student' && schoolId === counselor.schoolId && counselorSharingEnabled,
  );
}

function getActiveBookings(database) {
  return database.bookings.filter(({ state }) => state !== 'cancelled');
}

function serializeStudent(database, { id, displayName, email, resume }) {
  const bookings = getActiveBookings(database).filter(({ studentId }) => studentId === id);
  return { id, displayName, email, resume, bookingCount: bookings.length };
}

function countBookingsByHour(fair, bookings) {
  const hours = eachHourOfInterval({ start: fair.startsAt, end: Date.parse(fair.endsAt) - 1 });
  return hours.map((hour) => ({
    startsAt: hour.toISOString(),
    bookingCount: bookings.filter(({ startsAt }) => isSameHour(startsAt, hour)).length,
  }));
}

function buildReport(database, fair, counselor) {
  const employers = database.directoriesByFairId[fair.id];
  const slots = database.slots.filter(({ fairId }) => fairId === fair.id);
  const bookings = getActiveBookings(database).filter(({ fairId }) => fairId === fair.id);
  const hasSlots = ({ id }) => slots.some(({ employerId }) => employerId === id);

  return {
    employerCount: employers.length,
    slotCount: slots.length,
    slotCapacity: slots.reduce((sum, { capacity }) => sum + capacity, 0),
    bookedCount: slots.reduce((sum, { bookedCount }) => sum + bookedCount, 0),
    bookingCount: bookings.length,
    attendedCount: bookings.filter(({ state }) => state === 'attended').length,
    noShowCount: bookings.filter(({ state }) => state === 'noShow').length,
    bookingsByHour: countBookingsByHour(fair, bookings),
    employersWithoutSlots: employers
      .filter((employer) => employer.bookingEnabled && !hasSlots(employer))
      .map(({ id, name, boothCode }) => ({ id, name, boothCode })),
    linkedStudentCount: getLinkedStudents(database, counselor).length,
  };
}

export default {
  'GET /fairs/:fairId/report': ({ database, params, requireUser }) => {
    const counselor = requireUser('counselor');
    return [200, buildReport(database, requireRecord(database.findFair(params.fairId)), counselor)];
  },

  'GET /students': ({ database, query, requireUser }) => {
    const students = filterByText(
      getLinkedStudents(database, requireUser('counselor')),
      query.search ?? '',
      ({ displayName, email }) => `${displayName} ${email}`,
    ).sort((first, second) => first.displayName.localeCompare(second.displayName));

    const startIndex = Number(query.cursor ?? 0);
    const endIndex = startIndex + STUDENT_PAGE_SIZE;
    const page = students.slice(startIndex, endIndex);
    const nextUrl = `https://api.fairday.example/students?cursor=${endIndex}`;
    const results = page.map((student) => serializeStudent(database, student));
    return [200, { results, next: endIndex < students.length ? nextUrl : null }];
  },
};
