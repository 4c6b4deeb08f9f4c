import { screen, within } from '@testing-library/react-native';
import { FAULTS } from '../../test/api.fake';
import {
  enterText,
  pickDateTime,
  pressButton,
  pressControl,
  pressDialogButton,
} from '../../test/interactions';
import { getFairInstant } from '../../test/records';
import { createRecruiterScenario, TWO_DAY_HOURS } from '../../test/recruiterScenario';

const DELETE_BUTTON_NAME = 'Delete Dana Whitlock’s 11:00 AM slot';

let api, database, fair, teammate, addSlot, addBooking, openConsole;

beforeEach(() => {
  ({ api, database, fair, teammate, addSlot, addBooking, openConsole } = createRecruiterScenario());
});

async function openSlots() {
  const app = await openConsole();
  await pressControl('radio', 'Slots');
  return app;
}

describe('the slot list', () => {
  it('shows how full a slot is', async () => {
    addBooking('Maya', addSlot('11:00', { capacity: 3 }));

    await openSlots();

    expect(screen.getByText('1 of 3 booked')).toBeOnTheScreen();
  });

  it('names everyone who will be notified, a student who just booked included', async () => {
    const slot = addSlot('11:00', { capacity: 3 });
    addBooking('Maya', slot);
    addBooking('Amir', slot, { state: 'cancelled' });
    await openSlots();
    addBooking('Wei', slot);

    await pressButton(DELETE_BUTTON_NAME);

    expect(screen.getByText(/^2 students will be notified.*: Maya, Wei\.$/)).toBeOnTheScreen();
  });

  it('deletes a slot once confirmed', async () => {
    addSlot('11:00');
    await openSlots();

    await pressButton(DELETE_BUTTON_NAME);
    await pressDialogButton('Delete slot');

    expect(database.slots).toEqual([]);
    expect(screen.getByText('No slots yet')).toBeOnTheScreen();
  });

  it('stops counting the bookings of a deleted slot', async () => {
    addBooking('Maya', addSlot('11:00'));
    await openSlots();

    await pressButton(DELETE_BUTTON_NAME);
    await pressDialogButton('Delete slot');

    expect(screen.getByLabelText('0 Booked')).toBeOnTheScreen();
  });

  it('offers no deletion of a slot that has started', async () => {
    addSlot('10:30');
    addSlot('11:00');

    await openSlots();

    expect(screen.getByLabelText(/^Delete/)).toHaveAccessibleName(DELETE_BUTTON_NAME);
  });

  it('disables changes offline and says why', async () => {
    addSlot('11:00');
    const app = await openSlots();

    await app.setOnline(false);

    expect(screen.getByLabelText(DELETE_BUTTON_NAME)).toBeDisabled();
    expect(screen.getByLabelText('Add slots')).toBeDisabled();
    expect(screen.getByText('Reconnect to add or delete slots.')).toBeOnTheScreen();
  });

  it('loads on retry after a server error', async () => {
    addSlot('11:00');
    const restoreRoute = api.intercept('GET /fairs/:fairId/slots', FAULTS.serverError);
    await openSlots();
    restoreRoute();

    await pressButton('Try again');

    expect(screen.getByText('0 of 1 booked')).toBeOnTheScreen();
  });
});

describe('the slot editor', () => {
  async function openEditor() {
    const app = await openSlots();
    await pressButton('Add slots');
    return app;
  }

  async function enterSeries() {
    await pickDateTime('First slot starts', '13:00');
    await enterText('Length (minutes)', '10');
    await enterText('Number of slots', '2');
    await enterText('Gap (minutes)', '5');
    await pressControl('radio', '3');
  }

  it('previews the times of the series', async () => {
    await openEditor();

    await enterSeries();

    const times = within(screen.getByTestId('slot-preview')).getAllByText(/^\S+ PM$/);
    expect(times.map(({ props }) => props.children)).toEqual(['1:00 PM', '1:15 PM']);
  });

  it('publishes the series in the time zone of the fair', async () => {
    await openEditor();
    await enterSeries();

    await pressButton('Publish 2 slots');

    expect(database.slots).toMatchObject([
      { startsAt: getFairInstant('13:00'), minutes: 10, capacity: 3 },
      { startsAt: getFairInstant('13:15'), minutes: 10, capacity: 3 },
    ]);
  });

  it('returns to a list that shows the new slots before it refetches', async () => {
    await openEditor();
    api.intercept('GET /fairs/:fairId/slots', FAULTS.noAnswer);

    await pressButton('Publish 8 slots');

    expect(screen.getAllByText('0 of 1 booked')).toHaveLength(8);
  });

  it('publishes slots for a teammate', async () => {
    await openEditor();
    await pressButton('Recruiter: Dana Whitlock (you)');
    await pressControl('radio', 'Tomás Keller');

    await pressButton(/^Publish/);

    expect(database.slots[0].recruiterId).toBe(teammate.recruiterId);
  });

  it('publishes slots on the chosen day of a fair of several days', async () => {
    Object.assign(fair, TWO_DAY_HOURS);
    await openEditor();
    await pickDateTime('Date', '2027-02-10');
    await pickDateTime('First slot starts', '09:00');

    await pressButton(/^Publish/);

    expect(database.slots[0].startsAt).toBe(getFairInstant('09:00', '2027-02-10'));
  });

  it.each([
    ['Length (minutes)', '45', 'Enter a whole number from 5 to 30.'],
    ['Number of slots', '5', 'Only 4 slots fit. The fair ends at 4:00 PM.'],
  ])('refuses "%s" of %s with a field error', async (label, text, expectedMessage) => {
    await openEditor();
    await pickDateTime('First slot starts', '15:00');
    await enterText(label, text);

    await pressButton(/^Publish/);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(database.slots).toEqual([]);
  });

  it('marks an overlap with a slot that a teammate has just added', async () => {
    await openEditor();
    addSlot('12:00');

    await pressButton(/^Publish/);

    expect(screen.getByText('The crossed times can’t be added.')).toBeOnTheScreen();
    expect(screen.getByText(/already has a slot at one of these times/)).toBeOnTheScreen();
  });

  it('keeps the input after a server error', async () => {
    api.intercept('POST /fairs/:fairId/slots', FAULTS.serverError);
    await openEditor();
    await enterText('Number of slots', '3');

    await pressButton(/^Publish/);

    expect(screen.getByText(/briefly unavailable/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Number of slots')).toHaveDisplayValue('3');
  });

  it('asks before discarding the input', async () => {
    await openEditor();
    await enterText('Number of slots', '3');

    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('disables publishing offline and says why', async () => {
    const app = await openEditor();

    await app.setOnline(false);

    expect(screen.getByLabelText(/^Publish/)).toBeDisabled();
    expect(screen.getByText(/Reconnect to publish slots/)).toBeOnTheScreen();
  });
});
