import { screen } from '@testing-library/react-native';
import {
  createAccountScenario,
  enterIdentity,
  submitSignIn,
  submitStudentSignUp,
} from '../../test/accountSteps';
import { FAULTS } from '../../test/api.fake';
import { RESET_CODE } from '../../test/fakeApi/accounts.routes';
import { deferResponses, enterText, pressButton, pressControl } from '../../test/interactions';
import { PASSWORD } from '../../test/records';
import renderApp from '../../test/renderApp';

let api, database, employer, recruiter, student, app;

beforeEach(async () => {
  ({ api, database, employer, recruiter, student } = createAccountScenario());
  app = await renderApp({ api, link: 'profile' });
});

describe('Sign in', () => {
  beforeEach(() => pressButton('Sign in'));

  it('returns a student to the screen that opened it', async () => {
    await submitSignIn(student);

    expect(screen.getByText('Student · Alder State University')).toBeOnTheScreen();
  });

  it('keeps the session across a restart', async () => {
    await submitSignIn(student);

    await app.restartApp({ link: 'profile' });

    expect(screen.getByText('maya-okafor.pdf')).toBeOnTheScreen();
  });

  it('takes a recruiter to the home screen', async () => {
    await submitSignIn(recruiter);

    expect(screen.getByRole('button', { name: 'Profile' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Back' })).toBeNull();
  });

  it('accepts an email with the space that a keyboard suggestion appends', async () => {
    await submitSignIn({ email: 'Maya@alder.example ' });

    expect(screen.getByText('Maya Okafor')).toBeOnTheScreen();
  });

  it('names each invalid field and sends nothing', async () => {
    await submitSignIn({ email: 'maya' }, '');

    expect(screen.getByText('Enter an email like name@school.edu.')).toBeOnTheScreen();
    expect(screen.getByText('Enter your password.')).toBeOnTheScreen();
    expect(api.getRequestBodies('POST /auth/signin')).toEqual([]);
  });

  it('keeps the email after a wrong password', async () => {
    await submitSignIn(student, 'another-password');

    expect(screen.getByText('That email or password isn’t right.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(student.email);
  });

  it('can be retried after the server was unreachable', async () => {
    const restoreRoute = api.intercept('POST /auth/signin', FAULTS.lostRequest);
    await submitSignIn(student);
    expect(screen.getByText(/We couldn’t reach Fairday/)).toBeOnTheScreen();
    restoreRoute();

    await pressButton('Sign in');

    expect(screen.getByText('Maya Okafor')).toBeOnTheScreen();
  });

  it('says when the phone is offline', async () => {
    await app.setOnline(false);

    expect(screen.getByText('You’re offline. Connect to continue.')).toBeOnTheScreen();
  });
});

describe('Sign up', () => {
  beforeEach(() => pressButton('Create an account'));

  async function enterInvitation(roleLabel, inviteCode) {
    await pressControl('radio', roleLabel);
    await enterIdentity();
    await enterText('Invite code', inviteCode);
  }

  it('creates a student at the chosen school', async () => {
    await submitStudentSignUp();

    expect(screen.getByText('Theo Marsh')).toBeOnTheScreen();
    expect(screen.getByText('Student · Alder State University')).toBeOnTheScreen();
  });

  it('tells a student what counselors can see', () => {
    expect(screen.getByText(/counselors can see your résumé and bookings/)).toBeOnTheScreen();
  });

  it('sends the invite code and title of a recruiter, and no school', async () => {
    database.inviteCodes.push({ code: 'AB2C', role: 'recruiter', employerId: employer.id });
    await enterInvitation('Recruiter', 'AB2C');
    await enterText('Job title (optional)', 'Engineer');

    await pressButton('Create account');

    expect(api.getRequestBodies('POST /auth/signup')).toEqual([
      {
        role: 'recruiter',
        displayName: 'Theo Marsh',
        email: 'theo@alder.example',
        password: PASSWORD,
        inviteCode: 'AB2C',
        title: 'Engineer',
      },
    ]);
  });

  it('creates a counselor from an invite code', async () => {
    database.inviteCodes.push({ code: 'DE3F', role: 'counselor' });
    await enterInvitation('Counselor', 'DE3F');

    await pressButton('Create account');
    await pressButton('Profile');

    expect(screen.getByText('Counselor · Alder State University')).toBeOnTheScreen();
  });

  it('explains a refused invite code', async () => {
    await enterInvitation('Recruiter', 'USED');

    await pressButton('Create account');

    expect(screen.getByText(/That code is wrong, used or expired/)).toBeOnTheScreen();
  });

  it('requires a school of a student', async () => {
    await enterIdentity();

    await pressButton('Create account');

    expect(screen.getByText('Choose your school from the list.')).toBeOnTheScreen();
  });

  it('refuses a password of 7 characters', async () => {
    await submitStudentSignUp({ password: 'seven77' });

    expect(screen.getByText('Use at least 8 characters.')).toBeOnTheScreen();
  });

  it('carries an email that already has an account over to Sign in', async () => {
    await submitStudentSignUp({ email: student.email });
    expect(screen.getByText(/This email already has an account/)).toBeOnTheScreen();

    await pressButton('Sign in');

    expect(screen.getByText('Welcome back')).toBeOnTheScreen();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(student.email);
  });

  it('asks before discarding what was typed', async () => {
    await enterIdentity();

    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

it('offers to load the schools again on Sign up', async () => {
  const restoreRoute = api.intercept('GET /schools', FAULTS.serverError);
  await pressButton('Create an account');
  restoreRoute();

  await pressButton('Try again');
  await pressButton('School: Choose your school');

  expect(screen.getByRole('radio', { name: 'Alder State University' })).toBeOnTheScreen();
});

describe('Password reset', () => {
  beforeEach(async () => {
    await pressButton('Sign in');
    await enterText('Email', student.email);
    await pressButton('Forgot password?');
    await pressButton('Send code');
  });

  async function submitCode(code) {
    await enterText('8-digit code', code);
    await enterText('New password', 'a-new-password');
    await pressButton('Save and sign in');
  }

  it('signs in with the new password', async () => {
    await submitCode(RESET_CODE);

    expect(screen.getByText('Student · Alder State University')).toBeOnTheScreen();
  });

  it('accepts a code pasted with spaces', async () => {
    await submitCode(` ${RESET_CODE.slice(0, 4)} ${RESET_CODE.slice(4)} `);

    expect(screen.getByText('Password changed')).toBeOnTheScreen();
  });

  it('uses up no attempt on an incomplete code', async () => {
    await submitCode('4815');

    expect(screen.getByText('Enter the 8 digits from the email.')).toBeOnTheScreen();
    expect(api.getRequestBodies('POST /auth/password-reset/confirm')).toEqual([]);
  });

  it('explains a wrong code', async () => {
    await submitCode('00000000');

    expect(screen.getByText('That code is wrong or has expired.')).toBeOnTheScreen();
  });

  it('sends a new code to the same email', async () => {
    await pressButton('Send a new code');

    const { email } = student;
    expect(api.getRequestBodies('POST /auth/password-reset')).toEqual([{ email }, { email }]);
  });

  it('lets the user correct the email', async () => {
    await pressButton('Use a different email');

    expect(screen.getByLabelText('Email')).toHaveDisplayValue(student.email);
  });

  it('closes no other screen when signing in fails after the user has left', async () => {
    const releaseResponses = deferResponses(api, 'POST /auth/signin', FAULTS.lostRequest);
    await submitCode(RESET_CODE);
    await pressButton('Back');

    await releaseResponses();

    expect(screen.getByText('Welcome back')).toBeOnTheScreen();
  });

  it('returns to Sign in when the password changed but signing in failed', async () => {
    api.intercept('POST /auth/signin', FAULTS.lostRequest);

    await submitCode(RESET_CODE);

    expect(screen.getByText('Sign in with your new password.')).toBeOnTheScreen();
    expect(screen.getByText('Welcome back')).toBeOnTheScreen();
  });
});
