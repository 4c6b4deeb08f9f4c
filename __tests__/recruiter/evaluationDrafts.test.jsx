import { screen } from '@testing-library/react-native';
import { FAULTS } from '../../test/api.fake';
import { enterText, pressButton, pressDialogButton, pullToRefresh } from '../../test/interactions';
import { createRecruiterScenario } from '../../test/recruiterScenario';

const NOTE = 'Strong controls project.';
const SAVE_ROUTE = 'PUT /bookings/:bookingId/evaluation';
const TEAMMATE_EVALUATION = { rating: 2, text: 'Prefers hardware.' };

let scenario, booking, app;

const pressSave = () => pressButton('Save rating and note');

beforeEach(async () => {
  scenario = createRecruiterScenario();
  booking = scenario.addBooking('Maya', scenario.addSlot('11:00'));
  app = await scenario.openConsole();
  await pressButton('Maya');
  await enterText('Note', NOTE);
});

describe('a note that is left offline', () => {
  beforeEach(async () => {
    await app.setOnline(false);
    await pressButton('Back');
  });

  it('is marked in the list', () => {
    expect(screen.getByRole('button', { name: 'Maya' })).toHaveTextContent(/Unsaved draft/);
  });

  it('can be saved after a restart', async () => {
    await app.restartApp();
    await app.setOnline(true);
    await pressButton(scenario.fair.name);
    await pressButton('Maya');

    await pressSave();

    expect(booking.evaluation.text).toBe(NOTE);
  });

  it('is named before signing out deletes it', async () => {
    await app.restartApp({ link: 'profile' });

    await pressButton('Sign out');

    expect(await screen.findByText(/^Your rating and note for 1 candidate/)).toBeOnTheScreen();
  });
});

it.each(['lostRequest', 'noAnswer'])('keeps a note that is left after %s', async (faultName) => {
  scenario.api.intercept(SAVE_ROUTE, FAULTS[faultName]);
  await pressSave();

  await pressButton('Back');

  expect(screen.getByText('Unsaved draft')).toBeOnTheScreen();
});

it('keeps no draft of a note that was saved without a response', async () => {
  scenario.api.intercept(SAVE_ROUTE, FAULTS.lostResponse);
  await pressSave();
  booking.evaluation = TEAMMATE_EVALUATION;

  await pullToRefresh();

  expect(screen.getByLabelText('Note')).toHaveDisplayValue(TEAMMATE_EVALUATION.text);
});

describe('saving over a version that the phone has not received', () => {
  beforeEach(async () => {
    booking.evaluation = TEAMMATE_EVALUATION;
    await pressSave();
  });

  it('shows both versions and keeps that of the teammate', async () => {
    await pressDialogButton('Cancel');

    expect(screen.getByText('2 stars · Prefers hardware.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue(NOTE);
    expect(booking.evaluation).toEqual(TEAMMATE_EVALUATION);
  });

  it('replaces it once confirmed', async () => {
    await pressDialogButton('Replace');

    expect(booking.evaluation.text).toBe(NOTE);
  });
});
