import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createFakeApi } from '../../test/api.fake';
import { enterText, pressButton } from '../../test/interactions';
import { openLink } from '../../test/liveSteps';
import renderApp from '../../test/renderApp';

let api, fair, employer;

const getHeading = (name) => screen.getByRole('heading', { name });

beforeEach(() => {
  api = createFakeApi();
  fair = api.database.addFair();
  employer = api.database.addEmployer(fair);
});

describe('from a cold start', () => {
  it.each([
    ['as it is', (fairId) => `fairs/${fairId}`],
    ['in capitals', (fairId) => `fairs/${fairId}`.toUpperCase()],
    ['with a trailing slash', (fairId) => `fairs/${fairId}/`],
    ['with tracking parameters', (fairId) => `fairs/${fairId}?utm_source=poster#top`],
  ])('opens a fair from its link %s', async (description, buildLink) => {
    await renderApp({ api, link: buildLink(fair.id) });

    expect(screen.getByText(employer.name)).toBeOnTheScreen();
  });

  it('opens an employer', async () => {
    await renderApp({ api, link: `fairs/${fair.id}/employers/${employer.id}` });

    expect(screen.getByText(employer.description)).toBeOnTheScreen();
  });

  it('goes back to the fair list', async () => {
    await renderApp({ api, link: `fairs/${fair.id}` });

    await pressButton('Back');

    expect(getHeading('Career fairs')).toBeOnTheScreen();
  });

  it('waits for a phone that is slow to report the link', async () => {
    const url = `fairday://fairs/${fair.id}`;
    Linking.getInitialURL.mockImplementationOnce(
      () => new Promise((resolve) => setTimeout(resolve, 400, url)),
    );

    await renderApp({ api });

    expect(await screen.findByText(employer.name)).toBeOnTheScreen();
  });

  it('says so when the fair does not exist', async () => {
    await renderApp({ api, link: `fairs/${randomUUID()}` });

    expect(getHeading('We couldn’t load this fair')).toBeOnTheScreen();
  });
});

describe('a malformed id', () => {
  it.each([
    'fairs/123',
    'fairs/..%2Fme',
    'fairs/%E0%A4%A',
    'fairs/FAIR_ID%2Fbookings.csv',
    'fairs/FAIR_ID%3Fscope=mine',
    'fairs/FAIR_ID%0A',
    'fairs/FAIR_ID/employers/..%2F..%2F..%2Fme/book',
  ])('in %s opens the fair list with a message, and reaches no request', async (link) => {
    await renderApp({ api, link: link.replace('FAIR_ID', fair.id) });

    expect(screen.getByText('That link doesn’t work')).toBeOnTheScreen();
    expect(api.getRequestPatterns()).toEqual(['GET /fairs']);
  });

  it('in the query is ignored', async () => {
    const user = api.database.addStudent({ resume: null });

    await renderApp({ api, user, link: `profile?fairId=..%2Fme&employerId=${employer.id}=x` });

    expect(getHeading('Profile')).toBeOnTheScreen();
    expect(screen.queryByText(/this employer/)).toBeNull();
  });
});

describe('while a fair is open', () => {
  let otherFair, otherEmployer, device;

  beforeEach(async () => {
    otherFair = api.database.addFair({ name: 'Startup Night' });
    otherEmployer = api.database.addEmployer(otherFair, { name: 'Tidewell', description: 'Dams.' });
    ({ device } = await renderApp({ api, link: `fairs/${fair.id}` }));
  });

  it('shows another fair without the search of the first', async () => {
    await enterText(/^Name, industry/, 'halcyon');

    await openLink(`fairs/${otherFair.id}`);

    expect(screen.getByText('Tidewell')).toBeOnTheScreen();
    expect(screen.queryByText(employer.name)).toBeNull();
  });

  it('opens the linked tab of another fair', async () => {
    await openLink(`fairs/${otherFair.id}/my-day`);

    expect(getHeading('Startup Night')).toBeOnTheScreen();
    expect(getHeading('Your day is open')).toBeOnTheScreen();
  });

  it('moves the subscription to the other fair', async () => {
    await openLink(`fairs/${otherFair.id}`);

    expect([...device.socketServer.getOpenSockets()[0].fairIds]).toEqual([otherFair.id]);
  });

  it('opens an employer of another fair', async () => {
    await openLink(`fairs/${otherFair.id}/employers/${otherEmployer.id}`);

    expect(screen.getByText('Dams.')).toBeOnTheScreen();
  });

  it('stays on the fair after a malformed link', async () => {
    await openLink('fairs/123');

    expect(screen.getByText(employer.name)).toBeOnTheScreen();
  });
});
