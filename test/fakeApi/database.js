import { randomUUID } from 'node:crypto';
import {
  buildBooking,
  buildEmployer,
  buildFair,
  buildResume,
  buildSchool,
  buildSlot,
  buildUser,
} from '../records';

/** The fake API's records. Each `add` method stores a record and returns it. */
export default class FakeDatabase {
  school = buildSchool();
  schools = [this.school];
  users = [];
  userIdsByToken = new Map();
  inviteCodes = [];
  fairs = [];
  directoriesByFairId = {};
  withdrawnEmployers = [];
  /** What the import route reads in place of the uploaded file. */
  spreadsheet = null;
  slots = [];
  bookings = [];
  waitlistEntries = [];
  favorites = [];
  notes = [];
  tips = [];
  notifications = [];
  announcements = [];
  pushTokensByUserId = new Map();
  /** The server's time minus the phone's. */
  clockOffsetMs = 0;

  getTime() {
    return Date.now() + this.clockOffsetMs;
  }

  addFair(overrides) {
    const fair = buildFair(this.school, overrides);
    this.fairs.push(fair);
    this.directoriesByFairId[fair.id] = [];
    return fair;
  }

  addEmployer(fair, overrides) {
    const employer = buildEmployer(overrides);
    this.directoriesByFairId[fair.id].push(employer);
    fair.employerCount += 1;
    return employer;
  }

  addUser(overrides) {
    const user = buildUser({
      schoolId: this.school.id,
      schoolName: this.school.name,
      ...overrides,
    });
    this.users.push(user);
    return user;
  }

  addStudent(overrides) {
    return this.addUser({ counselorSharingEnabled: true, resume: buildResume(), ...overrides });
  }

  addCounselor(overrides) {
    return this.addUser({ role: 'counselor', displayName: 'Renée Castillo', ...overrides });
  }

  /** Adds a recruiter whom the directory lists as present. */
  addRecruiter(employer, overrides) {
    const user = this.addUser({
      role: 'recruiter',
      displayName: 'Dana Whitlock',
      title: 'University recruiter',
      schoolId: null,
      schoolName: null,
      employerId: employer.id,
      employerName: employer.name,
      recruiterId: `recruiter-${this.users.length}`,
      ...overrides,
    });
    employer.recruiters.push({
      id: user.recruiterId,
      displayName: user.displayName,
      title: user.title,
    });
    return user;
  }

  addSlot(fair, recruiter, overrides) {
    const slot = buildSlot(fair, recruiter, overrides);
    this.slots.push(slot);
    return slot;
  }

  addBooking(slot, student, overrides) {
    const fair = this.findFair(slot.fairId);
    const employer = this.findEmployer(slot.fairId, slot.employerId);
    const booking = buildBooking({ fair, employer, slot, student }, overrides);
    this.bookings.push(booking);
    if (booking.state !== 'cancelled') slot.bookedCount += 1;
    return booking;
  }

  findFair(fairId) {
    return this.fairs.find((fair) => fair.id === fairId);
  }

  findEmployer(fairId, employerId) {
    return this.directoriesByFairId[fairId]?.find((employer) => employer.id === employerId);
  }

  issueToken(user) {
    const token = randomUUID();
    this.userIdsByToken.set(token, user.id);
    return token;
  }

  expireTokens() {
    this.userIdsByToken.clear();
  }
}
