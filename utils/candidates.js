import i18n from '../localization/i18n';
import { getRemainingCapacity, isSlotOpen } from './bookingRules';

export function getStudentName(booking) {
  return booking.studentName ?? i18n.t('recruiter:deletedStudent');
}

/** Returns `{ id, fileName }`, or null when the booking shares no résumé. */
export function getSharedResume({ resumeId, resumeFileName }) {
  return resumeId ? { id: resumeId, fileName: resumeFileName } : null;
}

export function countSharedResumes(bookings) {
  return new Set(bookings.flatMap(({ resumeId }) => resumeId ?? [])).size;
}

/** Counts only the spots that a student can still book at `now`. */
export function sumBookableCapacity(slots, now) {
  return slots
    .filter((slot) => isSlotOpen(slot, now))
    .reduce((capacity, slot) => capacity + getRemainingCapacity(slot), 0);
}
