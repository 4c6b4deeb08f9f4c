import { screen } from '@testing-library/react-native';
import { FAULTS } from '../../test/api.fake';
import { createCounselorScenario } from '../../test/counselorScenario';
import {
  enterText,
  pickDateTime,
  pressButton,
  pressControl,
  pressDialogButton,
  setFairTime,
} from '../../test/interactions';
import { getFairInstant } from '../../test/records';

const FAIR_DATE = '2027-02-17';

let api, database, fair, openHome, openConsole;

beforeEach(() => {
  ({ api, database, fair, openHome, openConsole } = createCounselorScenario({
    startsAt: getFairInstant('10:00', FAIR_DATE),
    endsAt: getFairInstant('16:00', FAIR_DATE),
  }));
});

async function pickTimezone(searchText, optionLabel) {
  await pressButton(/^Time zone:/);
  await enterText('Search', searchText);
  await pressControl('radio', optionLabel);
}

function addBooking() {
  const recruiter = database.addRecruiter(database.addEmployer(fair));
  const slot = database.addSlot(fair, recruiter, { startsAt: getFairInstant('11:00', FAIR_DATE) });
  database.addBooking(slot, database.addStudent());
}

describe('a new fair', () => {
  async function startNewFair() {
    await openHome('New fair');
    await enterText('Fair name', 'Startup Night');
    await enterText('Venue', 'Innovation Hub');
  }

  it('starts in the time zone of the phone', async () => {
    await openHome('New fair');

    expect(screen.getByLabelText('Time zone: Tokyo · Japan Standard Time')).toBeOnTheScreen();
  });

  it('needs a name and a venue', async () => {
    await openHome('New fair', 'Create fair');

    expect(screen.getByText('Enter the fair’s name.')).toBeOnTheScreen();
    expect(screen.getByText('Enter where the fair takes place.')).toBeOnTheScreen();
    expect(api.getRequestBodies('POST /fairs')).toEqual([]);
  });

  it('is saved with its times in the chosen zone', async () => {
    await startNewFair();
    await pickTimezone('pacific time', 'Los Angeles · Pacific Time');
    await pickDateTime('Start date', '2027-03-24');
    await pickDateTime('Start time', '09:30');

    await pressButton('Create fair');

    expect(api.getRequestBodies('POST /fairs')).toEqual([
      {
        id: expect.any(String),
        name: 'Startup Night',
        venue: 'Innovation Hub',
        timezone: 'America/Los_Angeles',
        startsAt: '2027-03-24T16:30:00.000Z',
        endsAt: '2027-03-24T23:00:00.000Z',
        bookingEnabled: true,
      },
    ]);
  });

  it('opens in the console, with the updated home screen behind it', async () => {
    await startNewFair();

    await pressButton('Create fair');
    expect(await screen.findByText('Start with your employers')).toBeOnTheScreen();

    await pressButton('Back');
    expect(screen.getByRole('button', { name: 'Startup Night' })).toBeOnTheScreen();
  });

  it('keeps what was typed when the save fails', async () => {
    api.intercept('POST /fairs', FAULTS.lostRequest);
    await startNewFair();

    await pressButton('Create fair');

    expect(screen.getByText(/couldn’t reach Fairday/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Fair name')).toHaveDisplayValue('Startup Night');
  });

  it('is not discarded without a question', async () => {
    await startNewFair();

    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('an existing fair', () => {
  it('shows its times in its own zone', async () => {
    await openConsole('Details');

    expect(screen.getByLabelText('Start time: 10:00 AM')).toBeOnTheScreen();
    expect(screen.getByLabelText('End date: Feb 17, 2027')).toBeOnTheScreen();
  });

  it('sends only the changed fields', async () => {
    await openConsole('Details');
    await enterText('Venue', 'Student Union');

    await pressButton('Save changes');

    expect(api.getRequestBodies('PATCH /fairs/:fairId')).toEqual([{ venue: 'Student Union' }]);
    expect(screen.getByText('Feb 17 · Student Union')).toBeOnTheScreen();
  });

  it('can run over several days', async () => {
    await openConsole('Details');
    await pickDateTime('End date', '2027-02-19');
    expect(screen.getByText('This fair runs over several days')).toBeOnTheScreen();

    await pressButton('Save changes');

    expect(fair.endsAt).toBe(getFairInstant('16:00', '2027-02-19'));
    expect(screen.getByText('Feb 17 – Feb 19 · Alder Field House')).toBeOnTheScreen();
  });

  it('keeps its clock times when its zone changes', async () => {
    await openConsole('Details');
    await pickTimezone('chicago', 'Chicago · Central Time');

    await pressButton('Save changes');

    expect(fair.startsAt).toBe('2027-02-17T16:00:00.000Z');
  });

  it('cannot end before it starts', async () => {
    await openConsole('Details');
    await pickDateTime('End time', '09:00');

    await pressButton('Save changes');

    expect(screen.getByText('The fair has to end after it starts.')).toBeOnTheScreen();
    expect(screen.getByText('Not saved yet. Check the marked fields.')).toBeOnTheScreen();
    expect(api.getRequestBodies('PATCH /fairs/:fairId')).toEqual([]);
  });

  it('explains a refusal of hours that exclude a slot', async () => {
    addBooking();
    await openConsole('Details');
    await pickDateTime('Start time', '12:00');

    await pressButton('Save changes');

    expect(screen.getByText(/Recruiters have slots outside these hours/)).toBeOnTheScreen();
  });
});

describe('deletion', () => {
  it('first names the bookings that it cancels', async () => {
    addBooking();
    addBooking();

    await openConsole('Details', 'Delete fair');

    expect(screen.getByText(/2 bookings are cancelled/)).toBeOnTheScreen();
    expect(database.fairs).toEqual([fair]);
  });

  it('warns that a past fair takes its report with it', async () => {
    setFairTime('09:00', { date: '2027-03-01' });

    await openConsole('Details', 'Delete fair');

    expect(screen.getByText(/along with its report and exports/)).toBeOnTheScreen();
  });

  it('returns to the home screen even with unsaved changes', async () => {
    await openConsole('Details');
    await enterText('Venue', 'Student Union');
    await pressButton('Delete fair');

    await pressDialogButton('Delete fair');

    expect(await screen.findByText('No fairs yet')).toBeOnTheScreen();
  });

  it('stays in the editor and says why when it fails', async () => {
    api.intercept('DELETE /fairs/:fairId', FAULTS.serverError);
    await openConsole('Details', 'Delete fair');

    await pressDialogButton('Delete fair');

    expect(screen.getByText(/briefly unavailable/)).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Fair details' })).toBeOnTheScreen();
  });
});
