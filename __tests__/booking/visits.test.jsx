import { fireEvent, screen } from '@testing-library/react-native';
import Sortable from 'react-native-sortables';
import createBookingScenario from '../../test/bookingScenario';
import { advanceTime, pressButton, pressControl } from '../../test/interactions';
import { getFairInstant } from '../../test/records';

const EMPLOYER_FIELDS = [
  { name: 'Corvane', boothCode: 'D10' },
  { name: 'Northpeak', boothCode: 'A5' },
  { name: 'Tidewell', boothCode: 'D2' },
];

let scenario;
let employers;

beforeEach(() => {
  scenario = createBookingScenario();
  employers = EMPLOYER_FIELDS.map((fields) => scenario.database.addEmployer(scenario.fair, fields));
});

function buildSyncedRecord(employer) {
  return {
    userId: scenario.student.id,
    fairId: scenario.fair.id,
    employerId: employer.id,
    employerName: employer.name,
    deleted: false,
    updatedAt: getFairInstant('09:00'),
  };
}

function addFavorite(employer, visitOrder) {
  scenario.database.favorites.push({ ...buildSyncedRecord(employer), visitOrder });
}

function addNote(employer, text) {
  const note = { ...buildSyncedRecord(employer), id: text, text, followUpDone: false };
  scenario.database.notes.push(note);
}

function getVisitRows() {
  return screen.getAllByLabelText(/^Stop \d+/);
}

function getVisitNames() {
  return getVisitRows().map((row) => row.props.accessibilityLabel.split(' · ')[1]);
}

async function runRowAction(index, actionName) {
  fireEvent(getVisitRows()[index], 'accessibilityAction', { nativeEvent: { actionName } });
  await advanceTime(400);
}

describe('without favorites', () => {
  it('offers to browse the employers', async () => {
    await scenario.openMyDay();

    await pressButton('Browse employers');

    expect(screen.getByRole('tab', { name: 'Employers' })).toBeSelected();
  });

  it('shows a counselor an open day, not the bookings of students', async () => {
    scenario.addBookedEmployer({}, '11:00');

    await scenario.openMyDay(scenario.database.addCounselor());

    expect(screen.getByText('Your day is open')).toBeOnTheScreen();
  });

  it('lists the booths of a guest in the order in which they are starred', async () => {
    await scenario.openDirectory(null);
    await pressButton('Add Tidewell to favorites');
    await pressButton('Add Corvane to favorites');

    await pressControl('tab', 'My day');

    expect(getVisitNames()).toEqual(['Tidewell', 'Corvane']);
  });
});

describe('with favorites', () => {
  beforeEach(() => {
    employers.forEach((employer, index) => addFavorite(employer, index));
  });

  it('shows an employer that is both booked and starred once', async () => {
    addFavorite(scenario.addBookedEmployer({}, '11:00').employer, 3);

    await scenario.openMyDay();

    expect(screen.getAllByText('Halcyon Robotics')).toHaveLength(1);
    expect(screen.getByLabelText('Stop 2 · Corvane · Booth D10')).toBeOnTheScreen();
  });

  it('counts the notes on each employer', async () => {
    addNote(employers[0], 'Apply tonight');
    addNote(employers[0], 'Email Dana');
    addNote(employers[1], 'Ask about co-ops');

    await scenario.openMyDay();

    expect(screen.getByText('Booth D10 · 2 notes')).toBeOnTheScreen();
    expect(screen.getByText('Booth A5 · 1 note')).toBeOnTheScreen();
  });

  it.each([
    ['moveUp', ['Northpeak', 'Corvane', 'Tidewell']],
    ['moveDown', ['Corvane', 'Tidewell', 'Northpeak']],
  ])('moves a booth with the accessibility action %s', async (actionName, expectedNames) => {
    await scenario.openMyDay();

    await runRowAction(1, actionName);

    expect(getVisitNames()).toEqual(expectedNames);
  });

  it('offers no move past either end of the list', async () => {
    await scenario.openMyDay();

    const actionLabels = getVisitRows().map((row) =>
      row.props.accessibilityActions.map(({ label }) => label),
    );
    expect(actionLabels).toEqual([['Move down'], ['Move up', 'Move down'], ['Move up']]);
  });

  it('plays a haptic when a drag starts', async () => {
    const { device } = await scenario.openMyDay();

    fireEvent(screen.UNSAFE_getByType(Sortable.Grid.type), 'dragStart');

    expect(device.haptics.playImpact).toHaveBeenCalledTimes(1);
  });

  it('keeps an order that was changed offline across a restart', async () => {
    const app = await scenario.openMyDay();
    await app.setOnline(false);
    await runRowAction(2, 'moveUp');

    await app.restartApp({ link: `fairs/${scenario.fair.id}/my-day` });

    expect(getVisitNames()).toEqual(['Corvane', 'Tidewell', 'Northpeak']);
  });

  it('sorts by booth', async () => {
    await scenario.openMyDay();

    await pressButton('Sort by booth');

    expect(getVisitNames()).toEqual(['Northpeak', 'Tidewell', 'Corvane']);
  });

  it('restores the previous order when the sort is undone', async () => {
    await scenario.openMyDay();
    await pressButton('Sort by booth');

    await pressButton('Undo');

    expect(getVisitNames()).toEqual(['Corvane', 'Northpeak', 'Tidewell']);
  });

  it('numbers 60 favorites after eight bookings', async () => {
    for (const hour of [11, 12, 13, 14]) {
      scenario.addBookedEmployer({}, `${hour}:00`);
      scenario.addBookedEmployer({}, `${hour}:30`);
    }
    for (let index = employers.length; index < 60; index += 1) {
      addFavorite(scenario.database.addEmployer(scenario.fair, { name: `Firm ${index}` }), index);
    }

    await scenario.openMyDay();

    expect(screen.getByLabelText(/^Stop 68 · Firm 59/)).toBeOnTheScreen();
  });
});

describe('a withdrawn favorite', () => {
  beforeEach(async () => {
    addFavorite(employers[2], 0);
    addNote(employers[2], 'Apply tonight');
    scenario.database.directoriesByFairId[scenario.fair.id].pop();
    await scenario.openMyDay();
  });

  it('is marked "No longer attending"', () => {
    const row = screen.getByRole('button', { name: 'Tidewell' });

    expect(row).toHaveTextContent(/No longer attending/);
  });

  it('still opens its notes', async () => {
    await pressButton('Tidewell');

    expect(screen.getByText('Apply tonight')).toBeOnTheScreen();
  });

  it('can be removed', async () => {
    await pressButton('Remove Tidewell from favorites');

    expect(screen.getByText('Your day is open')).toBeOnTheScreen();
  });
});
