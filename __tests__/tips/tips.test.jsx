import { screen } from '@testing-library/react-native';
import { createFakeApi, FAULTS } from '../../test/api.fake';
import { advanceTime, enterText, pressButton, pressControl } from '../../test/interactions';
import renderApp from '../../test/renderApp';

const PITCH = 'Hi, I’m Maya. I study robotics and graduate next May.';
const ARTICLES = [
  { id: 'question', section: 'speech', order: 3, title: 'End on a question', body: 'Ask one.' },
  { id: 'project', section: 'speech', order: 2, title: 'Lead with one project', body: 'Pick one.' },
  {
    id: 'dress',
    section: 'appearance',
    order: 1,
    title: 'Dress one step above',
    body: 'Go one step neater.\n\n## Find the level\n\n- A plain sweater\n\n> I came from my shift.',
  },
];

let api;
let link;

beforeEach(() => {
  api = createFakeApi();
  api.database.tips = ARTICLES;
  link = `fairs/${api.database.addFair().id}/tips`;
});

describe('Tips tab', () => {
  it('lists only the articles of the selected section, in order', async () => {
    await renderApp({ api, link });

    await pressControl('radio', 'Elevator speech');

    const titles = screen.getAllByText(/^(Dress|Lead|End) /).map((title) => title.props.children);
    expect(titles).toEqual(['Lead with one project', 'End on a question']);
  });

  it('says so when a section has no articles', async () => {
    await renderApp({ api, link });

    await pressControl('radio', 'Approach');

    expect(screen.getByText('No tips here yet')).toBeOnTheScreen();
  });

  it('loads the tips on retry after a server error', async () => {
    const restoreRoute = api.intercept('GET /tips', FAULTS.serverError);
    await renderApp({ api, link });
    restoreRoute();

    await pressButton('Try again');

    expect(screen.getByText('Dress one step above')).toBeOnTheScreen();
  });
});

describe('article', () => {
  it('shows each block without its marker', async () => {
    await renderApp({ api, link });

    await pressButton('Dress one step above');

    expect(screen.getByRole('heading', { name: 'Find the level' })).toBeOnTheScreen();
    expect(screen.getByText('A plain sweater')).toBeOnTheScreen();
    expect(screen.getByText('I came from my shift.')).toBeOnTheScreen();
  });

  it('opens after an offline restart', async () => {
    const { restartApp, setOnline } = await renderApp({ api, link });
    await setOnline(false);
    await restartApp({ link });

    await pressButton('Dress one step above');

    expect(screen.getByText('Go one step neater.')).toBeOnTheScreen();
  });

  it('continues with the first article of the next section', async () => {
    await renderApp({ api, link });
    await pressButton('Dress one step above');

    await pressButton('Lead with one project');

    expect(screen.getByText('Pick one.')).toBeOnTheScreen();
  });

  it('says so when a refresh removes it', async () => {
    const { setOnline } = await renderApp({ api, link });
    await pressButton('Dress one step above');
    await setOnline(false);
    api.database.tips = [];

    await setOnline(true);

    expect(await screen.findByText('This article is gone')).toBeOnTheScreen();
  });
});

describe('pitch practice', () => {
  let app;

  beforeEach(async () => {
    app = await renderApp({ api, link });
    await pressButton('Practice your pitch');
  });

  it('keeps the pitch after a restart', async () => {
    await enterText('Your pitch', PITCH);

    await app.restartApp({ link });
    await pressButton('Practice your pitch');

    expect(screen.getByLabelText('Your pitch')).toHaveDisplayValue(PITCH);
  });

  it('estimates the speaking time of the pitch', async () => {
    await enterText('Your pitch', PITCH);

    expect(screen.getByText(/^10 words · about 4 sec/)).toBeOnTheScreen();
  });

  it('shows the pitch while the timer runs', async () => {
    await enterText('Your pitch', PITCH);

    await pressButton('Start timer');

    expect(screen.getByText(PITCH)).toBeOnTheScreen();
  });

  it('counts down from 30 seconds', async () => {
    await pressButton('Start timer');

    await advanceTime(12_000);

    expect(screen.getByLabelText('18 seconds left')).toBeOnTheScreen();
  });

  it('reports the duration of a rehearsal that is stopped', async () => {
    await pressButton('Start timer');
    await advanceTime(24_000);

    await pressButton('I’m done');
    await advanceTime(10_000);

    expect(screen.getByText('Done in 24 seconds')).toBeOnTheScreen();
  });

  it('signals the end of the 30 seconds once', async () => {
    await pressButton('Start timer');

    await advanceTime(35_000);

    expect(screen.getByText('Time’s up')).toBeOnTheScreen();
    expect(app.device.haptics.playSuccess).toHaveBeenCalledTimes(1);
  });

  it('counts the time during which timers were suspended', async () => {
    await pressButton('Start timer');

    jest.setSystemTime(Date.now() + 20_000);
    await advanceTime(100);

    expect(screen.getByLabelText('10 seconds left')).toBeOnTheScreen();
  });

  it('restarts at 30 seconds', async () => {
    await pressButton('Start timer');
    await advanceTime(30_000);

    await pressButton('Go again');

    expect(screen.getByLabelText('30 seconds left')).toBeOnTheScreen();
  });
});
