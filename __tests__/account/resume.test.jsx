import { act, screen } from '@testing-library/react-native';
import { MAX_RESUME_BYTES } from '../../constants/limits';
import { createAccountScenario, preparePickedFile } from '../../test/accountSteps';
import { FAULTS } from '../../test/api.fake';
import { createFakeDevice } from '../../test/device.fake';
import { advanceTime, pressButton, pressDialogButton } from '../../test/interactions';
import { getFairInstant } from '../../test/records';
import renderApp from '../../test/renderApp';

let api, database, employer, slot, student;

beforeEach(() => {
  ({ api, database, employer, slot, student } = createAccountScenario());
});

function openProfile(options) {
  return renderApp({ api, user: student, link: 'profile', ...options });
}

async function replaceResume({ device }, file) {
  preparePickedFile(device, file);
  await pressButton('Replace');
}

it('shows the size and date of the résumé', async () => {
  await openProfile();

  expect(screen.getByText('184 KB · Uploaded Feb 2')).toBeOnTheScreen();
});

it('opens the résumé in a viewer', async () => {
  const { device } = await openProfile();

  await pressButton('maya-okafor.pdf');

  expect(device.files.shareFile).toHaveBeenCalledWith(
    'file:///downloads/maya-okafor.pdf',
    'application/pdf',
  );
});

describe('uploading', () => {
  it('keeps the name Résumé José.pdf', async () => {
    await replaceResume(await openProfile(), { name: 'Résumé José.pdf' });

    expect(screen.getByRole('button', { name: 'Résumé José.pdf' })).toBeOnTheScreen();
  });

  it('can be cancelled', async () => {
    api.intercept('POST /me/resume', FAULTS.noAnswer);
    const httpAdapter = jest.fn(api.adapter);
    await replaceResume(await openProfile({ device: { ...createFakeDevice(api), httpAdapter } }));

    await pressButton('Cancel upload');

    const [request] = httpAdapter.mock.calls.find(([{ url }]) => url === '/me/resume');
    expect(request.signal.aborted).toBe(true);
    expect(screen.getByRole('button', { name: 'Replace' })).toBeEnabled();
  });

  it('shows its progress', async () => {
    api.intercept('POST /me/resume', FAULTS.noAnswer);
    const httpAdapter = jest.fn(api.adapter);
    await replaceResume(await openProfile({ device: { ...createFakeDevice(api), httpAdapter } }));
    const [request] = httpAdapter.mock.calls.find(([{ url }]) => url === '/me/resume');

    act(() => request.onUploadProgress({ progress: 0.4 }));

    expect(screen.getByText('Uploading… 40%')).toBeOnTheScreen();
  });

  it('refuses a file over 5 MB without sending it', async () => {
    await replaceResume(await openProfile(), { size: MAX_RESUME_BYTES + 1 });

    expect(screen.getByText('That file is over 5 MB. Choose a smaller one.')).toBeOnTheScreen();
    expect(api.getRequestBodies('POST /me/resume')).toEqual([]);
  });

  it('sends nothing when the picker is cancelled', async () => {
    await openProfile();

    await pressButton('Replace');

    expect(api.getRequestBodies('POST /me/resume')).toEqual([]);
  });

  it('keeps the former résumé when the server refuses the file', async () => {
    api.intercept('POST /me/resume', () => [400, { code: 'resume_password_protected' }]);

    await replaceResume(await openProfile());

    expect(screen.getByText(/That PDF needs a password/)).toBeOnTheScreen();
    expect(screen.getByText('maya-okafor.pdf')).toBeOnTheScreen();
  });

  it('retries with the same file after a network error', async () => {
    const restoreRoute = api.intercept('POST /me/resume', FAULTS.lostRequest);
    await replaceResume(await openProfile());
    restoreRoute();

    await pressButton('Try again');

    expect(student.resume.fileName).toBe('resume-2027.pdf');
  });

  it('is not undone by an earlier refresh that arrives late', async () => {
    const staleUser = { ...student };
    api.intercept(
      'GET /me',
      () => new Promise((resolve) => setTimeout(resolve, 3000, [200, staleUser])),
    );
    const app = await openProfile();
    api.intercept('GET /me', FAULTS.noAnswer);

    await replaceResume(app);
    await advanceTime(3000);

    expect(screen.getByText('resume-2027.pdf')).toBeOnTheScreen();
  });
});

describe('deleting', () => {
  it('removes the résumé after a confirmation', async () => {
    await openProfile();

    await pressButton('Delete');
    await pressDialogButton('Delete');

    expect(screen.getByText('No résumé yet')).toBeOnTheScreen();
  });

  it('lists the future bookings that prevent it', async () => {
    database.addBooking(slot, student);
    await openProfile();

    await pressButton('Delete');

    expect(screen.getByText('Cancel your bookings first')).toBeOnTheScreen();
    expect(screen.getByText('11:00 AM · Spring Engineering Fair')).toBeOnTheScreen();
  });

  it('leads from such a booking to My day', async () => {
    database.addBooking(slot, student);
    await openProfile();
    await pressButton('Delete');

    await pressButton('Halcyon Robotics');

    expect(screen.getByRole('tab', { name: 'My day' })).toBeSelected();
  });

  it('finds a booking that was made on another device', async () => {
    await openProfile();
    await pressButton('Delete');
    database.addBooking(slot, student);

    await pressDialogButton('Delete');

    expect(await screen.findByText('Cancel your bookings first')).toBeOnTheScreen();
  });

  it('is not prevented by a booking that has started', async () => {
    database.addBooking(slot, student, { startsAt: getFairInstant('10:30') });
    await openProfile();

    await pressButton('Delete');

    expect(screen.getByText('Delete your résumé?')).toBeOnTheScreen();
  });
});

describe('Who can see it', () => {
  function recordAccess(overrides) {
    const access = {
      id: 'access',
      displayName: 'Dana Whitlock',
      role: 'recruiter',
      organizationName: 'Halcyon Robotics',
      openedAt: '2027-02-10T00:12:00+09:00',
      ...overrides,
    };
    api.intercept('GET /me/resume/access', () => [200, { readers: [], history: [access] }]);
  }

  it('counts an employer with two recruiters once', async () => {
    database.addRecruiter(employer, { displayName: 'Priya Raman' });
    database.addCounselor();
    database.addBooking(slot, student);

    await openProfile();

    expect(screen.getByText('1 employer you booked')).toBeOnTheScreen();
  });

  it('lists the recruiters and counselors who can open it', async () => {
    database.addCounselor();
    database.addBooking(slot, student);
    await openProfile();

    await pressButton('1 employer you booked');

    expect(screen.getByText('Recruiter · Halcyon Robotics')).toBeOnTheScreen();
    expect(screen.getByText('Counselor · Alder State University')).toBeOnTheScreen();
  });

  it.each([
    ['2027-02-10T00:12:00+09:00', 'Halcyon Robotics opened it at 12:12 AM'],
    ['2027-02-03T09:12:00+09:00', 'Halcyon Robotics opened it on Feb 3'],
  ])('summarizes an access at %s as "%s"', async (openedAt, expectedText) => {
    recordAccess({ openedAt });

    await openProfile();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('keeps the time of an access by a reader whose account is deleted', async () => {
    recordAccess({ displayName: null, openedAt: '2027-02-03T09:12:00+09:00' });
    await openProfile();

    await pressButton(/opened it/);

    expect(screen.getByText('Deleted account')).toBeOnTheScreen();
    expect(screen.getByText('Feb 3, 9:12 AM')).toBeOnTheScreen();
  });

  it('offers a retry when it fails to load', async () => {
    const restoreRoute = api.intercept('GET /me/resume/access', FAULTS.serverError);
    await openProfile();
    await pressButton('Employers you booked');
    restoreRoute();

    await pressButton('Try again');

    expect(screen.getByText('Only you')).toBeOnTheScreen();
  });
});
