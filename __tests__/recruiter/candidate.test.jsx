import { screen } from '@testing-library/react-native';
import { FAULTS } from '../../test/api.fake';
import {
  enterText,
  pressButton,
  pressControl,
  pressDialogButton,
  pullToRefresh,
  setFairTime,
} from '../../test/interactions';
import { PASSWORD } from '../../test/records';
import { createRecruiterScenario } from '../../test/recruiterScenario';

const NOTE = 'Strong controls project.';
const SAVE_BUTTON_NAME = 'Save rating and note';
const TEAMMATE_EVALUATION = { rating: 2, text: 'Prefers hardware.' };

let scenario, booking;

beforeEach(() => {
  scenario = createRecruiterScenario();
  booking = scenario.addBooking('Maya', scenario.addSlot('11:00'));
});

async function openCandidate(name = 'Maya') {
  const app = await scenario.openConsole();
  await pressButton(name);
  return app;
}

async function openWithUnsavedNote() {
  const app = await openCandidate();
  await enterText('Note', NOTE);
  return app;
}

describe('the booking', () => {
  it('opens its résumé', async () => {
    const { device } = await openCandidate();

    await pressButton('Open résumé');

    expect(device.files.shareFile).toHaveBeenCalledWith(
      'file:///downloads/Maya.pdf',
      'application/pdf',
    );
  });

  it('says who will be notified before it is cancelled', async () => {
    await openCandidate();

    await pressButton('Cancel booking');

    expect(screen.getByText(/^Maya will be notified/)).toBeOnTheScreen();
    expect(booking.state).toBe('booked');
  });

  it('stops offering its résumé once cancelled', async () => {
    await openCandidate();

    await pressButton('Cancel booking');
    await pressDialogButton('Cancel booking');

    expect(booking.state).toBe('cancelled');
    expect(screen.getByText('No résumé')).toBeOnTheScreen();
  });

  it('says when attendance can be marked', async () => {
    await openCandidate();

    expect(screen.getByText('You can mark attendance from 11:00 AM.')).toBeOnTheScreen();
  });

  it('can be marked once it has started', async () => {
    setFairTime('11:00');
    await openCandidate();

    await pressButton('Mark Maya as attended');
    await pressDialogButton('Mark attended');

    expect(booking.state).toBe('attended');
  });

  it('takes no note about a deleted account', async () => {
    Object.assign(booking, { studentId: null, studentName: null, resumeId: null });

    await openCandidate('Deleted account');

    expect(screen.getByText('No résumé')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Note')).toBeNull();
  });

  it('says so when the server no longer lists it', async () => {
    await openCandidate();
    scenario.database.bookings = [];

    await pullToRefresh();

    expect(screen.getByText('This booking is no longer available')).toBeOnTheScreen();
  });
});

describe('the rating and note', () => {
  it('are saved together', async () => {
    await openWithUnsavedNote();
    await pressControl('radio', '4 stars');

    await pressButton(SAVE_BUTTON_NAME);

    expect(booking.evaluation).toEqual({ rating: 4, text: NOTE });
  });

  it('show in the list after a save', async () => {
    await openCandidate();
    await pressControl('radio', '4 stars');
    await pressButton(SAVE_BUTTON_NAME);

    await pressButton('Back');

    expect(screen.getByRole('button', { name: 'Maya' })).toHaveTextContent(/4 stars/);
  });

  it('keep the note when the rating is cleared', async () => {
    booking.evaluation = { rating: 3, text: NOTE };
    await openCandidate();

    await pressButton('Clear rating');
    await pressButton(SAVE_BUTTON_NAME);

    expect(booking.evaluation).toEqual({ rating: null, text: NOTE });
  });

  it('are not discarded without a question', async () => {
    await openWithUnsavedNote();

    await pressButton('Back');
    await pressDialogButton('Keep editing');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue(NOTE);
  });

  it('are discarded once confirmed', async () => {
    await openWithUnsavedNote();

    await pressButton('Back');
    await pressDialogButton('Discard');
    await pressButton('Maya');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('');
  });

  it('survive an expired token', async () => {
    await openWithUnsavedNote();
    scenario.database.expireTokens();
    await pressButton(SAVE_BUTTON_NAME);

    await enterText('Email', scenario.recruiter.email);
    await enterText('Password', PASSWORD);
    await pressButton('Sign in');
    await pressButton(scenario.fair.name);
    await pressButton('Maya');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue(NOTE);
  });

  it('survive a failed save', async () => {
    scenario.api.intercept('PUT /bookings/:bookingId/evaluation', FAULTS.serverError);
    await openWithUnsavedNote();

    await pressButton(SAVE_BUTTON_NAME);

    expect(screen.getByText(/briefly unavailable/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue(NOTE);
  });

  it('survive a change of the state of the booking', async () => {
    await openWithUnsavedNote();
    booking.state = 'cancelled';

    await pullToRefresh();

    expect(screen.getByText('Cancelled')).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue(NOTE);
  });

  it('cannot be saved offline, with the reason', async () => {
    const app = await openWithUnsavedNote();

    await app.setOnline(false);

    expect(screen.getByLabelText(SAVE_BUTTON_NAME)).toBeDisabled();
    expect(screen.getByText(/^Reconnect to .* save your note/)).toBeOnTheScreen();
  });

  it('cannot be saved with 2,001 characters, with the reason', async () => {
    await openCandidate();

    await enterText('Note', 'a'.repeat(2001));

    expect(screen.getByLabelText(SAVE_BUTTON_NAME)).toBeDisabled();
    expect(screen.getByText('Shorten the note to 2,000 characters.')).toBeOnTheScreen();
  });

  it('follow the edit of a teammate while nothing is typed', async () => {
    await openCandidate();
    booking.evaluation = TEAMMATE_EVALUATION;

    await pullToRefresh();

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Prefers hardware.');
  });
});

describe('when a teammate saves during an edit', () => {
  beforeEach(async () => {
    await openWithUnsavedNote();
    booking.evaluation = TEAMMATE_EVALUATION;
    await pullToRefresh();
  });

  it('shows both versions', () => {
    expect(screen.getByText('2 stars · Prefers hardware.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue(NOTE);
  });

  it('asks before replacing their version', async () => {
    await pressButton(SAVE_BUTTON_NAME);

    expect(screen.getByText('Replace your teammate’s version?')).toBeOnTheScreen();
    expect(booking.evaluation).toEqual(TEAMMATE_EVALUATION);
  });

  it('replaces their version once confirmed', async () => {
    await pressButton(SAVE_BUTTON_NAME);
    await pressDialogButton('Replace');

    expect(booking.evaluation).toEqual({ rating: null, text: NOTE });
  });
});
