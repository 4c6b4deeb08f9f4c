import { randomUUID } from 'node:crypto';
import { fireEvent, screen } from '@testing-library/react-native';
import { FAULTS } from '../../test/api.fake';
import createBookingScenario from '../../test/bookingScenario';
import { addNotification, NOTIFICATION_PAGE_SIZE } from '../../test/fakeApi/notifications.routes';
import { pressButton } from '../../test/interactions';
import { waitForLiveUpdate } from '../../test/liveSteps';
import { getFairInstant, NOW } from '../../test/records';
import renderApp from '../../test/renderApp';

const TITLE = 'Something changed';

let api, database, fair, student, employer;

const launchApp = () => renderApp({ api, user: student });
const countUnread = () => database.notifications.filter(({ readAt }) => !readAt).length;

function addEntry(fields) {
  const defaults = { fairId: fair.id, employerId: employer.id, kind: 'booth_moved', title: TITLE };
  return addNotification(database, student, { ...defaults, ...fields });
}

function addEntries(entryCount) {
  for (let index = 0; index < entryCount; index += 1) {
    addEntry({ createdAt: new Date(NOW - index * 1000).toISOString() });
  }
}

async function openInbox() {
  const app = await launchApp();
  await pressButton(/^Inbox/);
  return app;
}

beforeEach(() => {
  const scenario = createBookingScenario();
  ({ api, database, fair, student } = scenario);
  ({ employer } = scenario.addEmployerWithSlots({}, ['11:00']));
});

describe('the bell', () => {
  it('counts the unread entries', async () => {
    addEntries(2);
    addEntry({ readAt: getFairInstant('10:00') });

    await launchApp();

    expect(screen.getByRole('button', { name: 'Inbox, 2 unread' })).toBeOnTheScreen();
  });

  it('shortens a count above nine', async () => {
    addEntries(10);

    await launchApp();

    expect(screen.getByText('9+', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  it('has no count after the inbox was opened', async () => {
    addEntries(2);
    await openInbox();

    await pressButton('Back');

    expect(screen.getByRole('button', { name: 'Inbox' })).toBeOnTheScreen();
  });
});

describe('the list', () => {
  it('groups entries by their day in the zone of the fair', async () => {
    addEntry({ createdAt: getFairInstant('00:10') });
    addEntry({ createdAt: getFairInstant('23:50', '2027-02-08') });
    addEntry({ createdAt: getFairInstant('15:00', '2027-02-05') });

    await openInbox();

    const headings = screen.getAllByRole('heading').map((heading) => heading.props.children);
    expect(headings).toEqual(['Inbox', 'Today', 'Yesterday', 'Friday, February 5']);
    expect(screen.getByText('11:50 PM · Spring Engineering Fair')).toBeOnTheScreen();
  });

  it('shows the notice of a fair that no longer exists', async () => {
    addEntry({ kind: 'fair_cancelled', fairId: randomUUID(), employerId: null });

    await openInbox();

    expect(screen.getByText(TITLE)).toBeOnTheScreen();
  });

  it.each([
    ['reminder', 'Your day is open'],
    ['booking_cancelled', 'Book a time'],
    ['waitlist_opening', 'Book a time'],
    ['booth_moved', 'Floor plan not published yet'],
    ['employer_withdrawn', 'Your day is open'],
    ['fair_cancelled', 'Career fairs'],
    ['announcement', 'Halcyon Robotics'],
    ['future_kind', 'Halcyon Robotics'],
  ])('leads from the kind %s to the screen with "%s"', async (kind, expectedText) => {
    addEntry({ kind });
    await openInbox();

    await pressButton(TITLE);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('offers the fairs when it is empty', async () => {
    await openInbox();

    await pressButton('Browse fairs');

    expect(screen.getByRole('heading', { name: 'Career fairs' })).toBeOnTheScreen();
  });

  it('offers a retry after an error', async () => {
    addEntry();
    const restoreRoute = api.intercept('GET /me/notifications', FAULTS.serverError);
    await openInbox();

    restoreRoute();
    await pressButton('Try again');

    expect(screen.getByText(TITLE)).toBeOnTheScreen();
  });

  it('opens after an offline restart', async () => {
    addEntry();
    const { restartApp, setOnline } = await launchApp();
    await setOnline(false);
    await restartApp();

    await pressButton(/^Inbox/);

    expect(screen.getByText(TITLE)).toBeOnTheScreen();
    expect(screen.getByText(/^Offline – showing data from/)).toBeOnTheScreen();
  });
});

describe('marking as read', () => {
  it('keeps an entry labelled as new during the visit', async () => {
    addEntry();
    addEntry({ readAt: getFairInstant('10:00') });

    await openInbox();

    expect(countUnread()).toBe(0);
    expect(screen.getAllByText('New')).toHaveLength(1);
  });

  it('waits for the connection', async () => {
    addEntry();
    const { setOnline } = await launchApp();
    await setOnline(false);
    await pressButton(/^Inbox/);

    await setOnline(true);

    expect(countUnread()).toBe(0);
  });

  it('sends one request when the server fails', async () => {
    addEntry();
    const answerRequest = jest.fn(FAULTS.serverError);
    api.intercept('POST /me/notifications/read', answerRequest);

    await openInbox();
    await waitForLiveUpdate();

    expect(answerRequest).toHaveBeenCalledTimes(1);
  });

  it('skips an entry that arrives while another screen covers the inbox', async () => {
    addEntry();
    const { device } = await openInbox();
    await pressButton(TITLE);

    addEntry();
    device.socketServer.publishToUser(student, { type: 'notifications_changed' });
    await waitForLiveUpdate();

    expect(screen.getByRole('button', { name: 'Inbox, 1 unread' })).toBeOnTheScreen();
  });
});

describe('with more than one page', () => {
  async function scrollToEnd() {
    fireEvent(screen.getByTestId('inbox-list'), 'endReached');
    await waitForLiveUpdate();
  }

  beforeEach(async () => {
    addEntries(NOTIFICATION_PAGE_SIZE + 5);
    await openInbox();
  });

  it('leaves older entries unread until the student scrolls to them', async () => {
    expect(countUnread()).toBe(5);

    await scrollToEnd();

    expect(countUnread()).toBe(0);
  });

  it('offers a retry when the next page fails', async () => {
    const restoreRoute = api.intercept('GET /me/notifications', FAULTS.serverError);
    await scrollToEnd();

    restoreRoute();
    await pressButton('Try again');
    await waitForLiveUpdate();

    expect(countUnread()).toBe(0);
  });
});
