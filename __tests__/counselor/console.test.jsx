import { screen } from '@testing-library/react-native';
import { FAULTS } from '../../test/api.fake';
import { createCounselorScenario } from '../../test/counselorScenario';
import { pressButton, pressControl } from '../../test/interactions';
import { getFairInstant } from '../../test/records';

const FLOOR_PLAN = { floorPlanUrl: '/images/plan.webp', planWidth: 1000, planHeight: 800 };
const RECTANGLE = { x: 10, y: 10, w: 60, h: 40 };

let api, database, fair, openHome, openConsole;

beforeEach(() => {
  ({ api, database, fair, openHome, openConsole } = createCounselorScenario());
});

describe('home', () => {
  it('lists only the fairs of the school of the counselor', async () => {
    database.addFair({ name: 'Birchfield Expo', schoolId: 'other-school' });

    await openHome();

    expect(screen.getByText('Spring Engineering Fair')).toBeOnTheScreen();
    expect(screen.queryByText('Birchfield Expo')).toBeNull();
  });

  it('leads a school without fairs to the fair editor', async () => {
    database.fairs = [];

    await openHome('Create your first fair');

    expect(screen.getByRole('heading', { name: 'New fair' })).toBeOnTheScreen();
  });
});

describe('next step', () => {
  it('is the import while the fair has no employers', async () => {
    await openConsole('Import a spreadsheet');

    expect(screen.getByRole('heading', { name: 'Import employers' })).toBeOnTheScreen();
  });

  it('is the floor plan once there are employers', async () => {
    database.addEmployer(fair);

    await openConsole();

    expect(screen.getByText('Next, add the floor plan')).toBeOnTheScreen();
  });

  it('counts the booths that are not on the floor plan', async () => {
    Object.assign(fair, FLOOR_PLAN);
    database.addEmployer(fair, RECTANGLE);
    database.addEmployer(fair, { name: 'Alderline Energy' });
    database.addEmployer(fair, { name: 'Lumière Capital' });

    await openConsole();

    expect(screen.getByText('2 booths aren’t on the floor plan')).toBeOnTheScreen();
    expect(screen.getByText('1 of 3 booths placed')).toBeOnTheScreen();
  });

  it('is absent once every booth is placed', async () => {
    Object.assign(fair, FLOOR_PLAN);
    database.addEmployer(fair, RECTANGLE);

    await openConsole();

    expect(screen.getByText('1 of 1 booth placed')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Place booths' })).toBeNull();
  });
});

describe('booking switch', () => {
  it('turns booking off for the fair', async () => {
    await openConsole();

    await pressControl('switch', 'Booking');

    expect(fair.bookingEnabled).toBe(false);
    expect(screen.getByRole('switch', { name: 'Booking' })).not.toBeChecked();
  });

  it('moves before the server answers', async () => {
    api.intercept('PATCH /fairs/:fairId', FAULTS.noAnswer);
    await openConsole();

    await pressControl('switch', 'Booking');

    expect(screen.getByRole('switch', { name: 'Booking' })).not.toBeChecked();
  });

  it('moves back and says why when the save fails', async () => {
    api.intercept('PATCH /fairs/:fairId', FAULTS.serverError);
    await openConsole();

    await pressControl('switch', 'Booking');

    expect(screen.getByRole('switch', { name: 'Booking' })).toBeChecked();
    expect(screen.getByText(/briefly unavailable/)).toBeOnTheScreen();
  });
});

it('shows the time of the last announcement in the zone of the fair', async () => {
  const createdAt = getFairInstant('09:40');
  database.announcements.push({ id: '1', fairId: fair.id, title: 'Doors', body: '', createdAt });

  await openConsole();

  expect(screen.getByText('Last sent 9:40 AM')).toBeOnTheScreen();
});

it('opens the fair as a student sees it', async () => {
  await openConsole('View as a student');

  expect(screen.getByRole('tab', { name: 'Employers' })).toBeSelected();
});

it.each([
  ['Details', 'Fair details'],
  ['Employers', 'Employers'],
  ['Floor plan', 'Floor plan'],
  ['Announcements', 'Announcements'],
  ['Students and bookings', /^Students/],
  ['Report', /report$/i],
])('opens the screen of the row "%s"', async (rowTitle, expectedHeading) => {
  await openConsole(rowTitle);

  expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
});

it('stays usable when the report fails to load', async () => {
  api.intercept('GET /fairs/:fairId/report', FAULTS.serverError);

  await openConsole();

  expect(screen.getByText('We couldn’t load the booking figures')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Details' })).toBeEnabled();
});

it('loads the fair on retry after a server error', async () => {
  const restoreRoute = api.intercept('GET /fairs/:fairId/employers', FAULTS.serverError);
  await openConsole();
  restoreRoute();

  await pressButton('Try again');

  expect(screen.getByText('Set up')).toBeOnTheScreen();
});

it('keeps its rows offline and says how old they are', async () => {
  const { setOnline } = await openConsole();

  await setOnline(false);

  expect(screen.getByText('Offline – showing data from 10:35 AM')).toBeOnTheScreen();
  expect(screen.getByText('Set up')).toBeOnTheScreen();
});
