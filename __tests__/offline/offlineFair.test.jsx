import { screen } from '@testing-library/react-native';
import { millisecondsInHour } from 'date-fns/constants';
import { createFakeApi, FAULTS } from '../../test/api.fake';
import { getListedNames } from '../../test/employerRows';
import {
  advanceTime,
  enterText,
  pressButton,
  pressControl,
  setFairTime,
} from '../../test/interactions';
import { setPhoneClockError } from '../../test/launchRuntime';
import { layOutPlan, PLAN_FIELDS } from '../../test/planInteractions';
import renderApp from '../../test/renderApp';

let api, fair, employer;

beforeEach(() => {
  api = createFakeApi();
  fair = api.database.addFair(PLAN_FIELDS);
  employer = api.database.addEmployer(fair);
});

async function addNote(employerName, text) {
  await pressButton(new RegExp(`^${employerName}`));
  await pressButton('Add note');
  await enterText('Note', text);
  await pressButton('Done');
}

describe('an offline start three days after opening only the first tab', () => {
  beforeEach(async () => {
    const { database } = api;
    const user = database.addStudent();
    database.addEmployer(fair, { name: 'Lumière Capital', description: 'Green bonds.' });
    database.addBooking(database.addSlot(fair, database.addRecruiter(employer)), user);
    database.tips.push({ id: 'tip', section: 'appearance', title: 'Wear flat shoes', body: 'Do.' });
    setFairTime('19:05', { date: '2027-02-06' });
    const app = await renderApp({ api, user });
    await pressButton(fair.name);

    await app.setOnline(false);
    setFairTime('10:35');
    await app.restartApp();
    await pressButton(fair.name);
  });

  it('lists every employer', () => {
    expect(getListedNames()).toEqual(['Halcyon Robotics', 'Lumière Capital']);
  });

  it('says how old the list is', () => {
    expect(screen.getByText('Offline – showing data from Feb 6, 7:05 PM')).toBeOnTheScreen();
  });

  it('opens an employer that was never opened', async () => {
    await pressButton(/^Lumière Capital/);

    expect(screen.getByText('Green bonds.')).toBeOnTheScreen();
  });

  it('shows the plan image', async () => {
    await pressControl('tab', 'Floor plan');
    await layOutPlan();

    const { source } = screen.getByTestId('plan-image', { includeHiddenElements: true }).props;
    expect(source).toMatchObject([{ uri: 'file:///floor-plans/hall.webp' }]);
  });

  it('shows the tips', async () => {
    await pressControl('tab', 'Tips');

    expect(screen.getByText('Wear flat shoes')).toBeOnTheScreen();
  });

  it('shows the bookings of the student', async () => {
    await pressControl('tab', 'My day');

    expect(screen.getByText('Up next · in 25 min')).toBeOnTheScreen();
  });
});

it('shows the stored list at once, then the offline line, when no request is answered', async () => {
  const link = `fairs/${fair.id}`;
  const app = await renderApp({ api, link });
  for (const { pattern } of api.requests) api.intercept(pattern, FAULTS.noAnswer);
  setFairTime('11:20');

  await app.restartApp({ link });
  expect(getListedNames()).toEqual(['Halcyon Robotics']);
  expect(screen.queryByText(/^Offline/)).toBeNull();

  await advanceTime(5000);
  expect(screen.getByText('Offline – showing data from 10:35 AM')).toBeOnTheScreen();
});

describe('three fairs of 420 employers within the storage limits of Android', () => {
  let app, fairs;

  beforeEach(async () => {
    fairs = ['Spring', 'Summer', 'Autumn'].map((name) => api.database.addFair({ name }));
    // With this description, a directory is just over 1 MB.
    const description = 'We build things. '.repeat(125);
    for (const largeFair of fairs) {
      for (let number = 100; number < 520; number += 1) {
        api.database.addEmployer(largeFair, { name: `${largeFair.name} ${number}`, description });
      }
    }
    app = await renderApp({ api });
    for (const { id } of fairs) await app.restartApp({ link: `fairs/${id}` });
    await app.setOnline(false);
  });

  it('all open offline', async () => {
    for (const { id, name } of fairs) {
      await app.restartApp({ link: `fairs/${id}` });

      expect(screen.getByText(`${name} 100`)).toBeOnTheScreen();
    }
  });

  it('leave room for a note', async () => {
    await addNote('Autumn 100', 'Apply tonight');

    await app.restartApp({ link: `fairs/${fairs[2].id}/notes` });

    expect(screen.getByText('Apply tonight')).toBeOnTheScreen();
  });
});

describe('the notes of a fair stay reachable from the fair list', () => {
  let app;

  beforeEach(async () => {
    app = await renderApp({ api, link: `fairs/${fair.id}` });
    await addNote(employer.name, 'Apply tonight');
  });

  async function openNotesAfterRestart() {
    await app.restartApp();
    await pressButton(fair.name);
    await pressControl('tab', 'Notes');
  }

  it('on the day after it ended', async () => {
    setFairTime('09:00', { date: '2027-02-10' });

    await openNotesAfterRestart();

    expect(screen.getByText('Apply tonight')).toBeOnTheScreen();
  });

  it('a year after the server deleted it', async () => {
    api.database.fairs = [];
    api.database.directoriesByFairId = {};
    setFairTime('09:00', { date: '2028-02-10' });
    await app.restartApp();

    await openNotesAfterRestart();

    expect(screen.getByText('This fair was removed')).toBeOnTheScreen();
    expect(screen.getByText('Apply tonight')).toBeOnTheScreen();
  });
});

describe('a phone whose clock is three hours ahead', () => {
  let app, link;

  beforeEach(async () => {
    setPhoneClockError(api, 3 * millisecondsInHour);
    link = `fairs/${fair.id}`;
    app = await renderApp({ api, link });
  });

  it('shows the true time of the update', () => {
    expect(screen.getByText('Updated 10:35 AM')).toBeOnTheScreen();
  });

  it('shows the same time after an offline restart', async () => {
    await app.setOnline(false);

    await app.restartApp({ link });

    expect(screen.getByText('Offline – showing data from 10:35 AM')).toBeOnTheScreen();
  });

  it('shows the same time after its clock has been set right', async () => {
    setPhoneClockError(api, 0);
    setFairTime('11:20');
    api.intercept('GET /fairs/:fairId/employers', FAULTS.serverError);

    await app.setForeground(false);
    await app.setForeground(true);

    expect(screen.getByText('Couldn’t refresh – showing data from 10:35 AM')).toBeOnTheScreen();
  });
});
