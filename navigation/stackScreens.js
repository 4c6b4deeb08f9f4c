import { ROUTES } from '../constants/routes';
import AnnouncementsScreen from '../screens/AnnouncementsScreen';
import BookTimeScreen from '../screens/BookTimeScreen';
import BoothEditorScreen from '../screens/BoothEditorScreen';
import CandidateScreen from '../screens/CandidateScreen';
import CounselorConsoleScreen from '../screens/CounselorConsoleScreen';
import CounselorFairsScreen from '../screens/CounselorFairsScreen';
import EmployerDetailScreen from '../screens/EmployerDetailScreen';
import EmployerEditorScreen from '../screens/EmployerEditorScreen';
import EmployerImportScreen from '../screens/EmployerImportScreen';
import EmployerRosterScreen from '../screens/EmployerRosterScreen';
import FairEditorScreen from '../screens/FairEditorScreen';
import FairListScreen from '../screens/FairListScreen';
import FairReportScreen from '../screens/FairReportScreen';
import FloorPlanSetupScreen from '../screens/FloorPlanSetupScreen';
import InboxScreen from '../screens/InboxScreen';
import InviteCodesScreen from '../screens/InviteCodesScreen';
import NoteEditorScreen from '../screens/NoteEditorScreen';
import PasswordResetScreen from '../screens/PasswordResetScreen';
import PitchPracticeScreen from '../screens/PitchPracticeScreen';
import ProfileEditorScreen from '../screens/ProfileEditorScreen';
import ProfileScreen from '../screens/ProfileScreen';
import RecruiterConsoleScreen from '../screens/RecruiterConsoleScreen';
import RecruiterFairsScreen from '../screens/RecruiterFairsScreen';
import ResumeAccessScreen from '../screens/ResumeAccessScreen';
import SignInScreen from '../screens/SignInScreen';
import SignUpScreen from '../screens/SignUpScreen';
import SlotEditorScreen from '../screens/SlotEditorScreen';
import StudentDetailScreen from '../screens/StudentDetailScreen';
import StudentsScreen from '../screens/StudentsScreen';
import TipArticleScreen from '../screens/TipArticleScreen';

const GUEST_SCREENS = {
  [ROUTES.home]: FairListScreen,
  [ROUTES.fairList]: FairListScreen,
  [ROUTES.employerDetail]: EmployerDetailScreen,
  [ROUTES.bookTime]: BookTimeScreen,
  [ROUTES.noteEditor]: NoteEditorScreen,
  [ROUTES.tipArticle]: TipArticleScreen,
  [ROUTES.pitchPractice]: PitchPracticeScreen,
  [ROUTES.inbox]: InboxScreen,
  [ROUTES.signIn]: SignInScreen,
  [ROUTES.signUp]: SignUpScreen,
  [ROUTES.passwordReset]: PasswordResetScreen,
  [ROUTES.profile]: ProfileScreen,
};

const SIGNED_IN_SCREENS = {
  ...GUEST_SCREENS,
  [ROUTES.profileEditor]: ProfileEditorScreen,
};

const SCREENS_BY_ROLE = {
  student: { ...SIGNED_IN_SCREENS, [ROUTES.resumeAccess]: ResumeAccessScreen },
  recruiter: {
    ...SIGNED_IN_SCREENS,
    [ROUTES.home]: RecruiterFairsScreen,
    [ROUTES.recruiterConsole]: RecruiterConsoleScreen,
    [ROUTES.slotEditor]: SlotEditorScreen,
    [ROUTES.candidate]: CandidateScreen,
  },
  counselor: {
    ...SIGNED_IN_SCREENS,
    [ROUTES.home]: CounselorFairsScreen,
    [ROUTES.counselorConsole]: CounselorConsoleScreen,
    [ROUTES.fairEditor]: FairEditorScreen,
    [ROUTES.fairReport]: FairReportScreen,
    [ROUTES.announcements]: AnnouncementsScreen,
    [ROUTES.students]: StudentsScreen,
    [ROUTES.studentDetail]: StudentDetailScreen,
    [ROUTES.employerRoster]: EmployerRosterScreen,
    [ROUTES.employerEditor]: EmployerEditorScreen,
    [ROUTES.employerImport]: EmployerImportScreen,
    [ROUTES.inviteCodes]: InviteCodesScreen,
    [ROUTES.floorPlanSetup]: FloorPlanSetupScreen,
    [ROUTES.boothEditor]: BoothEditorScreen,
  },
};

/** Returns screens by route name. The stack closes a route that leaves this set, as on sign-out. */
export function getStackScreens(user) {
  return user ? SCREENS_BY_ROLE[user.role] : GUEST_SCREENS;
}
