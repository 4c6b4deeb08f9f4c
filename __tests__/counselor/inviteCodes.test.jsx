import { screen } from '@testing-library/react-native';
import { FAULTS } from '../../test/api.fake';
import { createCounselorScenario } from '../../test/counselorScenario';
import { addInviteCode } from '../../test/fakeApi/counselor.routes';
import { pressButton, pressControl, pressDialogButton } from '../../test/interactions';

let api, database, fair, employer, openHome, openConsole;

beforeEach(() => {
  ({ api, database, fair, openHome, openConsole } = createCounselorScenario());
  employer = database.addEmployer(fair);
});

const openRecruiters = (...buttonNames) =>
  openConsole('Employers', employer.name, 'Recruiters and invite codes', ...buttonNames);
const openColleagues = (...buttonNames) => openHome('Invite a colleague', ...buttonNames);

describe('codes for recruiters', () => {
  it('can be issued several at once', async () => {
    await openRecruiters();
    await pressControl('radio', '3');

    await pressButton('Create 3 codes');

    expect(await screen.findAllByText('Expires Feb 24')).toHaveLength(3);
    expect(database.inviteCodes.map((code) => code.employerId)).toEqual(Array(3).fill(employer.id));
  });

  it('are shared with the steps to sign up', async () => {
    const { code } = addInviteCode(database, employer);
    addInviteCode(database, employer);

    const { device } = await openRecruiters(`Share ${code}`);

    expect(device.system.shareText).toHaveBeenCalledWith(
      'Alder State University invites you to recruit for Halcyon Robotics on Fairday. ' +
        'Open the Fairday app and sign up as a recruiter.\n\n' +
        `Your invite code works once:\n${code} (expires Feb 24)`,
    );
  });
});

describe('codes for colleagues', () => {
  it('admit a counselor', async () => {
    await openColleagues('Create a code');

    expect(database.inviteCodes).toMatchObject([{ role: 'counselor' }]);
    expect(await screen.findByText(database.inviteCodes[0].code)).toBeOnTheScreen();
  });

  it('are listed without the codes for recruiters', async () => {
    addInviteCode(database, employer);

    await openColleagues();

    expect(await screen.findByText('No unused codes')).toBeOnTheScreen();
  });

  it('can be shared in one message', async () => {
    const olderCode = addInviteCode(database).code;
    const newerCode = addInviteCode(database).code;

    const { device } = await openColleagues('Share all');

    expect(device.system.shareText).toHaveBeenCalledWith(
      expect.stringContaining(`one person:\n${newerCode} (expires Feb 24)\n${olderCode}`),
    );
  });

  it('are revoked after a confirmation', async () => {
    const { code } = addInviteCode(database);
    await openColleagues(`Revoke ${code}`);
    expect(screen.getByText(new RegExp(`able to sign up with ${code}`))).toBeOnTheScreen();

    await pressDialogButton('Revoke');

    expect(await screen.findByText('No unused codes')).toBeOnTheScreen();
  });

  it('say why they could not be issued', async () => {
    api.intercept('POST /invite-codes', FAULTS.lostRequest);

    await openColleagues('Create a code');

    expect(screen.getByText(/couldn’t reach Fairday/)).toBeOnTheScreen();
  });
});

describe('recruiters', () => {
  it('are listed for their employer only', async () => {
    database.addRecruiter(employer, { email: 'dana@halcyon.example' });
    const otherEmployer = database.addEmployer(fair, { name: 'Lumière Capital' });
    database.addRecruiter(otherEmployer, { displayName: 'Priya Raman' });

    await openRecruiters();

    expect(await screen.findByText(/dana@halcyon.example/)).toBeOnTheScreen();
    expect(screen.queryByText('Priya Raman')).toBeNull();
  });

  it('are removed after a confirmation that names the consequence', async () => {
    database.addRecruiter(employer);
    await openRecruiters('Remove Dana Whitlock');
    expect(screen.getByText(/deletes their account and their upcoming slots/)).toBeOnTheScreen();

    await pressDialogButton('Remove');

    expect(await screen.findByText('No recruiters yet')).toBeOnTheScreen();
  });

  it('load on retry after a server error', async () => {
    database.addRecruiter(employer);
    const restoreRoute = api.intercept('GET /recruiters', FAULTS.serverError);
    await openRecruiters();
    await screen.findByText('We couldn’t load the recruiters');
    restoreRoute();

    await pressButton('Try again');

    expect(screen.getByText('Dana Whitlock')).toBeOnTheScreen();
  });
});
