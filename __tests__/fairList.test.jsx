import { screen } from '@testing-library/react-native';
import { createFakeApi, FAULTS } from '../test/api.fake';
import { enterText, pressButton, setFairTime } from '../test/interactions';
import { getFairInstant } from '../test/records';
import renderApp from '../test/renderApp';

const NEXT_WEEK_HOURS = {
  startsAt: getFairInstant('10:00', '2027-02-17'),
  endsAt: getFairInstant('16:00', '2027-02-17'),
};

let api;

beforeEach(() => {
  api = createFakeApi();
});

function addStudentWithBooking(fair) {
  const { database } = api;
  const student = database.addStudent();
  const recruiter = database.addRecruiter(database.addEmployer(fair));
  database.addBooking(database.addSlot(fair, recruiter), student);
  return student;
}

it('says so when there are no fairs', async () => {
  await renderApp({ api });

  expect(screen.getByText('No fairs yet')).toBeOnTheScreen();
});

it('shows a skeleton until the fairs arrive', async () => {
  api.intercept('GET /fairs', FAULTS.noAnswer);

  await renderApp({ api });

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

it('marks the fair in progress', async () => {
  api.database.addFair();

  await renderApp({ api });

  expect(screen.getByText('Happening now')).toBeOnTheScreen();
});

it('shows the hours in the time zone of the fair', async () => {
  api.database.addFair();

  await renderApp({ api });

  expect(screen.getByText('Today · 10:00 AM – 4:00 PM EST')).toBeOnTheScreen();
});

it.each([
  [true, 'Booking available'],
  [false, 'Walk-up only'],
])('labels a fair with bookingEnabled %s as "%s"', async (bookingEnabled, expectedLabel) => {
  api.database.addFair({ ...NEXT_WEEK_HOURS, bookingEnabled });

  await renderApp({ api });

  expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
});

it('keeps only the fairs that match the search', async () => {
  api.database.addFair();
  api.database.addFair({ ...NEXT_WEEK_HOURS, name: 'Startup Night' });
  await renderApp({ api });

  await enterText('Search fairs', 'startup');

  expect(screen.getByText('Startup Night')).toBeOnTheScreen();
  expect(screen.queryByText('Spring Engineering Fair')).toBeNull();
});

it('offers to clear a search that matches nothing', async () => {
  api.database.addFair();
  await renderApp({ api });
  await enterText('Search fairs', 'nursing');

  await pressButton('Clear search');

  expect(screen.getByText('Spring Engineering Fair')).toBeOnTheScreen();
});

it('loads the fairs on retry after a server error', async () => {
  api.database.addFair();
  const restoreRoute = api.intercept('GET /fairs', FAULTS.serverError);
  await renderApp({ api });
  restoreRoute();

  await pressButton('Try again');

  expect(await screen.findByText('Spring Engineering Fair')).toBeOnTheScreen();
});

it('counts down to the next booking of the student', async () => {
  const student = addStudentWithBooking(api.database.addFair());

  await renderApp({ api, user: student });

  expect(screen.getByText('Up next · in 25 min')).toBeOnTheScreen();
});

it('lists a past fair at which the student had a booking', async () => {
  const student = addStudentWithBooking(api.database.addFair());
  setFairTime('09:00', { date: '2027-02-10' });

  await renderApp({ api, user: student });

  expect(await screen.findByText('Past fairs')).toBeOnTheScreen();
});

it('opens a fair on its Employers tab', async () => {
  api.database.addFair();
  await renderApp({ api });

  await pressButton('Spring Engineering Fair');

  expect(screen.getByRole('tab', { name: 'Employers' })).toBeSelected();
});
