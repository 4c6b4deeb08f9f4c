// Builders of records in the shapes that the API returns.

import { randomUUID } from 'node:crypto';

/** Returns the instant of `time` ("11:40") in the default fair's zone, on its day. */
export function getFairInstant(time, date = '2027-02-09') {
  return new Date(`${date}T${time}:00-05:00`).toISOString();
}

export const NOW = Date.parse(getFairInstant('10:35'));
export const PASSWORD = 'fake-api-password';

export function buildSchool(overrides) {
  return { id: randomUUID(), name: 'Alder State University', ...overrides };
}

export function buildFair(school, overrides) {
  return {
    id: randomUUID(),
    schoolId: school.id,
    schoolName: school.name,
    name: 'Spring Engineering Fair',
    venue: 'Alder Field House',
    startsAt: getFairInstant('10:00'),
    endsAt: getFairInstant('16:00'),
    timezone: 'America/Detroit',
    timezoneAbbreviation: 'EST',
    utcOffset: '-05:00',
    bookingEnabled: true,
    floorPlanUrl: null,
    planWidth: null,
    planHeight: null,
    employerCount: 0,
    updatedAt: getFairInstant('08:00'),
    ...overrides,
  };
}

export function buildEmployer(overrides) {
  return {
    id: randomUUID(),
    name: 'Halcyon Robotics',
    logoUrl: null,
    description: 'Warehouse arms and grippers.',
    industries: ['Robotics'],
    positionTypes: ['internship'],
    majors: [],
    jobTitles: [],
    sponsorsVisa: false,
    acceptsOptCpt: false,
    website: '',
    boothCode: 'B12',
    x: null,
    y: null,
    w: null,
    h: null,
    bookingEnabled: true,
    recruiters: [],
    ...overrides,
  };
}

export function buildResume(overrides) {
  return {
    id: randomUUID(),
    fileName: 'maya-okafor.pdf',
    sizeBytes: 188_416,
    uploadedAt: getFairInstant('09:00', '2027-02-02'),
    ...overrides,
  };
}

export function buildUser(overrides) {
  const id = randomUUID();
  return {
    id,
    email: `${id}@example.com`,
    role: 'student',
    displayName: 'Maya Okafor',
    schoolId: null,
    schoolName: null,
    counselorSharingEnabled: null,
    employerId: null,
    employerName: null,
    recruiterId: null,
    title: null,
    resume: null,
    createdAt: getFairInstant('09:00', '2027-01-04'),
    ...overrides,
  };
}

export function buildSlot(fair, recruiter, overrides) {
  return {
    id: randomUUID(),
    fairId: fair.id,
    employerId: recruiter.employerId,
    recruiterId: recruiter.recruiterId,
    recruiterName: recruiter.displayName,
    recruiterTitle: recruiter.title,
    startsAt: getFairInstant('11:00'),
    minutes: 15,
    capacity: 1,
    bookedCount: 0,
    ...overrides,
  };
}

export function buildBooking({ fair, employer, slot, student }, overrides) {
  return {
    id: randomUUID(),
    slotId: slot.id,
    studentId: student.id,
    studentName: student.displayName,
    resumeId: student.resume.id,
    resumeFileName: student.resume.fileName,
    state: 'booked',
    createdAt: new Date().toISOString(),
    cancelledAt: null,
    fairId: fair.id,
    fairName: fair.name,
    timezone: fair.timezone,
    utcOffset: fair.utcOffset,
    employerId: employer.id,
    employerName: employer.name,
    boothCode: employer.boothCode,
    recruiterId: slot.recruiterId,
    recruiterName: slot.recruiterName,
    startsAt: slot.startsAt,
    minutes: slot.minutes,
    ...overrides,
  };
}
