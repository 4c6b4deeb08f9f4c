import account from './account.json';
import booking from './booking.json';
import boothEditor from './boothEditor.json';
import common from './common.json';
import counselor from './counselor.json';
import employerImport from './employerImport.json';
import employerRoster from './employerRoster.json';
import employers from './employers.json';
import errors from './errors.json';
import fairs from './fairs.json';
import floorPlan from './floorPlan.json';
import inbox from './inbox.json';
import myDay from './myDay.json';
import notes from './notes.json';
import profile from './profile.json';
import recruiter from './recruiter.json';
import report from './report.json';
import tips from './tips.json';

export default {
  account,
  booking,
  boothEditor,
  common,
  counselor,
  employerImport,
  employerRoster,
  employers,
  errors,
  fairs,
  floorPlan,
  inbox,
  myDay,
  notes,
  profile,
  recruiter,
  report,
  tips,
};
