import { screen } from '@testing-library/react-native';
import { MEBIBYTE } from '../../constants/limits';
import { UPLOAD_DELAY_MS } from '../../services/offline/recordSync';
import {
  createAccountScenario,
  goBackToProfile,
  preparePickedFile,
  submitSignIn,
} from '../../test/accountSteps';
import { FAULTS } from '../../test/api.fake';
import { advanceTime, pressButton, pressDialogButton } from '../../test/interactions';
import renderApp from '../../test/renderApp';

const ADD_FAVORITE = 'Add Halcyon Robotics to favorites';
const PERSIST_TIME_MS = 5000;

let api, database, fair, slot, student, employerLink, booking, app;

beforeEach(async () => {
  ({ api, database, fair, slot, student, employerLink } = createAccountScenario());
  booking = database.addBooking(slot, student);
  app = await renderApp({ api, user: student, link: employerLink });
});

async function readStorageText() {
  await advanceTime(PERSIST_TIME_MS);
  return JSON.stringify([...app.device.storage.valuesByKey]);
}

describe('an expired token', () => {
  async function starWithExpiredToken() {
    database.expireTokens();
    await pressButton(ADD_FAVORITE);
    await advanceTime(UPLOAD_DELAY_MS);
    await screen.findByText('Welcome back');
  }

  it('opens Sign in with the reason and the email', async () => {
    await starWithExpiredToken();

    expect(screen.getByText('Your session ended')).toBeOnTheScreen();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(student.email);
  });

  it('opens Sign in when the phone has lost the token', async () => {
    await app.device.tokenStorage.clearToken();

    await app.restartApp();

    expect(screen.getByText('Your session ended')).toBeOnTheScreen();
  });

  it('does not open Sign in again, so that browsing goes on', async () => {
    await starWithExpiredToken();
    await pressButton('Back');

    await app.restartApp({ link: `fairs/${fair.id}` });

    expect(screen.getByText('Halcyon Robotics')).toBeOnTheScreen();
  });

  it('keeps a star, which is uploaded after signing in', async () => {
    await starWithExpiredToken();

    await submitSignIn(student);

    expect(database.favorites).toMatchObject([{ userId: student.id, deleted: false }]);
  });

  it.each([
    ['answers', (respond) => respond()],
    ['drops the connection', FAULTS.lostRequest],
  ])('opens Sign in for a 4 MB upload when the server %s', async (description, interceptor) => {
    await goBackToProfile();
    database.expireTokens();
    api.intercept('POST /me/resume', interceptor);
    preparePickedFile(app.device, { size: 4 * MEBIBYTE });

    await pressButton('Replace');

    expect(await screen.findByText('Welcome back')).toBeOnTheScreen();
    expect(screen.queryByText(/couldn’t reach/, { includeHiddenElements: true })).toBeNull();
  });

  it('lets the student sign in again from Profile', async () => {
    await starWithExpiredToken();
    await pressButton('Back');
    await goBackToProfile();

    await pressButton('Sign in again');
    await submitSignIn(student);

    expect(screen.getByText('maya-okafor.pdf')).toBeOnTheScreen();
  });

  it('lets the student sign out from Profile', async () => {
    await starWithExpiredToken();
    await pressButton('Back');
    await goBackToProfile();

    await pressButton('Sign out');
    await pressDialogButton('Sign out');

    expect(await readStorageText()).not.toContain(student.id);
  });

  describe('when someone else signs in', () => {
    beforeEach(async () => {
      await starWithExpiredToken();
      await submitSignIn(database.addStudent({ displayName: 'Theo Marsh' }));
    });

    it('neither shows nor uploads the star of the former owner', async () => {
      await app.restartApp({ link: employerLink });

      expect(screen.getByLabelText(ADD_FAVORITE)).toBeOnTheScreen();
      expect(database.favorites).toEqual([]);
    });

    it('removes the cached queries and downloaded files of the former owner', async () => {
      expect(await readStorageText()).not.toContain(booking.id);
      expect(app.device.files.deleteCachedFiles).toHaveBeenCalled();
    });

    it('uploads the star once its owner signs in', async () => {
      await pressButton('Profile');
      await pressButton('Sign out');
      await pressButton('Profile');
      await pressButton('Sign in');

      await submitSignIn(student);

      expect(database.favorites).toMatchObject([{ userId: student.id }]);
    });
  });
});

describe('sign-out', () => {
  async function starAndSignOut() {
    await pressButton(ADD_FAVORITE);
    await goBackToProfile();
    await pressButton('Sign out');
  }

  it('uploads a pending change first', async () => {
    await starAndSignOut();

    expect(database.favorites).toHaveLength(1);
  });

  it('revokes the token', async () => {
    await starAndSignOut();

    expect(database.userIdsByToken.size).toBe(0);
  });

  it('stops waiting for a server that never answers, and asks about the change', async () => {
    api.intercept('PUT /favorites', FAULTS.noAnswer);

    await starAndSignOut();
    await advanceTime(5000);

    expect(screen.getByText(/1 change to your favorites and notes/)).toBeOnTheScreen();
  });

  it('stores nothing from a sync response that arrives afterwards', async () => {
    api.intercept(
      'PUT /favorites',
      (respond) => new Promise((resolve) => setTimeout(resolve, 8000, respond())),
    );
    await starAndSignOut();
    await advanceTime(5000);

    await pressDialogButton('Sign out');

    expect(await readStorageText()).not.toContain(student.id);
  });

  it('does not wait for the token to be revoked', async () => {
    api.intercept('POST /auth/signout', FAULTS.noAnswer);

    await starAndSignOut();

    expect(screen.getByText('Signed out')).toBeOnTheScreen();
  });

  it('keeps an unsynced change when the student cancels', async () => {
    await app.setOnline(false);
    await starAndSignOut();

    await pressDialogButton('Cancel');
    await app.setOnline(true);

    expect(database.favorites).toHaveLength(1);
  });

  it('works offline once the student gives up the change', async () => {
    await app.setOnline(false);
    await starAndSignOut();

    await pressDialogButton('Sign out');

    expect(await app.device.tokenStorage.loadToken()).toBeNull();
  });
});

async function deleteAccount() {
  await pressButton('Delete account');
  await pressDialogButton('Delete');
}

describe('account deletion', () => {
  beforeEach(goBackToProfile);

  it('names the consequence before it deletes anything', async () => {
    await pressButton('Delete account');

    expect(screen.getByText(/your upcoming bookings cancelled/)).toBeOnTheScreen();
    expect(database.users).toContain(student);
  });

  it('deletes the account on the server', async () => {
    await deleteAccount();

    expect(database.users).not.toContain(student);
  });

  it('keeps the session when the server fails', async () => {
    api.intercept('DELETE /me', FAULTS.serverError);

    await deleteAccount();

    expect(screen.getByText(/briefly unavailable/)).toBeOnTheScreen();
    expect(screen.getByText('maya-okafor.pdf')).toBeOnTheScreen();
  });
});

it.each([
  ['sign-out', () => pressButton('Sign out')],
  ['account deletion', deleteAccount],
])('leaves nothing of the account on the phone after %s', async (description, leaveAccount) => {
  await pressButton(ADD_FAVORITE);
  await goBackToProfile();
  expect(await readStorageText()).toContain(booking.id);

  await leaveAccount();

  expect(await readStorageText()).not.toContain(student.id);
  expect(await app.device.tokenStorage.loadToken()).toBeNull();
  expect(app.device.files.deleteCachedFiles).toHaveBeenCalled();
});
