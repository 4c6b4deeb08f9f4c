import { screen } from '@testing-library/react-native';
import { createFakeApi } from '../../test/api.fake';
import { enterText, pressButton, pressControl } from '../../test/interactions';
import { countBooths, layOutPlan, PLAN_FIELDS } from '../../test/planInteractions';
import renderApp from '../../test/renderApp';
import { buildFavorite, buildNote } from '../../test/syncedRecords';

const NOTE_TEXT = 'Ask about the gripper team';

let api;
let fair;
let employer;
let student;

beforeEach(() => {
  api = createFakeApi();
  fair = api.database.addFair(PLAN_FIELDS);
  employer = api.database.addEmployer(fair, { x: 100, y: 100, w: 80, h: 80 });
  student = api.database.addStudent();
  api.database.favorites.push(buildFavorite(fair, employer, { userId: student.id }));
  api.database.notes.push(buildNote(fair, employer, { userId: student.id, text: NOTE_TEXT }));
});

function openDetail() {
  return renderApp({ api, user: student, link: `fairs/${fair.id}/employers/${employer.id}` });
}

it('lists a note that is added from Employer detail', async () => {
  await openDetail();

  await pressButton('Add note');
  await enterText('Note', 'Send my portfolio');
  await pressButton('Back');

  expect(await screen.findByText('Send my portfolio')).toBeOnTheScreen();
});

describe('unstarring on Employer detail', () => {
  beforeEach(async () => {
    await renderApp({ api, user: student, link: `fairs/${fair.id}/floor-plan` });
    await layOutPlan();
    await screen.findByTestId('booth-favorite');
    await pressControl('tab', 'My day');
    await screen.findByText('Halcyon Robotics');
    await pressControl('tab', 'Employers');
    await pressButton('Halcyon Robotics');
    await pressButton('Remove Halcyon Robotics from favorites');
    await pressButton('Back');
  });

  it('clears the star in the list', () => {
    expect(screen.getByLabelText('Add Halcyon Robotics to favorites')).toBeOnTheScreen();
  });

  it('clears the highlight on the floor plan', async () => {
    await pressControl('tab', 'Floor plan');

    expect([countBooths('favorite'), countBooths('normal')]).toEqual([0, 1]);
  });

  it('removes the booth from My day', async () => {
    await pressControl('tab', 'My day');

    expect(screen.getByText('Your day is open')).toBeOnTheScreen();
  });
});

describe('a withdrawn employer', () => {
  beforeEach(() => {
    api.database.directoriesByFairId[fair.id] = [];
  });

  it('is named and marked "No longer attending"', async () => {
    await openDetail();

    expect(screen.getByText('Halcyon Robotics')).toBeOnTheScreen();
    expect(screen.getByText('No longer attending')).toBeOnTheScreen();
    expect(screen.queryByText('Book a time')).toBeNull();
  });

  it('still opens its notes', async () => {
    await openDetail();

    await pressButton(NOTE_TEXT);

    expect(screen.getByDisplayValue(NOTE_TEXT)).toBeOnTheScreen();
  });

  it('keeps its name when its star, the only record of it, is removed', async () => {
    api.database.notes = [];
    await openDetail();

    await pressButton('Remove Halcyon Robotics from favorites');

    expect(screen.getByText('Halcyon Robotics')).toBeOnTheScreen();
  });

  it('leads to the other employers when the student has no record of it', async () => {
    student = api.database.addStudent();
    await openDetail();

    await pressButton('Browse employers');

    expect(screen.getByRole('tab', { name: 'Employers' })).toBeSelected();
  });
});
