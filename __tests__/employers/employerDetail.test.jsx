import { screen } from '@testing-library/react-native';
import { createFakeApi, FAULTS } from '../../test/api.fake';
import { pressButton, pressControl, setFairTime } from '../../test/interactions';
import { getFairInstant } from '../../test/records';
import renderApp from '../../test/renderApp';

let api;
let fair;
let employer;

beforeEach(() => {
  api = createFakeApi();
  fair = api.database.addFair();
  employer = api.database.addEmployer(fair, { website: 'https://halcyon.example/' });
});

function openEmployerLink(user) {
  return renderApp({ api, user, link: `fairs/${fair.id}/employers/${employer.id}` });
}

function queryBookButton() {
  return screen.queryByRole('button', { name: 'Book a time' });
}

describe('content', () => {
  it('shows every field of the employer', async () => {
    Object.assign(employer, {
      industries: ['Robotics', 'Logistics'],
      majors: ['Physics'],
      jobTitles: ['Controls engineer'],
      sponsorsVisa: true,
      acceptsOptCpt: true,
    });
    api.database.addRecruiter(employer);
    const expectedTexts = [
      'Halcyon Robotics',
      'Robotics · Logistics',
      'Booth B12',
      'Warehouse arms and grippers.',
      'halcyon.example',
      'Internship',
      'Controls engineer',
      'Physics',
      'Sponsors visas',
      'Accepts OPT/CPT',
      'Dana Whitlock',
      'University recruiter',
    ];

    await openEmployerLink();

    for (const text of expectedTexts) expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it.each([
    [{ description: '' }, /^No description yet/],
    [{ majors: [] }, 'Open to all majors'],
    [{ recruiters: [] }, 'No recruiters listed yet'],
  ])('explains the empty field in %j', async (fields, expectedText) => {
    Object.assign(employer, fields);

    await openEmployerLink();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('shows 10 of 300 majors until all are requested', async () => {
    employer.majors = Array.from({ length: 300 }, (_, index) => `Major ${index}`);
    await openEmployerLink();
    expect(screen.getAllByText(/^Major \d/)).toHaveLength(10);

    await pressButton('Show all 300');

    expect(screen.getByText('Major 299')).toBeOnTheScreen();
  });

  it('expands a long description', async () => {
    employer.description = 'We build grippers. '.repeat(50);
    await openEmployerLink();

    await pressButton('Read more');

    expect(screen.getByText(/^We build grippers/).props.numberOfLines).toBeUndefined();
  });

  it('loads the employer on retry after a server error', async () => {
    const restoreRoute = api.intercept('GET /fairs/:fairId/employers', FAULTS.serverError);
    await openEmployerLink();
    restoreRoute();

    await pressButton('Try again');

    expect(screen.getByText('Halcyon Robotics')).toBeOnTheScreen();
  });

  it('waits for the directory when a link names an employer that the stored one lacks', async () => {
    const { restartApp } = await openEmployerLink();
    const newEmployer = api.database.addEmployer(fair, { name: 'Zephyr Air' });
    api.intercept('GET /fairs/:fairId/employers', FAULTS.noAnswer);
    setFairTime('11:00');

    await restartApp({ link: `fairs/${fair.id}/employers/${newEmployer.id}` });

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
    expect(screen.queryByText('No longer attending')).toBeNull();
  });

  it('loads the rest of the fair when a link opens it', async () => {
    await openEmployerLink();

    expect(api.getRequestPatterns()).toContain('GET /tips');
  });
});

describe('website', () => {
  it('opens in the browser', async () => {
    const { device } = await openEmployerLink();

    await pressControl('link', 'halcyon.example');

    expect(device.system.openWebsite).toHaveBeenCalledWith('https://halcyon.example/');
  });

  it('is plain text unless its scheme is http or https', async () => {
    employer.website = 'tel:5550100';

    await openEmployerLink();

    expect(screen.getByText('tel:5550100')).toBeOnTheScreen();
    expect(screen.queryByRole('link')).toBeNull();
  });

  it('shows an error when the browser fails to open', async () => {
    const { device } = await openEmployerLink();
    device.system.openWebsite.mockRejectedValue(new Error('no browser is installed'));

    await pressControl('link', 'halcyon.example');

    expect(screen.getByText('We couldn’t open that website')).toBeOnTheScreen();
  });
});

describe('"Show on map"', () => {
  it('opens the Floor plan tab', async () => {
    Object.assign(fair, { floorPlanUrl: '/media/plan.png', planWidth: 800, planHeight: 600 });
    Object.assign(employer, { x: 10, y: 10, w: 40, h: 40 });
    await openEmployerLink();

    await pressButton('Show on map');

    expect(screen.getByRole('tab', { name: 'Floor plan' })).toBeSelected();
  });

  it('is disabled for a booth whose coordinates lie outside the plan', async () => {
    Object.assign(fair, { floorPlanUrl: '/media/plan.png', planWidth: 800, planHeight: 600 });
    Object.assign(employer, { x: 900, y: 10, w: 40, h: 40 });

    await openEmployerLink();

    expect(screen.getByRole('button', { name: 'Show on map' })).toBeDisabled();
  });

  it('is disabled with the reason for a booth that is not on the plan', async () => {
    await openEmployerLink();

    expect(screen.getByRole('button', { name: 'Show on map' })).toBeDisabled();
    expect(screen.getByText('This booth isn’t on the floor plan yet.')).toBeOnTheScreen();
  });
});

describe('booking', () => {
  it('acceptance check 5: a fair with booking off has no button and suggests the career center', async () => {
    fair.bookingEnabled = false;
    await renderApp({ api, link: `fairs/${fair.id}` });

    await pressButton('Halcyon Robotics');

    expect(screen.getByText('About')).toBeOnTheScreen();
    expect(queryBookButton()).toBeNull();
    expect(screen.getByText(/^Contact your career center/)).toBeOnTheScreen();
  });

  it('is replaced by "Walk-up only" when the employer has it off', async () => {
    employer.bookingEnabled = false;

    await openEmployerLink();

    expect(screen.getByText('Walk-up only')).toBeOnTheScreen();
    expect(queryBookButton()).toBeNull();
  });

  it('is not offered after the fair', async () => {
    fair.endsAt = getFairInstant('10:30');

    await openEmployerLink();

    expect(screen.getByText('This fair has ended')).toBeOnTheScreen();
    expect(queryBookButton()).toBeNull();
  });

  it('opens the slots of the employer for a student with a résumé', async () => {
    api.database.addSlot(fair, api.database.addRecruiter(employer));
    await openEmployerLink(api.database.addStudent());

    await pressButton('Book a time');

    expect(await screen.findByText('11:00 AM')).toBeOnTheScreen();
  });

  it('is disabled with the reason while offline', async () => {
    const { setOnline } = await openEmployerLink();

    await setOnline(false);

    expect(queryBookButton()).toBeDisabled();
    expect(screen.getByText('You’re offline. Booking needs a connection.')).toBeOnTheScreen();
  });

  it('is disabled with the reason for a recruiter', async () => {
    await openEmployerLink(api.database.addRecruiter(employer));

    expect(queryBookButton()).toBeDisabled();
    expect(screen.getByText('Only students can book a time.')).toBeOnTheScreen();
  });

  it.each([true, false])(
    'that is held opens My day when bookingEnabled is %s',
    async (isEnabled) => {
      const student = api.database.addStudent();
      api.database.addBooking(
        api.database.addSlot(fair, api.database.addRecruiter(employer)),
        student,
      );
      fair.bookingEnabled = isEnabled;
      await openEmployerLink(student);

      await pressButton('Booked 11:00 AM');

      expect(screen.getByRole('tab', { name: 'My day' })).toBeSelected();
    },
  );
});
