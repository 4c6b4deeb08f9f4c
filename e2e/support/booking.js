import { createEmployer, createRecruiter, createSlots } from './server';

/** Creates an employer with one recruiter, who offers the slots of `series`. */
export async function createOffer(counselor, fair, employerFields, series) {
  const employer = await createEmployer(counselor, fair, employerFields);
  const recruiter = await createRecruiter(counselor, employer);
  return { employer, recruiter, slots: await createSlots(recruiter, fair, series) };
}

export function bookSlot(student, slot) {
  return student.client.post('/bookings', { slotId: slot.id });
}

/** Stars `employers` for `student`, in that visit order. */
export function starEmployers(student, fair, employers) {
  const favorites = employers.map((employer, visitOrder) => ({
    fairId: fair.id,
    employerId: employer.id,
    visitOrder,
    deleted: false,
    updatedAt: new Date().toISOString(),
  }));
  return student.client.put('/favorites', favorites);
}

export function getMyDayPath(fair) {
  return `/fairs/${fair.id}/my-day`;
}

export function getBookTimePath(fair, employer) {
  return `/fairs/${fair.id}/employers/${employer.id}/book`;
}
