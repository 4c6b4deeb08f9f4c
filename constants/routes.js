// Each comment lists the route's params.
export const ROUTES = {
  home: 'Home',
  fairList: 'FairList',
  fairHome: 'FairHome', // fairId
  employerDetail: 'EmployerDetail', // fairId, employerId
  bookTime: 'BookTime', // fairId, employerId
  noteEditor: 'NoteEditor', // fairId, employerId, noteId?
  tipArticle: 'TipArticle', // articleId
  pitchPractice: 'PitchPractice',
  inbox: 'Inbox', // fairId?

  // Tabs of fairHome. Each receives fairId.
  employerList: 'EmployerList',
  floorPlan: 'FloorPlan', // employerId?
  myDay: 'MyDay',
  tips: 'Tips',
  notes: 'Notes',

  // Given fairId and employerId, the first four continue to that employer's bookTime.
  signIn: 'SignIn', // email?
  signUp: 'SignUp', // email?
  passwordReset: 'PasswordReset', // email?
  profile: 'Profile',
  profileEditor: 'ProfileEditor',
  resumeAccess: 'ResumeAccess',

  recruiterConsole: 'RecruiterConsole', // fairId
  slotEditor: 'SlotEditor', // fairId
  candidate: 'Candidate', // fairId, bookingId

  counselorConsole: 'CounselorConsole', // fairId
  fairEditor: 'FairEditor', // fairId?
  fairReport: 'FairReport', // fairId
  announcements: 'Announcements', // fairId
  students: 'Students', // fairId
  studentDetail: 'StudentDetail', // student: { id, displayName, email?, resume }
  employerRoster: 'EmployerRoster', // fairId
  employerEditor: 'EmployerEditor', // fairId, employerId?
  employerImport: 'EmployerImport', // fairId
  inviteCodes: 'InviteCodes', // employerId, or none for colleagues
  floorPlanSetup: 'FloorPlanSetup', // fairId
  boothEditor: 'BoothEditor', // fairId, employerId?
};
