import { screen } from '@testing-library/react-native';
import { FAULTS } from '../../test/api.fake';
import { pressButton, pressControl, pullToRefresh, setFairTime } from '../../test/interactions';
import { createRecruiterScenario } from '../../test/recruiterScenario';

const SWITCH_NAME = 'I’ll be there';
const getSwitch = () => screen.getByRole('switch', { name: SWITCH_NAME });

let api, database, fair, employer, recruiter, teammate, addSlot, openHome;

beforeEach(() => {
  ({ api, database, fair, employer, recruiter, teammate, addSlot, openHome } =
    createRecruiterScenario());
});

describe('the list', () => {
  it('holds only the fairs that the employer attends', async () => {
    database.addFair({ name: 'Health Careers Day' });

    await openHome();

    expect(screen.getByText('Spring Engineering Fair')).toBeOnTheScreen();
    expect(screen.queryByText('Health Careers Day')).toBeNull();
  });

  it('says how a fair gets there when it is empty', async () => {
    database.directoriesByFairId[fair.id] = [];

    await openHome();

    expect(screen.getByText(/career center adds Halcyon Robotics/)).toBeOnTheScreen();
  });

  it('leads to the fairs that students see', async () => {
    database.addFair({ name: 'Health Careers Day' });
    await openHome();

    await pressButton('Browse all fairs');

    expect(await screen.findByText('Health Careers Day')).toBeOnTheScreen();
  });

  it('loads on retry after a server error', async () => {
    const restoreRoute = api.intercept('GET /fairs', FAULTS.serverError);
    await openHome();
    restoreRoute();

    await pressButton('Try again');

    expect(screen.getByText('Spring Engineering Fair')).toBeOnTheScreen();
  });
});

describe('the presence switch', () => {
  it('adds the recruiter to the directory', async () => {
    employer.recruiters = [];
    await openHome();

    await pressControl('switch', SWITCH_NAME);

    expect(employer.recruiters).toMatchObject([{ id: recruiter.recruiterId }]);
    expect(getSwitch()).toBeChecked();
  });

  it('removes the recruiter from the directory', async () => {
    await openHome();

    await pressControl('switch', SWITCH_NAME);

    expect(employer.recruiters).toMatchObject([{ id: teammate.recruiterId }]);
    expect(getSwitch()).not.toBeChecked();
  });

  it('moves before the server answers', async () => {
    api.intercept('DELETE /fairs/:fairId/presence', FAULTS.noAnswer);
    await openHome();

    await pressControl('switch', SWITCH_NAME);

    expect(getSwitch()).not.toBeChecked();
  });

  it('moves back after a server error', async () => {
    api.intercept('DELETE /fairs/:fairId/presence', FAULTS.serverError);
    await openHome();

    await pressControl('switch', SWITCH_NAME);

    expect(getSwitch()).toBeChecked();
    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });

  it('stays on while the recruiter has slots, and says so', async () => {
    addSlot('11:00');

    await openHome();

    expect(screen.getByRole('switch', { checked: true, disabled: true })).toHaveTextContent(
      /Stays on while you have slots/,
    );
  });

  it('is not locked by the slots of a teammate', async () => {
    addSlot('11:00', { owner: teammate });

    await openHome();

    expect(getSwitch()).toBeEnabled();
  });

  it('is disabled offline, with the reason', async () => {
    const app = await openHome();

    await app.setOnline(false);

    expect(screen.getByRole('switch', { name: 'Reconnect to change this' })).toBeDisabled();
  });

  it('recovers from a failed directory by pull to refresh', async () => {
    const restoreRoute = api.intercept('GET /fairs/:fairId/employers', FAULTS.serverError);
    await openHome();
    expect(screen.getByRole('switch', { name: /Pull down to try again/ })).toBeDisabled();
    restoreRoute();

    await pullToRefresh();

    expect(getSwitch()).toBeChecked();
  });

  it('is absent for a past fair', async () => {
    setFairTime('17:00');

    await openHome();

    expect(screen.getByText('Past fairs')).toBeOnTheScreen();
    expect(screen.queryByRole('switch')).toBeNull();
  });
});
