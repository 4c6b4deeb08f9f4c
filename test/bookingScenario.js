import { createFakeApi } from './api.fake';
import { getFairInstant } from './records';
import renderApp from './renderApp';

/** Returns a fake API with one fair and one student, and builders for that student's day. */
export default function createBookingScenario() {
  const api = createFakeApi();
  const { database } = api;
  const fair = database.addFair();
  const student = database.addStudent();

  /** Adds an employer with one recruiter, who offers a slot at each of `times` ("11:40"). */
  function addEmployerWithSlots(employerFields, times, slotFields) {
    const employer = database.addEmployer(fair, employerFields);
    const recruiter = database.addRecruiter(employer);
    const slots = times.map((time) =>
      database.addSlot(fair, recruiter, { startsAt: getFairInstant(time), ...slotFields }),
    );
    return { employer, recruiter, slots };
  }

  /** Adds an employer with which the student holds a booking at `time`. */
  function addBookedEmployer(employerFields, time, slotFields) {
    const { slots, ...records } = addEmployerWithSlots(employerFields, [time], slotFields);
    return { ...records, slot: slots[0], booking: database.addBooking(slots[0], student) };
  }

  const openFairPath = (path, user) => renderApp({ api, user, link: `fairs/${fair.id}${path}` });

  return {
    api,
    database,
    fair,
    student,
    addEmployerWithSlots,
    addBookedEmployer,
    openDirectory: (user = student) => openFairPath('', user),
    openMyDay: (user = student) => openFairPath('/my-day', user),
    openBookTime: (employer, user = student) =>
      openFairPath(`/employers/${employer.id}/book`, user),
  };
}
