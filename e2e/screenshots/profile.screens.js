import {
  expect,
  getButton,
  getField,
  getVisibleText,
  matchApiPath,
  openApp,
  test,
} from '../support/app';
import {
  buildUpload,
  createStudent,
  findFair,
  RESUME_PATH,
  signInDemoAccount,
} from '../support/server';
import { captureLoadingAndError, captureOffline, captureScreen } from './capture';

const LONG_NAME =
  'María de los Ángeles Fernández-Wolfeschlegelstein Oyelaran Raghunathan de Castro';

test('student profile', async ({ page }) => {
  await openApp(page, '/profile', await signInDemoAccount('student'));
  const accessRow = getButton(page, /\d employers? you booked/);
  await expect(accessRow).toBeVisible();
  await captureScreen(page, 'profile');
  await captureOffline(page, 'profile');

  await accessRow.tap();
  await captureScreen(page, 'resume-access');
  await captureOffline(page, 'resume-access');

  await getButton(page, 'Back').tap();
  await getButton(page, 'Delete').tap();
  await expect(getVisibleText(page, 'Cancel your bookings first')).toBeVisible();
  await captureScreen(page, 'profile-resume-in-use');
});

test('guest profile', async ({ page }) => {
  await openApp(page, '/profile');
  await expect(getButton(page, 'Sign in')).toBeVisible();
  await captureScreen(page, 'profile-guest');
});

test('recruiter profile', async ({ page }) => {
  await openApp(page, '/profile', await signInDemoAccount('recruiter'));
  await expect(getButton(page, 'Sign out')).toBeVisible();
  await captureScreen(page, 'profile-recruiter');

  await getButton(page, 'Delete account').tap();
  await captureScreen(page, 'profile-delete-account');
});

test('profile without a résumé', async ({ page, counselor }) => {
  const uploadRoute = new Promise((resolve) => page.route(matchApiPath(/^\/me\/resume$/), resolve));
  await openApp(page, '/profile', await createStudent(counselor, { hasResume: false }));
  await getButton(page, /No employers yet/).tap();
  await captureScreen(page, 'resume-access-empty');
  await getButton(page, 'Back').tap();
  await captureScreen(page, 'profile-empty');

  page.once('filechooser', (fileChooser) => fileChooser.setFiles(RESUME_PATH));
  await getButton(page, 'Upload résumé').tap();
  const route = await uploadRoute;
  await captureScreen(page, 'profile-uploading');

  await route.abort();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'profile-upload-error');
});

test('upload prompt before booking', async ({ page, counselor }) => {
  const fair = await findFair('Spring Engineering Fair');
  const { user: recruiter } = await signInDemoAccount('recruiter');
  const student = await createStudent(counselor, { hasResume: false });
  await openApp(page, `/fairs/${fair.id}/employers/${recruiter.employerId}`, student);
  await getButton(page, 'Book a time').tap();
  await captureScreen(page, 'profile-upload-prompt');
});

test('profile and editor with long names', async ({ page, counselor }) => {
  const student = await createStudent(counselor, { displayName: LONG_NAME });
  const upload = buildUpload(RESUME_PATH);
  upload.append('fileName', `${LONG_NAME.replaceAll(' ', '_')}.pdf`);
  await student.client.post('/me/resume', upload);
  await openApp(page, '/profile', student);
  await expect(getVisibleText(page, /_Castro\.pdf/)).toBeVisible();
  await captureScreen(page, 'profile-long-names');

  await getVisibleText(page, LONG_NAME).tap();
  await captureScreen(page, 'profile-editor');
  await captureOffline(page, 'profile-editor');

  await getField(page, 'Full name').clear();
  await getButton(page, 'Save').tap();
  await captureScreen(page, 'profile-editor-invalid');
});

test('résumé access loading and error', async ({ page }) => {
  await captureLoadingAndError(page, {
    name: 'resume-access',
    pathPattern: /^\/me\/resume\/access$/,
    async openScreen() {
      await openApp(page, '/profile', await signInDemoAccount('student'));
      await getButton(page, /Employers you booked/).tap();
    },
  });
});
