// The server enforces these limits. The app repeats them to refuse input before it is sent.

export const MEBIBYTE = 1024 * 1024;

export const BOOKING_CUTOFF_MINUTES = 15;
export const REMINDER_LEAD_MINUTES = 15;
export const MAX_BOOKINGS_PER_FAIR = 8;
export const MIN_SLOT_MINUTES = 5;
export const MAX_SLOT_MINUTES = 30;
export const MAX_SLOT_CAPACITY = 3;
export const MAX_SLOTS_PER_REQUEST = 100;
export const MAX_GAP_MINUTES = 24 * 60;
export const MAX_RATING = 5;

export const MIN_PASSWORD_LENGTH = 8;
export const MAX_NAME_LENGTH = 200;
export const MAX_BOOTH_CODE_LENGTH = 60;
export const MAX_DESCRIPTION_LENGTH = 10_000;
export const MAX_NOTE_LENGTH = 2000;
export const MAX_SYNC_RECORDS = 200;
export const MAX_READ_NOTIFICATION_IDS = 500;

export const MAX_RESUME_BYTES = 5 * MEBIBYTE;
export const MAX_IMAGE_BYTES = 15 * MEBIBYTE;
export const MAX_SPREADSHEET_BYTES = 10 * MEBIBYTE;
export const IMAGE_MIME_TYPES = ['image/png', 'image/jpeg', 'image/webp'];
