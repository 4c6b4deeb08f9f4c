import { screen } from '@testing-library/react-native';
import { MAX_VALUE_BYTES } from '../../services/offline/storageLimits';
import { createAccountScenario } from '../../test/accountSteps';
import { pressButton, pullToRefresh } from '../../test/interactions';
import renderApp from '../../test/renderApp';

let api, database, fair, employer, slot, student, employerLink;

beforeEach(() => {
  ({ api, database, fair, employer, slot, student, employerLink } = createAccountScenario());
});

describe('a fair in a time zone that the phone lacks', () => {
  beforeEach(() => {
    Object.assign(fair, { timezone: 'America/Unknown', utcOffset: '-03:00' });
  });

  it('is listed with its local hours', async () => {
    await renderApp({ api });

    expect(screen.getByText(/12:00 – 6:00 PM/)).toBeOnTheScreen();
  });

  it('shows a booking at its local time', async () => {
    database.addBooking(slot, student);

    await renderApp({ api, user: student, link: `fairs/${fair.id}/my-day` });

    expect(screen.getByText('1:00')).toBeOnTheScreen();
  });
});

describe('a fair with a favorite that the counselor deletes', () => {
  let app;

  beforeEach(async () => {
    app = await renderApp({ api, link: employerLink });
    await pressButton('Add Halcyon Robotics to favorites');
    await app.restartApp();
    Object.assign(database, { fairs: [], directoriesByFairId: {} });
  });

  it('is listed as cancelled, also after an offline restart', async () => {
    await pullToRefresh();

    await app.setOnline(false);
    await app.restartApp();

    expect(screen.getByRole('button', { name: fair.name })).toHaveTextContent(/Cancelled/);
  });

  it('says so above its employers', async () => {
    await app.restartApp({ link: `fairs/${fair.id}` });

    expect(screen.getByText('This fair was cancelled')).toBeOnTheScreen();
  });

  it('offers no booking', async () => {
    await app.restartApp({ link: employerLink });

    expect(screen.getByText('This fair was cancelled')).toBeOnTheScreen();
    expect(screen.queryByText('Book a time')).toBeNull();
  });

  it('is listed as ended if it had already taken place', async () => {
    jest.setSystemTime(Date.parse(fair.endsAt) + 60_000);

    await app.restartApp();

    expect(screen.getByRole('button', { name: fair.name })).toHaveTextContent(/Ended/);
  });
});

describe('the warning that a fair is not kept offline', () => {
  const WARNING = 'This fair is too large to keep offline';

  it('shows for a directory over the storage limit', async () => {
    employer.logoUrl = `/images/${'x'.repeat(MAX_VALUE_BYTES)}`;

    await renderApp({ api, link: `fairs/${fair.id}/tips` });

    expect(screen.getByText(WARNING)).toBeOnTheScreen();
  });

  it('does not show for a directory that fits', async () => {
    await renderApp({ api, link: `fairs/${fair.id}/tips` });

    expect(screen.queryByText(WARNING)).toBeNull();
  });
});
