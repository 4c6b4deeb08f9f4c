function isVisibleTo(user, booking, database) {
  if (user.role === 'recruiter') return booking.employerId === user.employerId;
  if (user.role === 'student') return booking.studentId === user.id;
  const student = database.users.find(({ id }) => id === booking.studentId);
  return student?.schoolId === user.schoolId && student.counselorSharingEnabled;
}

export default {
  'GET /bookings': ({ database, query, requireUser }) => {
    const user = requireUser();
    const results = database.bookings
      .filter((booking) => isVisibleTo(user, booking, database))
      .filter((booking) => !query.fairId || booking.fairId === query.fairId)
      .filter((booking) => !query.studentId || booking.studentId === query.studentId)
      .filter((booking) => !query.search || booking.studentName.includes(query.search));
    return [200, { results, next: null }];
  },
};
