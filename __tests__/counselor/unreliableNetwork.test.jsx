import { screen } from '@testing-library/react-native';
import { FAULTS } from '../../test/api.fake';
import { createCounselorScenario } from '../../test/counselorScenario';
import { deferResponses, enterText, pressButton, pressDialogButton } from '../../test/interactions';

let api, database, openHome, openConsole;

beforeEach(() => {
  ({ api, database, openHome, openConsole } = createCounselorScenario());
});

async function submitNewFair() {
  await openHome('New fair');
  await enterText('Fair name', 'Startup Night');
  await enterText('Venue', 'Innovation Hub');
  await pressButton('Create fair');
}

it('warns in a form that saving needs a connection', async () => {
  const { setOnline } = await openHome('New fair');

  await setOnline(false);

  expect(screen.getByText('You’re offline. Reconnect to save.')).toBeOnTheScreen();
});

describe('a save that succeeds after its screen has closed', () => {
  async function discardForm() {
    await pressButton('Back');
    await pressDialogButton('Discard');
  }

  it('does not replace the home screen with the new fair', async () => {
    const releaseResponses = deferResponses(api, 'POST /fairs');
    await submitNewFair();
    await discardForm();

    await releaseResponses();

    expect(screen.getByRole('button', { name: 'New fair' })).toBeOnTheScreen();
  });

  it('does not close the roster under the employer editor', async () => {
    const releaseResponses = deferResponses(api, 'POST /fairs/:fairId/employers');
    await openConsole('Employers', 'Add employer');
    await enterText('Employer name', 'Corvane');
    await pressButton('Add to fair');
    await discardForm();

    await releaseResponses();

    expect(await screen.findByRole('button', { name: 'Corvane' })).toBeOnTheScreen();
  });
});

describe('a retry after a lost response', () => {
  async function sendAnnouncement(message) {
    await enterText('Message', message);
    await pressButton('Send announcement');
    await pressDialogButton('Send');
  }

  async function sendAnnouncementWithoutResponse(message) {
    const restoreRoute = api.intercept('POST /fairs/:fairId/announcements', FAULTS.lostResponse);
    await openConsole('Announcements');
    await enterText('Title', 'Room change');
    await sendAnnouncement(message);
    restoreRoute();
  }

  it('creates no second fair', async () => {
    const restoreRoute = api.intercept('POST /fairs', FAULTS.lostResponse);
    await submitNewFair();
    restoreRoute();

    await pressButton('Create fair');

    expect(database.fairs.filter(({ name }) => name === 'Startup Night')).toHaveLength(1);
    expect(screen.queryByLabelText('Fair name')).toBeNull();
  });

  it('sends no second announcement', async () => {
    await sendAnnouncementWithoutResponse('Hall B');

    await sendAnnouncement('Hall B');

    expect(database.announcements).toHaveLength(1);
  });

  it('sends an announcement whose text was corrected', async () => {
    await sendAnnouncementWithoutResponse('Hall B');

    await sendAnnouncement('Hall C');

    expect(database.announcements.map(({ body }) => body)).toEqual(['Hall B', 'Hall C']);
  });
});
