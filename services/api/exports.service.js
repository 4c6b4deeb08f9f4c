// Each function describes a download for `useFileShare`.

// At four UTF-8 bytes a character, a file name stays within a file system's 255 bytes.
const MAX_FILE_NAME_PREFIX_LENGTH = 55;

function buildFileName(fair, suffix) {
  return `${[...fair.name].slice(0, MAX_FILE_NAME_PREFIX_LENGTH).join('')} ${suffix}`;
}

export function describeBookingsCsv(fair) {
  return {
    path: `/fairs/${fair.id}/bookings.csv`,
    fileName: buildFileName(fair, 'bookings.csv'),
    mimeType: 'text/csv',
  };
}

export function describeResumesZip(fair) {
  return {
    path: `/fairs/${fair.id}/resumes.zip`,
    fileName: buildFileName(fair, 'resumes.zip'),
    mimeType: 'application/zip',
  };
}
