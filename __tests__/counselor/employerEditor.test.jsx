import { screen } from '@testing-library/react-native';
import { MAX_IMAGE_BYTES } from '../../constants/limits';
import { createCounselorScenario, pickFile } from '../../test/counselorScenario';
import { enterText, pressButton, pressControl, pressDialogButton } from '../../test/interactions';
import { getFairInstant } from '../../test/records';

const ADD_ROUTE = 'POST /fairs/:fairId/employers';
const UPDATE_ROUTE = 'PATCH /fairs/:fairId/employers/:employerId';
const LOGO_ROUTE = 'PUT /employers/:employerId/logo';
const INDUSTRY_WITH_COMMA = 'Government - Local, State & Federal';

let api, database, fair, employer, openConsole;

beforeEach(() => {
  ({ api, database, fair, openConsole } = createCounselorScenario());
  employer = database.addEmployer(fair, { industries: [INDUSTRY_WITH_COMMA, 'Robotics'] });
});

const openEditor = (...buttonNames) => openConsole('Employers', employer.name, ...buttonNames);

describe('a new employer', () => {
  async function startNewEmployer(name) {
    const app = await openConsole('Employers', 'Add employer');
    await enterText('Employer name', name);
    return app;
  }

  it('needs a name', async () => {
    await startNewEmployer(' ');

    await pressButton('Add to fair');

    expect(screen.getByText('Enter the employer’s name.')).toBeOnTheScreen();
  });

  it('is sent without the untouched fields, which could erase those of a reused name', async () => {
    await startNewEmployer('Lumière Capital');

    await pressButton('Add to fair');

    expect(api.getRequestBodies(ADD_ROUTE)).toEqual([{ name: 'Lumière Capital' }]);
    expect(await screen.findByRole('button', { name: 'Lumière Capital' })).toBeOnTheScreen();
  });

  it('is saved with every field', async () => {
    await startNewEmployer('Lumière Capital');
    await enterText('Booth', 'B13, B14');
    await enterText('Website', 'lumiere.example');
    await enterText('Description', 'Private credit.');
    await enterText('Industries', 'Finance');
    await enterText('Job titles', 'Analyst');
    await enterText('Majors', 'Economics');
    await pressControl('checkbox', 'Co-op');
    await pressControl('checkbox', 'Full-time');
    await pressControl('switch', 'Sponsors visas');
    await pressControl('switch', 'Accepts OPT/CPT');
    await pressControl('switch', 'Booking');

    await pressButton('Add to fair');

    expect(api.getRequestBodies(ADD_ROUTE)).toEqual([
      {
        name: 'Lumière Capital',
        boothCode: 'B13, B14',
        website: 'lumiere.example',
        description: 'Private credit.',
        industries: ['Finance'],
        jobTitles: ['Analyst'],
        majors: ['Economics'],
        positionTypes: ['fulltime', 'coop'],
        sponsorsVisa: true,
        acceptsOptCpt: true,
        bookingEnabled: false,
      },
    ]);
  });

  it('is refused when the fair already lists its name', async () => {
    await startNewEmployer('Halcyon Robotics');

    await pressButton('Add to fair');

    expect(screen.getByText('This employer is already at this fair.')).toBeOnTheScreen();
    expect(screen.getByText('Not saved yet. Check the marked fields.')).toBeOnTheScreen();
  });

  it('is added once when its first logo is refused', async () => {
    const restoreRoute = api.intercept(LOGO_ROUTE, () => [400, { code: 'image_corrupt' }]);
    const { device } = await startNewEmployer('Lumière Capital');
    await pickFile(device, 'Logo', { name: 'damaged.png' });
    await pressButton('Add to fair');
    expect(screen.getByText('The details are saved, but not the logo')).toBeOnTheScreen();
    restoreRoute();

    await pickFile(device, 'Logo', { name: 'logo.png' });
    await pressButton('Save changes');

    expect(api.getRequestBodies(ADD_ROUTE)).toHaveLength(1);
    expect(screen.getByText('Lumière Capital saved')).toBeOnTheScreen();
  });
});

describe('lists', () => {
  it('keep the commas of stored and added values', async () => {
    await openEditor();
    await enterText('Industries', 'Food, Beverage');
    await pressButton('Add to Industries');

    await pressButton('Save changes');

    expect(employer.industries).toEqual([INDUSTRY_WITH_COMMA, 'Robotics', 'Food, Beverage']);
  });

  it('lose only the removed value', async () => {
    await openEditor('Remove Robotics', 'Save changes');

    expect(employer.industries).toEqual([INDUSTRY_WITH_COMMA]);
  });

  it('ignore a value that they hold in another letter case', async () => {
    await openEditor();
    await enterText('Industries', ' robotics ');

    await pressButton('Save changes');

    expect(api.getRequestBodies(UPDATE_ROUTE)).toEqual([{}]);
  });

  it('are collapsed when long', async () => {
    employer.majors = Array.from({ length: 20 }, (_, index) => `Major ${index}`);
    await openEditor();
    expect(screen.getAllByLabelText(/^Remove Major/)).toHaveLength(8);

    await pressButton('Show all 20');

    expect(screen.getAllByLabelText(/^Remove Major/)).toHaveLength(20);
  });
});

describe('an existing employer', () => {
  it('keeps a field that a colleague changed while the form was open', async () => {
    await openEditor();
    await enterText('Booth', 'C07');
    employer.description = 'Edited by a colleague.';

    await pressButton('Save changes');

    expect(employer).toMatchObject({ boothCode: 'C07', description: 'Edited by a colleague.' });
  });

  it('explains a website that the server refuses', async () => {
    const fields = { website: [{ code: 'invalid_website' }] };
    api.intercept(UPDATE_ROUTE, () => [400, { code: 'invalid_input', fields }]);
    await openEditor();
    await enterText('Website', 'ftp://halcyon.example');

    await pressButton('Save changes');

    expect(screen.getByText('Enter a web address, such as example.com.')).toBeOnTheScreen();
  });

  it('uploads the picked logo on save', async () => {
    const { device } = await openEditor();
    await pickFile(device, 'Logo', { name: 'logo.png' });

    await pressButton('Save changes');

    expect(api.getRequestBodies(LOGO_ROUTE)).toEqual([{ file: 'logo.png' }]);
  });

  it('refuses a logo over the size limit when it is picked', async () => {
    const { device } = await openEditor();

    await pickFile(device, 'Logo', { name: 'logo.png', size: MAX_IMAGE_BYTES + 1 });

    expect(screen.getByText('That file is over 15 MB. Choose a smaller one.')).toBeOnTheScreen();
  });

  it('asks before a picked logo is discarded', async () => {
    const { device } = await openEditor();
    await pickFile(device, 'Logo', { name: 'logo.png' });

    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('withdrawal', () => {
  it('first counts the future bookings that it cancels', async () => {
    const recruiter = database.addRecruiter(employer);
    database.addSlot(fair, recruiter, { startsAt: getFairInstant('10:00'), bookedCount: 1 });
    database.addSlot(fair, recruiter, { capacity: 3, bookedCount: 2 });

    await openEditor('Withdraw from this fair');

    expect(screen.getByText(/2 bookings are cancelled/)).toBeOnTheScreen();
    expect(database.withdrawnEmployers).toEqual([]);
  });

  it('returns to the list, which offers to reuse the employer', async () => {
    await openEditor('Withdraw from this fair');

    await pressDialogButton('Withdraw');

    expect(await screen.findByText('No employers yet')).toBeOnTheScreen();
    expect(screen.getByText('1 isn’t in this fair yet')).toBeOnTheScreen();
  });

  it('by a colleague is explained when the save fails', async () => {
    await openEditor();
    database.directoriesByFairId[fair.id] = [];

    await pressButton('Save changes');

    expect(await screen.findByText('No longer attending')).toBeOnTheScreen();
  });
});
