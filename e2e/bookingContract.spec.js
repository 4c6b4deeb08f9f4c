// The app's tests rely on the fake API, so it must answer each scenario as the server does.

import { expect, test } from './support/app';
import { createFakeBackend, createServerBackend, getInstantFromNow } from './support/backends';
import { createSlots, getFairInstant } from './support/server';

const BACKEND_FACTORIES = { 'the fake API': createFakeBackend, 'the server': createServerBackend };

let backend;
let fair;
let student;
let employer;
let recruiter;
let slots;

/** Adds an employer whose recruiter offers two consecutive slots of 15 minutes from `time`. */
async function addOffer(name, time, employerFields) {
  const newEmployer = await backend.addEmployer(fair, { name, ...employerFields });
  const newRecruiter = await backend.addRecruiter(newEmployer);
  const series = { startsAt: getFairInstant(time), slotCount: 2 };
  const newSlots = await createSlots(newRecruiter, fair, series);
  return { employer: newEmployer, recruiter: newRecruiter, slots: newSlots };
}

async function setUpFair(newBackend) {
  backend = newBackend;
  fair = await backend.addFair();
  student = await backend.addStudent();
  ({ employer, recruiter, slots } = await addOffer('Halcyon Robotics', '11:00'));
}

/** Resolves to "201" for a success, or to "409 overlap" for a refusal. */
function getOutcome(request) {
  return request.then(
    ({ status }) => String(status),
    ({ response }) => `${response.status} ${response.data.code}`,
  );
}

async function expectOutcome(request, expectedOutcome) {
  expect(await getOutcome(request)).toBe(expectedOutcome);
}

function bookSlot(slot, account = student) {
  return account.client.post('/bookings', { slotId: slot.id });
}

/** Books the first slot and returns a function for each request on that booking. */
async function addBooking() {
  const path = `/bookings/${(await bookSlot(slots[0])).data.id}`;
  return {
    cancel: (account = student) => account.client.post(`${path}/cancel`),
    reschedule: (slot) => student.client.post(`${path}/reschedule`, { slotId: slot.id }),
    markAttendance: (state) => recruiter.client.post(`${path}/attendance`, { state }),
    saveEvaluation: (evaluation) => recruiter.client.put(`${path}/evaluation`, evaluation),
  };
}

async function listBookings(account = student) {
  return (await account.client.get('/bookings', { params: { fairId: fair.id } })).data.results;
}

async function expectStoredState(expectedState) {
  const params = { employerId: employer.id };
  const { data: storedSlots } = await student.client.get(`/fairs/${fair.id}/slots`, { params });
  expect({
    states: (await listBookings()).map(({ state }) => state),
    bookedCounts: storedSlots.map(({ bookedCount }) => bookedCount),
  }).toEqual(expectedState);
}

function sendWaitlistRequest(method) {
  return student.client[method](`/fairs/${fair.id}/employers/${employer.id}/waitlist`);
}

async function listWaitlistEntries() {
  return (await student.client.get(`/fairs/${fair.id}/waitlist`)).data;
}

test('slots and bookings have the same fields in both backends', async ({ counselor }) => {
  async function listFieldNames(createBackend) {
    await setUpFair(createBackend(counselor));
    const { data: booking } = await bookSlot(slots[0]);
    const records = [slots[0], booking, ...(await listBookings(recruiter))];
    return records.map((record) => Object.keys(record).sort());
  }

  expect(await listFieldNames(createFakeBackend)).toEqual(
    await listFieldNames(createServerBackend),
  );
});

for (const [backendName, createBackend] of Object.entries(BACKEND_FACTORIES)) {
  test.describe(backendName, () => {
    test.beforeEach(({ counselor }) => setUpFair(createBackend(counselor)));

    test('books a slot once for a repeated request', async () => {
      await expectOutcome(bookSlot(slots[0]), '201');
      await expectOutcome(bookSlot(slots[0]), '200');
      await expectStoredState({ states: ['booked'], bookedCounts: [1, 0] });
    });

    test('acceptance check 7: gives a slot to one of 20 students who confirm at once', async () => {
      const students = await Promise.all(Array.from({ length: 20 }, () => backend.addStudent()));
      const outcomes = await Promise.all(
        students.map((each) => getOutcome(bookSlot(slots[0], each))),
      );
      expect(outcomes.sort()).toEqual(['201', ...Array(19).fill('409 slot_taken')]);
    });

    test('acceptance check 8: refuses an overlapping booking', async () => {
      await addBooking();
      await expectOutcome(bookSlot((await addOffer('Corvane', '11:10')).slots[0]), '409 overlap');
    });

    test('accepts back-to-back bookings', async () => {
      await addBooking();
      await expectOutcome(bookSlot((await addOffer('Corvane', '11:15')).slots[0]), '201');
    });

    test('refuses a second booking with one employer', async () => {
      await addBooking();
      await expectOutcome(bookSlot(slots[1]), '409 employer_already_booked');
    });

    test('refuses a ninth booking', async () => {
      for (const time of ['12:00', '12:30', '13:00', '13:30', '14:00', '14:30', '15:00', '15:30']) {
        await bookSlot((await addOffer(`Employer ${time}`, time)).slots[0]);
      }
      await expectOutcome(bookSlot(slots[0]), '409 booking_limit_reached');
    });

    test('refuses a slot that starts within 15 minutes', async () => {
      fair = await backend.addFair({ startsAt: getInstantFromNow(5) });
      const offer = await addOffer('Corvane', '11:00');
      const [slot] = await createSlots(offer.recruiter, fair, { startsAt: getInstantFromNow(10) });
      await expectOutcome(bookSlot(slot), '409 slot_closed');
    });

    test('refuses an employer with booking off', async () => {
      const offer = await addOffer('Corvane', '11:00', { bookingEnabled: false });
      await expectOutcome(bookSlot(offer.slots[0]), '403 booking_disabled');
    });

    test('refuses a student without a résumé', async () => {
      const newStudent = await backend.addStudent({ hasResume: false });
      await expectOutcome(bookSlot(slots[0], newStudent), '403 resume_required');
    });

    test('refuses a booking by a recruiter', async () => {
      await expectOutcome(bookSlot(slots[0], recruiter), '403 permission_denied');
    });

    test('acceptance check 11: frees one spot for a repeated cancellation', async () => {
      const booking = await addBooking();
      await booking.cancel();
      await expectOutcome(booking.cancel(), '200');
      await expectStoredState({ states: ['cancelled'], bookedCounts: [0, 0] });
    });

    test('withholds the résumé of a cancelled booking from the recruiter', async () => {
      await (await addBooking()).cancel();
      expect(await listBookings(recruiter)).toMatchObject([{ resumeId: null }]);
    });

    test('refuses a cancellation by another student', async () => {
      const booking = await addBooking();
      await expectOutcome(booking.cancel(await backend.addStudent()), '404 not_found');
    });

    test('refuses to cancel or delete what has started', async () => {
      const booking = await addBooking();
      backend.startSlot(slots[0]);
      await expectOutcome(booking.cancel(), '409 slot_started');
      await expectOutcome(recruiter.client.delete(`/slots/${slots[0].id}`), '409 slot_started');
    });

    test('reschedules once for a repeated request', async () => {
      const booking = await addBooking();
      await expectOutcome(booking.reschedule(slots[1]), '201');
      await expectOutcome(booking.reschedule(slots[1]), '200');
      await expectStoredState({ states: ['cancelled', 'booked'], bookedCounts: [0, 1] });
    });

    test('keeps the held time when a reschedule is refused', async () => {
      const booking = await addBooking();
      await bookSlot(slots[1], await backend.addStudent());
      await expectOutcome(booking.reschedule(slots[1]), '409 slot_taken');
      await expectStoredState({ states: ['booked'], bookedCounts: [1, 1] });
    });

    test('refuses attendance before the start', async () => {
      const booking = await addBooking();
      await expectOutcome(booking.markAttendance('attended'), '409 slot_not_started');
    });

    test('never changes recorded attendance', async () => {
      const booking = await addBooking();
      backend.startSlot(slots[0]);
      await booking.markAttendance('noShow');
      await expectOutcome(booking.markAttendance('attended'), '409 booking_final');
    });

    test('shows an evaluation to the recruiter only', async () => {
      const evaluation = { rating: 4, text: 'Strong controls project' };
      await (await addBooking()).saveEvaluation(evaluation);
      expect(await listBookings(recruiter)).toMatchObject([{ evaluation }]);
      expect((await listBookings(student))[0]).not.toHaveProperty('evaluation');
    });

    test('refuses an evaluation that expects an outdated version', async () => {
      const { saveEvaluation } = await addBooking();
      const edit = { rating: 4, text: '', expectedEvaluation: { rating: null, text: '' } };
      await saveEvaluation(edit);
      await expectOutcome(saveEvaluation({ ...edit, rating: 2 }), '409 evaluation_changed');
    });

    test('cancels the bookings of a deleted slot', async () => {
      await addBooking();
      await expectOutcome(recruiter.client.delete(`/slots/${slots[0].id}`), '204');
      await expectStoredState({ states: ['cancelled'], bookedCounts: [0] });
    });

    test('refuses to book a deleted slot', async () => {
      await recruiter.client.delete(`/slots/${slots[0].id}`);
      await expectOutcome(bookSlot(slots[0]), '404 slot_not_found');
    });

    test('refuses overlapping slots of one recruiter', async () => {
      const series = { startsAt: getFairInstant('11:20') };
      await expectOutcome(createSlots(recruiter, fair, series), '409 slot_overlap');
    });

    test('refuses a series that ends after the fair', async () => {
      const series = { startsAt: getFairInstant('15:30'), slotCount: 2, gapMinutes: 5 };
      await expectOutcome(createSlots(recruiter, fair, series), '400 slot_outside_fair_hours');
    });

    test('lists a waitlist once for a repeated request to join', async () => {
      await sendWaitlistRequest('put');
      await sendWaitlistRequest('put');
      expect(await listWaitlistEntries()).toEqual([{ employerId: employer.id }]);
    });

    test('removes a student who leaves from the waitlist', async () => {
      await sendWaitlistRequest('put');
      await sendWaitlistRequest('delete');
      expect(await listWaitlistEntries()).toEqual([]);
    });

    test('removes a student who books from the waitlist', async () => {
      await sendWaitlistRequest('put');
      await addBooking();
      expect(await listWaitlistEntries()).toEqual([]);
    });
  });
}
