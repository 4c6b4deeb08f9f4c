import { act, fireEvent, screen } from '@testing-library/react-native';
import { UPLOAD_DELAY_MS } from '../../services/offline/recordSync';
import { createFakeApi } from '../../test/api.fake';
import {
  advanceTime,
  enterText,
  pressButton,
  pressControl,
  pressDialogButton,
} from '../../test/interactions';
import renderApp from '../../test/renderApp';
import { buildNote } from '../../test/syncedRecords';

const SAVE_FAILURE = 'Couldn’t save on this phone';

let api, app, link, serverNote;

beforeEach(async () => {
  api = createFakeApi();
  const fair = api.database.addFair();
  const user = api.database.addStudent();
  const employer = api.database.addEmployer(fair);
  serverNote = buildNote(fair, employer, { userId: user.id, text: 'Email Dana' });
  api.database.notes.push(serverNote);
  link = `fairs/${fair.id}/notes`;
  app = await renderApp({ api, user, link });
});

/** Unlike `enterText`, lets no time pass, so the autosave has not run yet. */
function typeWithoutPause(text) {
  fireEvent.changeText(screen.getByLabelText('Note'), text);
}

function getStoredNotes() {
  return app.device.storage.valuesByKey.get('persist:notes');
}

describe('a new note', () => {
  beforeEach(() => pressButton('Add a note for Halcyon Robotics'));

  it.each([
    ['untouched', async () => {}],
    ['only spaces', () => enterText('Note', '  \n')],
    ['only checked', () => pressControl('checkbox', 'Follow-up done')],
  ])('is not created when it is %s', async (description, editNote) => {
    const storedNotes = getStoredNotes();
    await editNote();

    await pressButton('Done');

    expect(getStoredNotes()).toBe(storedNotes);
  });

  it('is kept when the user goes back right after a keystroke', async () => {
    typeWithoutPause('Half a thou');

    fireEvent.press(screen.getByRole('button', { name: 'Back' }));
    await advanceTime(0);

    expect(screen.getByText('Half a thou')).toBeOnTheScreen();
  });

  it('reaches storage without a timer when the app enters the background', async () => {
    typeWithoutPause('Half a thou');

    await act(async () => app.device.appState.setValue(false));

    expect(getStoredNotes()).toContain('Half a thou');
  });

  it('is saved during typing that never pauses', async () => {
    for (let length = 1; length <= 12; length += 1) {
      typeWithoutPause('z'.repeat(length));
      await advanceTime(100);
    }

    expect(getStoredNotes()).toContain('z'.repeat(9));
  });

  it('stays one note through several saves', async () => {
    await enterText('Note', 'Send');
    await enterText('Note', 'Send the video');

    await advanceTime(UPLOAD_DELAY_MS);

    expect(api.database.notes.map(({ text }) => text)).toEqual(['Email Dana', 'Send the video']);
  });

  it('is uploaded at the next launch if it was written offline', async () => {
    api.isReachable = false;
    await enterText('Note', 'Send the video');
    await app.restartApp();
    api.isReachable = true;

    await app.restartApp();

    expect(api.database.notes).toHaveLength(2);
  });

  it('is marked when the server rejects it', async () => {
    const rejectedRecords = [{ index: 0, code: 'invalid_input', message: 'text is invalid' }];
    api.intercept('PUT /notes', () => [200, { records: [serverNote], rejectedRecords }]);
    await enterText('Note', 'Send the video');
    await pressButton('Done');

    await advanceTime(UPLOAD_DELAY_MS);

    expect(screen.getByText('10:35 AM · Only on this phone')).toBeOnTheScreen();
  });
});

describe('an existing note', () => {
  beforeEach(() => pressButton('Email Dana'));

  it('keeps its new text and checkbox after an offline restart', async () => {
    await app.setOnline(false);
    await enterText('Note', 'Call Dana');
    await pressControl('checkbox', 'Follow-up done');

    await app.restartApp({ link });

    expect(screen.getByRole('checkbox', { name: 'Follow-up done: Call Dana' })).toBeChecked();
  });

  it('keeps its time when it is only read', async () => {
    await pressButton('Done');

    expect(screen.getByText('10:12 AM')).toBeOnTheScreen();
  });

  it('keeps the typed text when a sync brings another version', async () => {
    await enterText('Note', 'Typed here');
    Object.assign(serverNote, { text: 'From the tablet', updatedAt: new Date().toISOString() });

    await advanceTime(UPLOAD_DELAY_MS);

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Typed here');
  });

  it('shows no counter far from the limit', async () => {
    await enterText('Note', 'x'.repeat(1799));

    expect(screen.queryByText(/of 2,000/)).toBeNull();
  });

  it('shows a counter near the limit', async () => {
    await enterText('Note', 'x'.repeat(1800));

    expect(screen.getByText('1,800 of 2,000')).toBeOnTheScreen();
  });

  it('says what to do at the limit', async () => {
    await enterText('Note', 'x'.repeat(2000));

    expect(screen.getByText('This note is full. Add another to keep writing.')).toBeOnTheScreen();
  });

  it('is deleted after a confirmation, and its text leaves the server', async () => {
    await pressButton('Delete note');
    await pressDialogButton('Delete');
    await advanceTime(UPLOAD_DELAY_MS);

    expect(screen.getByText('No notes yet')).toBeOnTheScreen();
    expect(serverNote).toMatchObject({ deleted: true, text: '' });
  });

  it('is kept when the deletion is cancelled', async () => {
    await pressButton('Delete note');
    await pressDialogButton('Cancel');

    await pressButton('Done');

    expect(screen.getByText('Email Dana')).toBeOnTheScreen();
  });

  it('is removed when its text is cleared', async () => {
    await enterText('Note', '');

    await pressButton('Done');

    expect(screen.getByText('No notes yet')).toBeOnTheScreen();
  });

  it('returns when text is typed after clearing it', async () => {
    await enterText('Note', '');
    await enterText('Note', 'Call Dana');

    await pressButton('Done');

    expect(screen.getByText('Call Dana')).toBeOnTheScreen();
  });
});

describe('when the phone refuses to store a note', () => {
  let setItemSpy;

  beforeEach(async () => {
    await pressButton('Email Dana');
    setItemSpy = jest.spyOn(app.device.storage, 'setItem');
    setItemSpy.mockRejectedValue(new Error('disk I/O error'));
    await enterText('Note', 'Call Dana');
  });

  it('shows a warning that outlasts the toast', async () => {
    await advanceTime(20_000);

    expect(screen.getByText(SAVE_FAILURE)).toBeOnTheScreen();
  });

  it('stores the note and removes the warning once storage recovers', async () => {
    await app.setOnline(false);
    setItemSpy.mockRestore();

    await advanceTime(20_000);

    expect(getStoredNotes()).toContain('Call Dana');
    expect(screen.queryByText(SAVE_FAILURE)).toBeNull();
  });
});
