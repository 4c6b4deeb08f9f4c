import { screen } from '@testing-library/react-native';
import { createFakeApi, FAULTS } from '../../test/api.fake';
import { enterText, getTexts, pressButton, pressControl } from '../../test/interactions';
import { getFairInstant } from '../../test/records';
import renderApp from '../../test/renderApp';
import { buildFavorite, buildNote } from '../../test/syncedRecords';

let api, fair, halcyon, corvane, student;

beforeEach(() => {
  api = createFakeApi();
  fair = api.database.addFair();
  corvane = api.database.addEmployer(fair, { name: 'Corvane Aerospace', boothCode: 'D02' });
  halcyon = api.database.addEmployer(fair);
  student = api.database.addStudent();
});

function addNote(employer, overrides) {
  api.database.notes.push(buildNote(fair, employer, { userId: student.id, ...overrides }));
}

function openNotes(user = student) {
  return renderApp({ api, user, link: `fairs/${fair.id}/notes` });
}

describe('without notes', () => {
  it('explains what notes are for', async () => {
    await openNotes();

    expect(screen.getByText('No notes yet')).toBeOnTheScreen();
  });

  it.each([
    ['a guest', () => null],
    ['a student', () => student],
    ['a counselor', () => api.database.addCounselor()],
  ])('lets %s write a note about a picked employer', async (role, getUser) => {
    await openNotes(getUser());

    await pressButton('New note');
    await pressControl('radio', 'Corvane Aerospace');
    await enterText('Note', 'Apply tonight');
    await pressButton('Done');

    expect(getTexts(/Corvane|Apply/)).toEqual(['Corvane Aerospace', 'Apply tonight']);
  });

  it('offers starred employers first in the picker', async () => {
    api.database.favorites.push(buildFavorite(fair, halcyon, { userId: student.id }));
    await openNotes();

    await pressButton('New note');

    expect(getTexts(/Corvane|Halcyon/)).toEqual(['Halcyon Robotics', 'Corvane Aerospace']);
  });

  it('says why no note can be added when no employer is known', async () => {
    api.intercept('GET /fairs/:fairId/employers', FAULTS.serverError);

    await openNotes();

    expect(screen.getByRole('button', { name: 'New note' })).toBeDisabled();
    expect(screen.getByText(/couldn’t load the employers/)).toBeOnTheScreen();
  });
});

describe('with notes', () => {
  const NOTE_PATTERN = /^(Email|Ask|Apply) /;

  beforeEach(() => {
    const updatedAt = getFairInstant('23:30', '2027-02-08');
    addNote(halcyon, { text: 'Ask about teams', followUpDone: true, updatedAt });
    addNote(halcyon, { text: 'Email Dana', updatedAt: getFairInstant('09:00', '2027-02-05') });
    addNote(corvane, { text: 'Apply tonight' });
  });

  it('groups them by employer, with open follow-ups first', async () => {
    await openNotes();

    expect(getTexts(/^(Corvane|Halcyon|Email|Ask|Apply) /)).toEqual([
      'Corvane Aerospace',
      'Apply tonight',
      'Halcyon Robotics',
      'Email Dana',
      'Ask about teams',
    ]);
  });

  it('dates them in the time zone of the fair', async () => {
    await openNotes();

    expect(getTexts(/^10:12|Feb 5|Yesterday/)).toEqual([
      '10:12 AM',
      'Feb 5',
      'Follow-up done · Yesterday',
    ]);
  });

  it.each([
    ['To follow up 2', ['Apply tonight', 'Email Dana']],
    ['Done 1', ['Ask about teams']],
  ])('filters them by "%s"', async (filterLabel, expectedTexts) => {
    await openNotes();

    await pressControl('radio', filterLabel);

    expect(getTexts(NOTE_PATTERN)).toEqual(expectedTexts);
  });

  it('marks a follow-up as done from the list', async () => {
    await openNotes();

    await pressControl('checkbox', 'Follow-up done: Email Dana');

    expect(screen.getByRole('checkbox', { name: 'Follow-up done: Email Dana' })).toBeChecked();
  });

  it('offers to show all notes when the filter matches none', async () => {
    await openNotes();
    await pressControl('radio', 'Done 1');
    await pressControl('checkbox', 'Follow-up done: Ask about teams');

    await pressButton('Show all notes');

    expect(getTexts(NOTE_PATTERN)).toHaveLength(3);
  });

  it('shows a note that was added under the Done filter', async () => {
    await openNotes();
    await pressControl('radio', 'Done 1');

    await pressButton('Add a note for Halcyon Robotics');
    await enterText('Note', 'Send the video');
    await pressButton('Done');

    expect(screen.getByText('Send the video')).toBeOnTheScreen();
  });

  it('shares all of them as text, whatever the filter', async () => {
    const { device } = await openNotes();
    await pressControl('radio', 'Done 1');

    await pressButton('Share notes');

    expect(device.system.shareText).toHaveBeenCalledWith(
      [
        'My notes from Spring Engineering Fair',
        'Corvane Aerospace · Booth D02\n[ ] Apply tonight',
        'Halcyon Robotics · Booth B12\n[ ] Email Dana\n[x] Ask about teams',
      ].join('\n\n'),
    );
  });

  it('says so when the share sheet fails', async () => {
    const { device } = await openNotes();
    device.system.shareText.mockRejectedValue(new Error('no activity found'));

    await pressButton('Share notes');

    expect(screen.getByText('We couldn’t open the share sheet')).toBeOnTheScreen();
  });

  it('marks a withdrawn employer and still opens its note', async () => {
    api.database.directoriesByFairId[fair.id] = [halcyon];
    await openNotes();
    expect(screen.getByText('No longer attending')).toBeOnTheScreen();

    await pressButton('Apply tonight');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Apply tonight');
  });

  it('lists them without a directory, and marks no employer as withdrawn', async () => {
    api.intercept('GET /fairs/:fairId/employers', FAULTS.noAnswer);

    await openNotes();

    expect(getTexts(/Corvane|Halcyon|No longer/)).toEqual([
      'Corvane Aerospace',
      'Halcyon Robotics',
    ]);
  });

  it('adds a note without a directory', async () => {
    api.intercept('GET /fairs/:fairId/employers', FAULTS.noAnswer);
    await openNotes();

    await pressButton('New note');
    await pressControl('radio', 'Corvane Aerospace');
    await enterText('Note', 'Apply by Friday');
    await pressButton('Done');

    const expectedTexts = ['Corvane Aerospace', 'Apply by Friday', 'Apply tonight'];
    expect(getTexts(/Corvane|Apply/)).toEqual(expectedTexts);
  });

  it('says that they are saved on the phone while offline', async () => {
    const app = await openNotes();

    await app.setOnline(false);

    expect(screen.getByText('Offline – notes are saved on this phone')).toBeOnTheScreen();
  });

  it('shows only the notes of an employer on Employer detail', async () => {
    await renderApp({ api, user: student, link: `fairs/${fair.id}/employers/${halcyon.id}` });

    expect(getTexts(NOTE_PATTERN)).toEqual(['Email Dana', 'Ask about teams']);
  });
});
