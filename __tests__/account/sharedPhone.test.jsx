import { screen } from '@testing-library/react-native';
import { UPLOAD_DELAY_MS } from '../../services/offline/recordSync';
import { createAccountScenario, submitSignIn } from '../../test/accountSteps';
import { advanceTime, pressButton, pressControl } from '../../test/interactions';
import renderApp from '../../test/renderApp';

const ADD_FAVORITE = 'Add Halcyon Robotics to favorites';
const CONTINUE_AS_GUEST = 'Not you? Continue as a guest';

let api, database, fair, student, app;

describe('after a session expires with an unsynced favorite', () => {
  beforeEach(async () => {
    ({ api, database, fair, student } = createAccountScenario());
    app = await renderApp({ api, user: student, link: `fairs/${fair.id}` });
    await app.setOnline(false);
    await pressButton(ADD_FAVORITE);
    await pressControl('checkbox', /^Favorites/);
    database.expireTokens();
    await app.setOnline(true);
  });

  it('a guest does not see the favorite', async () => {
    await pressButton(CONTINUE_AS_GUEST);

    await app.restartApp({ link: `fairs/${fair.id}` });

    expect(screen.getByLabelText(ADD_FAVORITE)).toBeOnTheScreen();
  });

  it('the favorite is uploaded when its owner returns after a guest', async () => {
    await pressButton(CONTINUE_AS_GUEST);
    await pressButton('Profile');
    await pressButton('Sign in');

    await submitSignIn(student);
    await advanceTime(UPLOAD_DELAY_MS);

    expect(database.favorites).toMatchObject([{ userId: student.id }]);
  });

  it('the next account does not get the filters', async () => {
    await submitSignIn(database.addStudent());

    await app.restartApp({ link: `fairs/${fair.id}` });

    expect(screen.getByRole('checkbox', { name: /^Favorites/ })).not.toBeChecked();
  });

  it('Notes names the account that it saves for', async () => {
    await app.restartApp({ link: `fairs/${fair.id}/notes` });

    expect(screen.getByText('Saving for Maya Okafor')).toBeOnTheScreen();
  });
});
