import { screen } from '@testing-library/react-native';
import { FAULTS } from '../../test/api.fake';
import { createCounselorScenario } from '../../test/counselorScenario';
import { enterText, pressButton, pressControl } from '../../test/interactions';

const ADD_ROUTE = 'POST /fairs/:fairId/employers';
const UPDATE_ROUTE = 'PATCH /fairs/:fairId/employers/:employerId';
const SWITCH_LABEL = 'Booking for Halcyon Robotics';

let api, database, fair, openConsole;

beforeEach(() => {
  ({ api, database, fair, openConsole } = createCounselorScenario());
});

it('offers the import while the fair has no employers', async () => {
  await openConsole('Employers', 'Import a spreadsheet');

  expect(screen.getByRole('heading', { name: 'Import employers' })).toBeOnTheScreen();
});

it('mounts only the visible rows of 400 employers', async () => {
  for (let index = 0; index < 400; index += 1) {
    database.addEmployer(fair, { name: `Employer ${index}` });
  }

  await openConsole('Employers');

  expect(screen.getByText('400 employers')).toBeOnTheScreen();
  expect(screen.getAllByRole('switch').length).toBeLessThan(40);
});

describe('search', () => {
  beforeEach(() => {
    database.addEmployer(fair);
    database.addEmployer(fair, { name: 'Lumière Capital', boothCode: 'C07' });
  });

  it.each(['lumiere', 'c7'])('keeps only the match of "%s"', async (searchText) => {
    await openConsole('Employers');

    await enterText('Search by name or booth', searchText);

    expect(screen.getByText('Lumière Capital')).toBeOnTheScreen();
    expect(screen.getByText('1 of 2')).toBeOnTheScreen();
  });

  it('can be cleared when nothing matches', async () => {
    await openConsole('Employers');
    await enterText('Search by name or booth', 'veterinary');

    await pressButton('Clear search');

    expect(screen.getByText('2 employers')).toBeOnTheScreen();
  });
});

describe('booking switch', () => {
  let employer;

  beforeEach(() => {
    employer = database.addEmployer(fair);
  });

  it('turns booking off for its employer only', async () => {
    const otherEmployer = database.addEmployer(fair, { name: 'Lumière Capital' });
    await openConsole('Employers');

    await pressControl('switch', SWITCH_LABEL);

    expect([employer.bookingEnabled, otherEmployer.bookingEnabled]).toEqual([false, true]);
    expect(screen.getByLabelText(SWITCH_LABEL)).not.toBeChecked();
  });

  it('holds the requested value until the server answers', async () => {
    api.intercept(UPDATE_ROUTE, FAULTS.noAnswer);
    await openConsole('Employers');

    await pressControl('switch', SWITCH_LABEL);
    await pressControl('switch', SWITCH_LABEL);

    expect(screen.getByLabelText(SWITCH_LABEL)).not.toBeChecked();
    expect(api.getRequestBodies(UPDATE_ROUTE)).toEqual([{ bookingEnabled: false }]);
  });

  it('moves back and says why when the phone is offline', async () => {
    const { setOnline } = await openConsole('Employers');
    await setOnline(false);

    await pressControl('switch', SWITCH_LABEL);

    expect(screen.getByLabelText(SWITCH_LABEL)).toBeChecked();
    expect(screen.getByText(/couldn’t reach Fairday/)).toBeOnTheScreen();
  });

  it('is explained while booking is off for the fair', async () => {
    fair.bookingEnabled = false;

    await openConsole('Employers');

    expect(screen.getByText('Booking is off for the whole fair')).toBeOnTheScreen();
  });
});

describe('reuse', () => {
  let earlierEmployers;

  const getListedIds = () => database.directoriesByFairId[fair.id].map(({ id }) => id);

  beforeEach(() => {
    const earlierFair = database.addFair({ name: 'Fall Fair' });
    earlierEmployers = ['Alderline Energy', 'Corvane Aerospace', 'Lumière Capital'].map((name) =>
      database.addEmployer(earlierFair, { name }),
    );
  });

  it('offers only the employers that are not at this fair', async () => {
    database.addEmployer(fair, earlierEmployers[0]);

    await openConsole('Employers', 'Reuse earlier employers');

    expect(screen.getAllByRole('checkbox')).toHaveLength(2);
    expect(screen.queryByRole('checkbox', { name: 'Alderline Energy' })).toBeNull();
  });

  it('lists the selected employer under its existing id', async () => {
    await openConsole('Employers', 'Reuse earlier employers');
    await pressControl('checkbox', 'Corvane Aerospace');

    await pressButton('Add 1 employer');

    expect(getListedIds()).toEqual([earlierEmployers[1].id]);
    expect(await screen.findByLabelText('Booking for Corvane Aerospace')).toBeOnTheScreen();
  });

  it('adds all employers at once', async () => {
    await openConsole('Employers', 'Reuse earlier employers', 'Select all 3', 'Add 3 employers');

    expect(await screen.findByText('3 employers')).toBeOnTheScreen();
    expect(screen.queryByText('Reuse earlier employers')).toBeNull();
  });

  it('continues with the remaining employers after a lost response', async () => {
    const restoreRoute = api.intercept(ADD_ROUTE, FAULTS.lostResponse);
    await openConsole('Employers', 'Reuse earlier employers', 'Select all 3', 'Add 3 employers');
    expect(screen.getByText(/couldn’t reach Fairday/)).toBeOnTheScreen();
    restoreRoute();

    await pressButton('Add 2 employers');

    expect(getListedIds()).toEqual(earlierEmployers.map(({ id }) => id));
  });

  it('skips an employer that a colleague added meanwhile', async () => {
    await openConsole('Employers', 'Reuse earlier employers', 'Select all 3');
    database.addEmployer(fair, earlierEmployers[0]);

    await pressButton('Add 3 employers');

    expect(getListedIds()).toEqual(earlierEmployers.map(({ id }) => id));
  });
});
