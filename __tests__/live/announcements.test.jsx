import { screen } from '@testing-library/react-native';
import { FAULTS } from '../../test/api.fake';
import createBookingScenario from '../../test/bookingScenario';
import {
  addAnnouncement,
  addNotification,
  NOTIFICATION_PAGE_SIZE,
} from '../../test/fakeApi/notifications.routes';
import { enterText, pressButton, pressDialogButton } from '../../test/interactions';
import { waitForLiveUpdate } from '../../test/liveSteps';
import { getFairInstant } from '../../test/records';
import renderApp from '../../test/renderApp';

const TITLE = 'Doors open early';

let scenario, api, database, fair, student;

const getBell = (name) => screen.getByRole('button', { name });

function addEarlierAnnouncement(recipients) {
  const fields = { fairId: fair.id, title: TITLE, createdAt: getFairInstant('09:40') };
  addAnnouncement(database, fields, recipients);
}

beforeEach(() => {
  scenario = createBookingScenario();
  ({ api, database, fair, student } = scenario);
});

describe('a guest', () => {
  it('reads the announcements of a fair behind its bell', async () => {
    addEarlierAnnouncement();
    await scenario.openDirectory(null);

    await pressButton('Inbox, 1 unread');

    expect(screen.getByText(TITLE)).toBeOnTheScreen();
  });

  it('counts only the announcements since the last visit, also after a restart', async () => {
    addEarlierAnnouncement();
    const { restartApp } = await scenario.openDirectory(null);
    await pressButton(/^Inbox/);

    addAnnouncement(database, { fairId: fair.id, title: 'Last call' });
    await restartApp({ link: `fairs/${fair.id}` });

    expect(getBell('Inbox, 1 unread')).toBeOnTheScreen();
  });

  it('sees the count rise without a refresh', async () => {
    const { device } = await scenario.openDirectory(null);

    addEarlierAnnouncement();
    device.socketServer.publishToFair(fair, { type: 'announcements_changed' });
    await waitForLiveUpdate();

    expect(getBell('Inbox, 1 unread')).toBeOnTheScreen();
  });

  it('outside a fair is offered to sign in', async () => {
    await renderApp({ api });
    await pressButton('Inbox');

    await pressButton('Sign in');

    expect(screen.getByLabelText('Password')).toBeOnTheScreen();
  });
});

describe('a student', () => {
  it.each([
    ['with', () => [student]],
    ['without', () => []],
  ])('%s a copy in the inbox sees an announcement once', async (description, getRecipients) => {
    addEarlierAnnouncement(getRecipients());
    await scenario.openDirectory();

    await pressButton('Inbox, 1 unread');

    expect(screen.getAllByText(TITLE)).toHaveLength(1);
  });

  it('counts an announcement once while its copy is on a later page', async () => {
    addEarlierAnnouncement([student]);
    for (let index = 0; index < NOTIFICATION_PAGE_SIZE; index += 1) {
      addNotification(database, student, { fairId: fair.id, kind: 'reminder', title: 'Soon' });
    }

    await scenario.openDirectory();

    expect(getBell(`Inbox, ${NOTIFICATION_PAGE_SIZE + 1} unread`)).toBeOnTheScreen();
  });

  it('keeps the inbox when the announcements fail to load', async () => {
    addEarlierAnnouncement([student]);
    api.intercept('GET /fairs/:fairId/announcements', FAULTS.serverError);
    await scenario.openDirectory();

    await pressButton(/^Inbox/);

    expect(screen.getByText(TITLE)).toBeOnTheScreen();
    expect(screen.getByText('We couldn’t load this fair’s announcements')).toBeOnTheScreen();
  });
});

describe('a counselor', () => {
  let app;

  async function submitAnnouncement({ title = ' Room change ', body = 'Go to hall B.' } = {}) {
    await enterText('Title', title);
    await enterText('Message', body);
    await pressButton('Send announcement');
  }

  beforeEach(async () => {
    addEarlierAnnouncement();
    app = await renderApp({ api, user: database.addCounselor() });
    await pressButton(fair.name);
    await pressButton('Announcements');
  });

  it('sees when each announcement was sent, in the zone of the fair', () => {
    expect(screen.getByText('9:40 AM')).toBeOnTheScreen();
  });

  it('sends an announcement, which moves from the form to the history', async () => {
    await submitAnnouncement();

    await pressDialogButton('Send');

    expect(database.announcements.at(-1).title).toBe('Room change');
    expect(screen.getByText('Go to hall B.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
  });

  it('sends nothing without confirming', async () => {
    await submitAnnouncement();

    await pressDialogButton('Keep editing');

    expect(database.announcements).toHaveLength(1);
  });

  it.each([
    ['Enter a title.', { title: '  ' }],
    ['Enter a message.', { body: '' }],
    ['Shorten this to 2000 characters or fewer.', { body: 'a'.repeat(2001) }],
  ])('is told "%s"', async (expectedError, values) => {
    await submitAnnouncement(values);

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
  });

  it('keeps the text when sending fails', async () => {
    api.intercept('POST /fairs/:fairId/announcements', FAULTS.serverError);
    await submitAnnouncement();

    await pressDialogButton('Send');

    expect(screen.getByText(/try again/i)).toBeOnTheScreen();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Go to hall B.');
  });

  it('cannot send offline, and is told why', async () => {
    await app.setOnline(false);

    expect(screen.getByRole('button', { name: 'Send announcement' })).toBeDisabled();
    expect(
      screen.getByText('You’re offline. Reconnect to send an announcement.'),
    ).toBeOnTheScreen();
  });

  it('is asked before leaving a draft', async () => {
    await enterText('Title', 'Room change');

    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});
