import { fireEvent, screen } from '@testing-library/react-native';
import { FAULTS } from '../../test/api.fake';
import { createCounselorScenario } from '../../test/counselorScenario';
import { STUDENT_PAGE_SIZE } from '../../test/fakeApi/reports.routes';
import { advanceTime, enterText, pressButton, pressControl } from '../../test/interactions';
import { buildSchool } from '../../test/records';

const SEARCH_LABEL = 'Search by name or email';
// The sizes that test/setup.js reports for a list and its rows.
const LIST_HEIGHT = 844;
const ROW_HEIGHT = 80;

let api, database, fair, openConsole, maya;

beforeEach(() => {
  ({ api, database, fair, openConsole } = createCounselorScenario());
  maya = database.addStudent();
});

async function openStudents() {
  const app = await openConsole('Students and bookings');
  await advanceTime(100);
  return app;
}

function addBooking(bookedFair, employerName, student = maya) {
  const recruiter = database.addRecruiter(database.addEmployer(bookedFair, { name: employerName }));
  database.addBooking(database.addSlot(bookedFair, recruiter), student);
}

function getStudentQueries() {
  return api.getRequests('GET /students').map(({ query }) => query);
}

describe('acceptance check 12', () => {
  it('lists only the students of the school of the counselor', async () => {
    database.addStudent({ displayName: 'Wei Zhang', schoolId: buildSchool().id });

    await openStudents();

    expect(screen.getByText('Maya Okafor')).toBeOnTheScreen();
    expect(screen.queryByText('Wei Zhang')).toBeNull();
  });

  it('opens the résumé of a listed student', async () => {
    const { device } = await openStudents();

    await pressButton('Open Maya Okafor’s résumé');

    expect(device.files.downloadFile).toHaveBeenCalledWith(
      expect.objectContaining({ url: `${device.apiUrl}/resumes/${maya.resume.id}/file` }),
    );
  });
});

it('explains the empty list when no student shares with counselors', async () => {
  maya.counselorSharingEnabled = false;

  await openStudents();

  expect(screen.getByText('No linked students yet')).toBeOnTheScreen();
});

it('marks a student without a résumé', async () => {
  maya.resume = null;

  await openStudents();

  expect(screen.getByRole('button', { name: 'Maya Okafor' })).toHaveTextContent(/No résumé/);
});

describe('search', () => {
  it('sends one request after typing pauses', async () => {
    await openStudents();

    fireEvent.changeText(screen.getByLabelText(SEARCH_LABEL), 'ok');
    await advanceTime(150);
    await enterText(SEARCH_LABEL, 'okafor ');

    expect(getStudentQueries().map(({ search }) => search)).toEqual(['', 'okafor']);
  });

  it('keeps the previous rows until the result arrives', async () => {
    await openStudents();
    api.intercept('GET /students', FAULTS.noAnswer);

    await enterText(SEARCH_LABEL, 'wei');

    expect(screen.getByText('Maya Okafor')).toBeOnTheScreen();
  });

  it('offers to clear a text that matches nobody', async () => {
    await openStudents();
    await enterText(SEARCH_LABEL, 'zhang');

    await pressButton('Clear search');

    expect(screen.getByText('Maya Okafor')).toBeOnTheScreen();
  });
});

describe('paging', () => {
  async function scrollToEndOfFirstPage() {
    const contentHeight = STUDENT_PAGE_SIZE * ROW_HEIGHT;
    fireEvent.scroll(screen.getByTestId('paged-list'), {
      nativeEvent: {
        contentOffset: { x: 0, y: contentHeight - LIST_HEIGHT },
        contentSize: { width: 390, height: contentHeight },
        layoutMeasurement: { width: 390, height: LIST_HEIGHT },
      },
    });
    await advanceTime(400);
  }

  beforeEach(async () => {
    for (let index = 1; index < STUDENT_PAGE_SIZE; index += 1) database.addStudent();
    database.addStudent({ displayName: 'Zoë Young' });
    await openStudents();
  });

  it('loads only the first page at first', () => {
    expect(getStudentQueries()).toHaveLength(1);
  });

  it('loads the next page at the end of the list', async () => {
    await scrollToEndOfFirstPage();

    expect(await screen.findByText('Zoë Young')).toBeOnTheScreen();
  });

  it('finds a student of a page that is not loaded', async () => {
    await enterText(SEARCH_LABEL, 'zoe');

    expect(await screen.findByText('Zoë Young')).toBeOnTheScreen();
  });

  it('loads a failed page on retry', async () => {
    const restoreRoute = api.intercept('GET /students', FAULTS.serverError);
    await scrollToEndOfFirstPage();
    restoreRoute();

    await pressButton('Try again');

    expect(await screen.findByText('Zoë Young')).toBeOnTheScreen();
  });
});

describe('bookings', () => {
  beforeEach(async () => {
    addBooking(fair, 'Halcyon Robotics');
    addBooking(fair, 'Lumière Capital', database.addStudent({ displayName: 'Wei Zhang' }));
    addBooking(database.addFair({ name: 'Startup Night' }), 'Corvane Aerospace');
    await openStudents();
  });

  const getEmployerNames = () =>
    screen.getAllByText(/^(Halcyon|Lumière|Corvane) /).map(({ props }) => props.children);

  it('lists those at this fair', async () => {
    await pressControl('radio', 'Bookings');

    expect(getEmployerNames()).toEqual(['Halcyon Robotics', 'Lumière Capital']);
  });

  it('are searched by employer', async () => {
    await pressControl('radio', 'Bookings');

    await enterText('Search by student or employer', 'lumiere');
    await advanceTime(100);

    expect(getEmployerNames()).toEqual(['Lumière Capital']);
  });

  it('lead to the résumé of their student', async () => {
    await pressControl('radio', 'Bookings');

    await pressButton('Halcyon Robotics');

    expect(screen.getByRole('button', { name: 'maya-okafor.pdf' })).toBeEnabled();
  });

  it('of one student are listed for every fair', async () => {
    await pressButton('Maya Okafor');

    expect(getEmployerNames().sort()).toEqual(['Corvane Aerospace', 'Halcyon Robotics']);
  });
});
