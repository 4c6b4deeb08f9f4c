import { screen } from '@testing-library/react-native';
import { createFakeApi, FAULTS } from '../../test/api.fake';
import { countRenderedRows, getListedNames } from '../../test/employerRows';
import { enterText, pressButton, pullToRefresh } from '../../test/interactions';
import { getFairInstant } from '../../test/records';
import renderApp from '../../test/renderApp';

const SEARCH_LABEL = 'Name, industry, major or booth';
const DIRECTORY_ROUTE = 'GET /fairs/:fairId/employers';
const ALL_NAMES = ['Alderline Energy', 'Halcyon Robotics', 'Lumière Capital'];

let api;
let fair;
let halcyon;

beforeEach(() => {
  api = createFakeApi();
  fair = api.database.addFair();
  api.database.addEmployer(fair, { name: 'Alderline Energy', boothCode: 'A04' });
  halcyon = api.database.addEmployer(fair);
  api.database.addEmployer(fair, { name: 'Lumière Capital', boothCode: 'C07' });
});

function openEmployerList(user) {
  return renderApp({ api, user, link: `fairs/${fair.id}` });
}

function addBookedStudent() {
  const student = api.database.addStudent();
  const slot = api.database.addSlot(fair, api.database.addRecruiter(halcyon));
  api.database.addBooking(slot, student);
  return student;
}

describe('rows', () => {
  it('acceptance check 1: lists all 3 employers with booth codes and an update time', async () => {
    await renderApp({ api });

    await pressButton('Spring Engineering Fair');

    expect(await screen.findByText('Updated 10:35 AM')).toBeOnTheScreen();
    expect(getListedNames()).toEqual(ALL_NAMES);
    expect(screen.getAllByText(/^(A04|B12|C07)$/)).toHaveLength(3);
  });

  it('says so when an employer has no booth', async () => {
    halcyon.boothCode = '';

    await openEmployerList();

    expect(screen.getByText('No booth yet')).toBeOnTheScreen();
  });

  it('tags only the employers that take bookings', async () => {
    halcyon.bookingEnabled = false;

    await openEmployerList();

    expect(screen.getAllByText('Book a time')).toHaveLength(2);
  });

  it('tags no employer as bookable for a counselor', async () => {
    await openEmployerList(api.database.addCounselor());

    expect(getListedNames()).toEqual(ALL_NAMES);
    expect(screen.queryByText('Book a time')).toBeNull();
  });

  it('tags a booked employer with the time in the zone of the fair', async () => {
    await openEmployerList(addBookedStudent());

    expect(screen.getByText('Booked 11:00 AM')).toBeOnTheScreen();
  });

  it('adds the date to the booked tag at a fair of several days', async () => {
    fair.endsAt = getFairInstant('16:00', '2027-02-10');

    await openEmployerList(addBookedStudent());

    expect(screen.getByText('Booked Feb 9, 11:00 AM')).toBeOnTheScreen();
  });

  it('plays a haptic when a star is pressed', async () => {
    const { device } = await openEmployerList();

    await pressButton('Add Halcyon Robotics to favorites');

    expect(device.haptics.playSelection).toHaveBeenCalledTimes(1);
  });

  it('renders only the row whose star is pressed', async () => {
    await openEmployerList(api.database.addStudent());

    const rowCount = await countRenderedRows(() =>
      pressButton('Add Halcyon Robotics to favorites'),
    );

    expect(rowCount).toBe(1);
  });
});

describe('banner', () => {
  it('of a fair with booking off stays beside the offline line', async () => {
    fair.bookingEnabled = false;
    const { setOnline } = await openEmployerList();

    await setOnline(false);

    expect(screen.getByText(/^Offline – showing data from/)).toBeOnTheScreen();
    expect(screen.getByText(/^Contact your career center/)).toBeOnTheScreen();
  });

  it.each([
    [{ bookingEnabled: true }, /^Booking is open/],
    [{ bookingEnabled: false }, /^Contact your career center/],
    [{ endsAt: getFairInstant('10:30') }, 'This fair has ended'],
  ])('of a fair with %j says %s', async (fairFields, expectedText) => {
    Object.assign(fair, fairFields);

    await openEmployerList();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('of a fair with booking on is replaced by the offline line', async () => {
    const { setOnline } = await openEmployerList();

    await setOnline(false);

    expect(screen.getByText('Offline – showing data from 10:35 AM')).toBeOnTheScreen();
    expect(screen.queryByText(/^Booking is open/)).toBeNull();
  });
});

describe('search', () => {
  it.each([
    ['lumiere', 'Lumière Capital'],
    ['orsted', 'Ørsted'],
    ['loreal', "L'Oréal"],
    ['at&t', 'AT&T'],
    ['c7', 'Lumière Capital'],
  ])('for "%s" finds %s', async (searchText, expectedName) => {
    for (const name of ['Ørsted', "L'Oréal", 'AT&T']) api.database.addEmployer(fair, { name });
    await openEmployerList();

    await enterText(SEARCH_LABEL, searchText);

    expect(getListedNames()).toEqual([expectedName]);
  });

  it('counts its results without a connection', async () => {
    const { setOnline } = await openEmployerList();
    await setOnline(false);

    await enterText(SEARCH_LABEL, 'halcyon');

    expect(screen.getByText('1 of 3 employers')).toBeOnTheScreen();
  });

  it('offers to clear a text that matches nothing', async () => {
    await openEmployerList();
    await enterText(SEARCH_LABEL, 'veterinary');

    await pressButton('Clear search');

    expect(getListedNames()).toEqual(ALL_NAMES);
  });

  it('includes an employer that a refresh adds', async () => {
    await openEmployerList();
    await enterText(SEARCH_LABEL, 'zephyr');
    api.database.addEmployer(fair, { name: 'Zephyr Air' });

    await pullToRefresh();

    expect(getListedNames()).toEqual(['Zephyr Air']);
  });
});

describe('states', () => {
  it('shows a skeleton until the directory arrives', async () => {
    api.intercept(DIRECTORY_ROUTE, FAULTS.noAnswer);

    await openEmployerList();

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  it('offers to check again when the fair has no employers', async () => {
    fair = api.database.addFair();
    await openEmployerList();
    api.database.addEmployer(fair);

    await pressButton('Check again');

    expect(getListedNames()).toEqual(['Halcyon Robotics']);
  });

  it('loads the directory on retry after a server error', async () => {
    const restoreRoute = api.intercept(DIRECTORY_ROUTE, FAULTS.serverError);
    await openEmployerList();
    restoreRoute();

    await pressButton('Try again');

    expect(getListedNames()).toEqual(ALL_NAMES);
  });

  it('keeps the rows when a refresh fails', async () => {
    await openEmployerList();
    api.intercept(DIRECTORY_ROUTE, FAULTS.serverError);

    await pullToRefresh();

    expect(screen.getByText(/^Couldn’t refresh/)).toBeOnTheScreen();
    expect(getListedNames()).toEqual(ALL_NAMES);
  });
});
