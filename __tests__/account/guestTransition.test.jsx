import { screen } from '@testing-library/react-native';
import { UPLOAD_DELAY_MS } from '../../services/offline/recordSync';
import {
  createAccountScenario,
  goBackToProfile,
  preparePickedFile,
  submitSignIn,
  submitStudentSignUp,
} from '../../test/accountSteps';
import { RESET_CODE } from '../../test/fakeApi/accounts.routes';
import {
  advanceTime,
  deferResponses,
  enterText,
  pressButton,
  pressDialogButton,
} from '../../test/interactions';
import { getFairInstant } from '../../test/records';
import renderApp from '../../test/renderApp';

const ADD_FAVORITE = 'Add Halcyon Robotics to favorites';
const REMOVE_FAVORITE = 'Remove Halcyon Robotics from favorites';

let api, database, fair, recruiter, student, employerLink;

beforeEach(() => {
  ({ api, database, fair, recruiter, student, employerLink } = createAccountScenario());
});

describe('the booking detour', () => {
  async function startBooking(user) {
    const app = await renderApp({ api, user, link: employerLink });
    await pressButton('Book a time');
    return app;
  }

  async function signUpAndUploadResume() {
    const { device } = await startBooking();
    await pressButton('Create an account');
    await submitStudentSignUp();
    preparePickedFile(device);
    await pressButton('Upload résumé');
  }

  it('acceptance check 6: opens Profile with an upload prompt for a student without a résumé', async () => {
    await startBooking(database.addStudent({ resume: null }));

    expect(screen.getByRole('heading', { name: 'Profile' })).toBeOnTheScreen();
    expect(screen.getByText('Upload your résumé to book a time')).toBeOnTheScreen();
  });

  it('tells a guest why Sign in opened', async () => {
    await startBooking();

    expect(screen.getByText('Sign in to book a time with Halcyon Robotics.')).toBeOnTheScreen();
  });

  it('leads a student with a résumé from Sign in to the slots', async () => {
    await startBooking();

    await submitSignIn(student);

    expect(await screen.findByText('11:00 AM')).toBeOnTheScreen();
  });

  it('leads a new student through Sign up and the upload to the slots', async () => {
    await signUpAndUploadResume();

    expect(await screen.findByText('11:00 AM')).toBeOnTheScreen();
  });

  it('leaves none of its screens in the back stack', async () => {
    await signUpAndUploadResume();

    await pressButton('Back');

    expect(screen.getByText('Warehouse arms and grippers.')).toBeOnTheScreen();
  });

  it('continues through a password reset', async () => {
    await startBooking();
    await pressButton('Forgot password?');
    await enterText('Email', student.email);
    await pressButton('Send code');
    await enterText('8-digit code', RESET_CODE);
    await enterText('New password', 'a-new-password');

    await pressButton('Save and sign in');

    expect(await screen.findByText('11:00 AM')).toBeOnTheScreen();
  });

  it('ends when the student leaves Sign in before the answer', async () => {
    const releaseResponses = deferResponses(api, 'POST /auth/signin');
    await startBooking();
    await submitSignIn(student);
    await pressButton('Back');

    await releaseResponses();

    expect(screen.getByText('Warehouse arms and grippers.')).toBeOnTheScreen();
  });

  it('ends on the home screen for a recruiter', async () => {
    await startBooking();

    await submitSignIn(recruiter);

    expect(screen.getByRole('button', { name: 'Profile' })).toBeOnTheScreen();
  });
});

describe('the favorites of a guest', () => {
  let app;

  beforeEach(async () => {
    app = await renderApp({ api, link: employerLink });
    await pressButton(ADD_FAVORITE);
    await goBackToProfile();
    await pressButton('Sign in');
  });

  it('are uploaded at sign-up without a question', async () => {
    await pressButton('Create an account');

    await submitStudentSignUp();
    await advanceTime(UPLOAD_DELAY_MS);

    expect(database.favorites).toMatchObject([
      { employerName: 'Halcyon Robotics', userId: database.users.at(-1).id },
    ]);
  });

  it('are counted in the question at sign-in', async () => {
    await submitSignIn(student);

    expect(screen.getByText(/This phone has 1 favorite saved as a guest/)).toBeOnTheScreen();
  });

  it('join those of the account when the student agrees, also after a restart', async () => {
    const { id: employerId, name: employerName } = database.addEmployer(fair, { name: 'Corvane' });
    database.favorites.push({
      userId: student.id,
      fairId: fair.id,
      employerId,
      employerName,
      visitOrder: null,
      deleted: false,
      updatedAt: getFairInstant('09:00'),
    });
    await submitSignIn(student);

    await pressDialogButton('Add');
    await app.restartApp({ link: `fairs/${fair.id}` });

    expect(screen.getByLabelText(REMOVE_FAVORITE)).toBeOnTheScreen();
    expect(screen.getByLabelText('Remove Corvane from favorites')).toBeOnTheScreen();
    expect(database.favorites).toHaveLength(2);
  });

  it('are not uploaded when the student declines', async () => {
    await submitSignIn(student);

    await pressDialogButton('Don’t add');
    await advanceTime(UPLOAD_DELAY_MS);

    expect(database.favorites).toEqual([]);
  });

  it('are offered when a sign-in succeeds after its screen has closed', async () => {
    const releaseResponses = deferResponses(api, 'POST /auth/signin');
    await submitSignIn(student);
    await pressButton('Back');

    await releaseResponses();

    expect(screen.getByText('Add to your account?')).toBeOnTheScreen();
  });

  it('can be added from Profile after the student declined', async () => {
    await submitSignIn(student);
    await pressDialogButton('Don’t add');

    await pressButton('Add what you saved as a guest');
    await pressDialogButton('Add');
    await advanceTime(UPLOAD_DELAY_MS);

    expect(database.favorites).toMatchObject([{ userId: student.id }]);
  });

  it('come back at sign-out when the student declined', async () => {
    await submitSignIn(student);
    await pressDialogButton('Don’t add');

    await pressButton('Sign out');
    await app.restartApp({ link: employerLink });

    expect(screen.getByLabelText(REMOVE_FAVORITE)).toBeOnTheScreen();
  });

  it('are not offered to a recruiter', async () => {
    await submitSignIn(recruiter);

    expect(screen.queryByText('Add to your account?')).toBeNull();
  });
});
