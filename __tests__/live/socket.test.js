import { focusManager, onlineManager } from '@tanstack/react-query';
import { updateUser } from '../../redux/slices/account';
import { closeSession } from '../../services/account/sessionLifecycle';
import { createFakeApi } from '../../test/api.fake';
import { createFakeDevice } from '../../test/device.fake';
import { launchRuntime, settleRuntime, signInRuntime } from '../../test/launchRuntime';

let api, server, runtime, student, stopUpdates;

const getSocket = () => server.getOpenSockets()[0];
const signIn = (user = student) => signInRuntime(runtime, api, user);

async function subscribeToFair(fairId = 'fair-1') {
  const unsubscribe = runtime.liveUpdates.subscribeToEvents({ fairId });
  await settleRuntime();
  return unsubscribe;
}

function getSecondsBetweenAttempts() {
  const times = server.sockets.map(({ createdAt }) => createdAt);
  return times.slice(1).map((time, index) => Math.round((time - times[index]) / 1000));
}

beforeEach(async () => {
  api = createFakeApi();
  student = api.database.addStudent();
  const device = createFakeDevice(api);
  server = device.socketServer;
  runtime = await launchRuntime(device);
  stopUpdates = runtime.liveUpdates.startUpdates();
});

afterEach(() => {
  stopUpdates();
  focusManager.setFocused(true);
  onlineManager.setOnline(true);
  jest.restoreAllMocks();
});

describe('opening', () => {
  it('opens no socket for a guest outside a fair', async () => {
    await settleRuntime();

    expect(server.sockets).toEqual([]);
  });

  it('lets a guest subscribe without a token', async () => {
    await subscribeToFair();

    expect(getSocket().sentMessages).toEqual([{ type: 'subscribe', fairId: 'fair-1' }]);
  });

  it('sends the token in the first message and not in the URL', async () => {
    await subscribeToFair();

    await signIn();

    expect(getSocket().url).toBe('wss://api.fairday.example/ws');
    expect(getSocket().sentMessages).toEqual([
      { type: 'authenticate', token: runtime.session.getToken() },
      { type: 'subscribe', fairId: 'fair-1' },
    ]);
  });

  it('replaces the socket when another account signs in', async () => {
    const otherStudent = api.database.addStudent();
    await signIn();

    await signIn(otherStudent);

    expect(server.getOpenSockets().map(({ userId }) => userId)).toEqual([otherStudent.id]);
  });

  it('continues as a guest after signing out', async () => {
    await signIn();
    await subscribeToFair();

    await closeSession(runtime);
    await settleRuntime();

    expect(server.getOpenSockets().map(({ userId }) => userId)).toEqual([null]);
  });

  it('keeps the socket when the profile changes', async () => {
    await signIn();

    runtime.store.dispatch(updateUser({ id: student.id, displayName: 'Maya O.' }));

    expect(server.sockets).toHaveLength(1);
  });
});

describe('several screens on one fair', () => {
  it('share one subscription, which outlives the first screen', async () => {
    const unsubscribeFirst = await subscribeToFair();
    await subscribeToFair();

    unsubscribeFirst();

    expect(getSocket().sentMessages).toEqual([{ type: 'subscribe', fairId: 'fair-1' }]);
  });

  it('unsubscribe when the last one closes', async () => {
    await subscribeToFair('fair-2');
    const unsubscribeFunctions = [await subscribeToFair(), await subscribeToFair()];

    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());

    expect([...getSocket().fairIds]).toEqual(['fair-2']);
  });
});

describe.each([
  ['in the background', (value) => focusManager.setFocused(value)],
  ['offline', (value) => onlineManager.setOnline(value)],
])('%s', (description, setAvailable) => {
  beforeEach(async () => {
    await subscribeToFair();
    setAvailable(false);
  });

  it('closes the socket and opens no other', async () => {
    await jest.advanceTimersByTimeAsync(300_000);

    expect(server.sockets.map(({ isClosed }) => isClosed)).toEqual([true]);
  });

  it('subscribes again right afterwards', async () => {
    setAvailable(true);
    await settleRuntime();

    expect([...getSocket().fairIds]).toEqual(['fair-1']);
  });
});

describe('reconnecting', () => {
  it.each([
    [0, [1, 2, 4, 8, 16, 30, 30]],
    [0.9999, [2, 4, 8, 16, 32, 60, 60]],
  ])('doubles its delay up to a limit, with a jitter of %d', async (jitter, expectedSeconds) => {
    jest.spyOn(Math, 'random').mockReturnValue(jitter);
    api.isReachable = false;

    await subscribeToFair();
    await jest.advanceTimersByTimeAsync(200_000);

    expect(getSecondsBetweenAttempts().slice(0, 7)).toEqual(expectedSeconds);
  });

  it('keeps backing off while the server accepts each socket and closes it with 1013', async () => {
    jest.spyOn(Math, 'random').mockReturnValue(0);
    await subscribeToFair();

    for (const delayMs of [1100, 2100, 4100]) {
      getSocket().close(1013);
      await jest.advanceTimersByTimeAsync(delayMs);
    }

    expect(getSecondsBetweenAttempts()).toEqual([1, 2, 4]);
  });

  it('starts from the shortest delay again once a connection has lasted', async () => {
    api.isReachable = false;
    await subscribeToFair();
    await jest.advanceTimersByTimeAsync(100_000);
    api.isReachable = true;
    await jest.advanceTimersByTimeAsync(100_000);

    getSocket().close(1006);
    await jest.advanceTimersByTimeAsync(2100);

    expect(server.getOpenSockets()).toHaveLength(1);
  });

  it('keeps a connection that answers its pings', async () => {
    await subscribeToFair();

    await jest.advanceTimersByTimeAsync(300_000);

    expect(server.sockets.map(({ isOpen }) => isOpen)).toEqual([true]);
  });

  it('replaces a connection that stops answering', async () => {
    await subscribeToFair();

    server.isResponsive = false;
    await jest.advanceTimersByTimeAsync(30_000);
    server.isResponsive = true;
    await jest.advanceTimersByTimeAsync(8000);

    expect(server.sockets.map(({ isOpen }) => isOpen)).toEqual([false, true]);
  });

  it('abandons a handshake that gets no answer', async () => {
    server.isResponsive = false;

    await subscribeToFair();
    await jest.advanceTimersByTimeAsync(12_100);

    expect(server.sockets.map(({ isClosed }) => isClosed)).toEqual([true, false]);
  });

  it('closes an abandoned socket that Android opens after all', async () => {
    server.isResponsive = false;
    const unsubscribe = await subscribeToFair();
    const [socket] = server.sockets;
    jest.spyOn(socket, 'close').mockImplementationOnce(() => {});

    unsubscribe();
    socket.acceptHandshake();

    expect(socket).toMatchObject({ isClosed: true, sentMessages: [] });
  });
});
