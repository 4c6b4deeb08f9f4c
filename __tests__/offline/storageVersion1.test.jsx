// The fixture is the exact storage of a phone that runs version 1 of the stored state. Never edit
// it: when one of these tests fails, the change that broke it needs a migration.

import { screen } from '@testing-library/react-native';
import { millisecondsInHour } from 'date-fns/constants';
import { selectGuestDataCounts } from '../../redux/localData';
import { selectPitch, selectThemeMode } from '../../redux/slices/preferences';
import { createFakeApi } from '../../test/api.fake';
import { createFakeDevice } from '../../test/device.fake';
import { getListedNames } from '../../test/employerRows';
import storedValuesByKey from '../../test/fixtures/storageVersion1.json';
import { launchRuntime, setPhoneClockError } from '../../test/launchRuntime';
import renderApp from '../../test/renderApp';

const STUDENT_ID = 'be2ed62c-8b60-4b3b-b7d8-1cb225332dd7';
const FAIR_ID = '401283a5-1283-49ea-bc0e-c61fbed4f287';
const CORVANE_ID = '4862e690-06a7-430c-a432-230718dcff71';

let api, device;

beforeEach(async () => {
  api = createFakeApi();
  device = createFakeDevice(api);
  for (const [key, value] of Object.entries(storedValuesByKey)) {
    await device.storage.setItem(key, value);
  }
  const student = api.database.addStudent({ id: STUDENT_ID });
  await device.tokenStorage.saveToken(api.database.issueToken(student));
  setPhoneClockError(api, millisecondsInHour);
  api.isReachable = false;
  device.network.setValue(false);
});

it('opens the notes with their checkboxes', async () => {
  await renderApp({ api, device, link: `fairs/${FAIR_ID}/notes` });

  expect(screen.getAllByRole('checkbox')).toHaveLength(2);
  expect(screen.getByRole('checkbox', { name: /Synced and done/ })).toBeChecked();
  expect(screen.getByRole('checkbox', { name: /résumé to José/ })).not.toBeChecked();
});

it('opens the directory with its filter', async () => {
  await renderApp({ api, device, link: `fairs/${FAIR_ID}` });

  expect(getListedNames()).toEqual(['Halcyon Robotics']);
});

it('opens the favorites', async () => {
  await renderApp({ api, device, link: `fairs/${FAIR_ID}/my-day` });

  expect(screen.getByText('Corvane Aerospace')).toBeOnTheScreen();
});

it('counts down to the booking with the stored clock offset', async () => {
  await renderApp({ api, device });

  expect(screen.getByText('Up next · in 25 min')).toBeOnTheScreen();
});

it('restores the pitch and the theme', async () => {
  const state = (await launchRuntime(device)).store.getState();

  expect([selectPitch(state), selectThemeMode(state)]).toEqual(['I build robot grippers.', 'dark']);
});

it('keeps the note of the guest apart', async () => {
  const { store } = await launchRuntime(device);

  expect(selectGuestDataCounts(store.getState())).toEqual({ favoriteCount: 0, noteCount: 1 });
});

it('uploads the unsynced edit on reconnect', async () => {
  api.database.addEmployer(api.database.addFair({ id: FAIR_ID }), { id: CORVANE_ID });
  const app = await renderApp({ api, device });

  await app.setOnline(true);

  expect(api.database.notes.map(({ text }) => text)).toContain('Edited offline: résumé to José');
});
