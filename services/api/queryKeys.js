// Keys nest, so invalidating a key also invalidates every key that extends it.
// Everything that needs a token is under `account`, which sign-out removes.
export const queryKeys = {
  fairList: () => ['fairList'],
  schools: () => ['schools'],
  tips: () => ['tips'],
  pushPermission: () => ['pushPermission'],
  planImage: (floorPlanUrl) => ['planImage', floorPlanUrl],

  fair: (fairId) => ['fair', fairId],
  fairDetail: (fairId) => ['fair', fairId, 'detail'],
  directory: (fairId) => ['fair', fairId, 'directory'],
  slots: (fairId, employerId) => ['fair', fairId, 'slots', employerId],
  announcements: (fairId) => ['fair', fairId, 'announcements'],

  account: (ownerId) => ['account', ownerId],
  user: (ownerId) => ['account', ownerId, 'user'],
  ownFairs: (ownerId) => ['account', ownerId, 'fairs'],
  bookings: (ownerId) => ['account', ownerId, 'bookings'],
  studentBookings: (ownerId) => ['account', ownerId, 'bookings', 'own'],
  employerBookings: (ownerId, fairId) => ['account', ownerId, 'bookings', 'employer', fairId],
  linkedBookings: (ownerId, filters) => ['account', ownerId, 'bookings', 'linked', filters],
  waitlist: (ownerId, fairId) => ['account', ownerId, 'bookings', 'waitlist', fairId],
  resumeAccess: (ownerId) => ['account', ownerId, 'bookings', 'resumeAccess'],
  notifications: (ownerId) => ['account', ownerId, 'notifications'],
  pushToken: (ownerId, permission) => ['account', ownerId, 'pushToken', permission],
  recruiters: (ownerId, employerId) => ['account', ownerId, 'recruiters', employerId],
  inviteCodes: (ownerId, employerId) => ['account', ownerId, 'inviteCodes', employerId],
  schoolEmployers: (ownerId) => ['account', ownerId, 'employers'],
  students: (ownerId, searchText) => ['account', ownerId, 'students', searchText],
  report: (ownerId, fairId) => ['account', ownerId, 'report', fairId],
};
