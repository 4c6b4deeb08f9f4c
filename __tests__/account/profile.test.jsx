import { screen } from '@testing-library/react-native';
import { darkTheme } from '../../constants/theme';
import { createAccountScenario } from '../../test/accountSteps';
import { FAULTS } from '../../test/api.fake';
import { enterText, pressButton, pressControl } from '../../test/interactions';
import { buildSchool } from '../../test/records';
import renderApp from '../../test/renderApp';

let api, database, recruiter, student;

beforeEach(() => {
  ({ api, database, recruiter, student } = createAccountScenario());
});

function openProfile(user) {
  return renderApp({ api, user, link: 'profile' });
}

it('offers a guest no account actions', async () => {
  await openProfile();

  expect(screen.getByText('Skip the line at the fair')).toBeOnTheScreen();
  expect(screen.queryByText('Sign out')).toBeNull();
});

it('keeps the chosen theme across a restart', async () => {
  const { restartApp } = await openProfile();

  await pressControl('radio', 'Dark');
  await restartApp();

  expect(screen.getByText('Career fairs')).toHaveStyle({ color: darkTheme.colors.onSurface });
});

it('shows a recruiter the employer and no résumé', async () => {
  await openProfile(recruiter);

  expect(screen.getByText('University recruiter · Halcyon Robotics')).toBeOnTheScreen();
  expect(screen.queryByText('Résumé')).toBeNull();
});

it('shows a change from another device when the app returns to the foreground', async () => {
  const { setForeground } = await openProfile(student);
  await setForeground(false);
  student.displayName = 'Maya O. Lind';

  await setForeground(true);

  expect(screen.getByText('Maya O. Lind')).toBeOnTheScreen();
});

it('disables changes to the account while offline and says why', async () => {
  const { setOnline } = await openProfile(student);

  await setOnline(false);

  expect(screen.getByText('Changes to your account need a connection.')).toBeOnTheScreen();
  expect(screen.getByRole('switch')).toBeDisabled();
  for (const name of ['Replace', 'Delete', 'Delete account']) {
    expect(screen.getByRole('button', { name })).toBeDisabled();
  }
});

describe('counselor sharing', () => {
  it('is saved when switched off', async () => {
    await openProfile(student);

    await pressControl('switch', 'Career counselors');

    expect(student.counselorSharingEnabled).toBe(false);
    expect(screen.getByRole('switch')).not.toBeChecked();
  });

  it('switches back on when saving fails', async () => {
    api.intercept('PATCH /me', FAULTS.serverError);
    await openProfile(student);

    await pressControl('switch', 'Career counselors');

    expect(screen.getByRole('switch')).toBeChecked();
    expect(screen.getByText(/briefly unavailable/)).toBeOnTheScreen();
  });
});

describe('the editor', () => {
  async function openEditor(user) {
    await openProfile(user);
    await pressButton(user.displayName);
  }

  async function saveName(displayName) {
    await enterText('Full name', displayName);
    await pressButton('Save');
  }

  it('shows a saved name on Profile', async () => {
    await openEditor(student);

    await saveName('Maya O. Lind');

    expect(screen.getByRole('button', { name: 'Maya O. Lind' })).toBeOnTheScreen();
  });

  it('moves a student to another school', async () => {
    database.schools.push(buildSchool({ name: 'Birchfield College' }));
    await openEditor(student);

    await pressButton('School: Alder State University');
    await pressControl('radio', 'Birchfield College');
    await pressButton('Save');

    expect(screen.getByText('Student · Birchfield College')).toBeOnTheScreen();
  });

  it('sends only the name and title of a recruiter', async () => {
    await openEditor(recruiter);

    await enterText('Job title (optional)', '');
    await pressButton('Save');

    expect(api.getRequestBodies('PATCH /me')).toEqual([
      { displayName: 'Dana Whitlock', title: '' },
    ]);
  });

  it('sends only the name of a counselor', async () => {
    await openEditor(database.addCounselor());

    await saveName('Renée C.');

    expect(api.getRequestBodies('PATCH /me')).toEqual([{ displayName: 'Renée C.' }]);
  });

  it('refuses a blank name', async () => {
    await openEditor(student);

    await saveName('  ');

    expect(screen.getByText('Enter your name.')).toBeOnTheScreen();
  });

  it('keeps the text when saving fails', async () => {
    api.intercept('PATCH /me', FAULTS.serverError);
    await openEditor(student);

    await saveName('Maya O. Lind');

    expect(screen.getByText(/briefly unavailable/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Maya O. Lind');
  });

  it('gives way to Sign in when the token has expired', async () => {
    await openEditor(student);
    database.expireTokens();

    await saveName('Maya O. Lind');

    expect(await screen.findByText('Welcome back')).toBeOnTheScreen();
  });

  it('asks before discarding an edit', async () => {
    await openEditor(student);
    await enterText('Full name', 'Maya O. Lind');

    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});
