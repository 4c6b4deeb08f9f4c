import { QueryObserver } from '@tanstack/react-query';
import { createQueryClient } from '../../services/api/queryClient';
import { createRefetchScheduler } from '../../services/live/refetchScheduler';

const QUERY_KEY = ['fair', 'fair-1', 'directory'];

let queryClient, scheduler, queryFn, unobserveQuery;

function setResponseTime(responseTimeMs) {
  queryFn.mockImplementation(
    () => new Promise((resolve) => setTimeout(resolve, responseTimeMs, [])),
  );
}

beforeEach(() => {
  queryClient = createQueryClient();
  scheduler = createRefetchScheduler(queryClient);
  queryFn = jest.fn(async () => []);
  const observer = new QueryObserver(queryClient, {
    queryKey: QUERY_KEY,
    queryFn,
    initialData: [],
  });
  unobserveQuery = observer.subscribe(() => {});
});

afterEach(() => {
  jest.restoreAllMocks();
});

it.each([
  [0, 200],
  [0.5, 1200],
])('with a random fraction of %d, refetches after %d ms', async (fraction, expectedDelayMs) => {
  jest.spyOn(Math, 'random').mockReturnValue(fraction);
  const eventTime = Date.now();

  scheduler.scheduleRefetch([QUERY_KEY], 2000);
  await jest.advanceTimersByTimeAsync(5000);

  expect(queryClient.getQueryState(QUERY_KEY).dataUpdatedAt - eventTime).toBe(expectedDelayMs);
});

it('answers a burst of events with one request', async () => {
  for (let index = 0; index < 30; index += 1) scheduler.scheduleRefetch([QUERY_KEY], 2000);

  await jest.advanceTimersByTimeAsync(10_000);

  expect(queryFn).toHaveBeenCalledTimes(1);
});

it('refetches after a request that was running at the time of the event', async () => {
  setResponseTime(3000);
  queryClient.refetchQueries();

  scheduler.scheduleRefetch([QUERY_KEY]);
  await jest.advanceTimersByTimeAsync(10_000);

  expect(queryFn).toHaveBeenCalledTimes(2);
});

it('lets slow requests finish while events keep arriving', async () => {
  setResponseTime(3000);
  setInterval(() => scheduler.scheduleRefetch([QUERY_KEY]), 500);

  await jest.advanceTimersByTimeAsync(8000);

  expect(queryClient.getQueryState(QUERY_KEY).dataUpdateCount).toBe(2);
});

it('only marks a query stale if no screen shows it', async () => {
  unobserveQuery();

  scheduler.scheduleRefetch([QUERY_KEY]);
  await jest.advanceTimersByTimeAsync(1000);

  expect(queryFn).not.toHaveBeenCalled();
  expect(queryClient.getQueryState(QUERY_KEY).isInvalidated).toBe(true);
});

it('sends no request after it is cancelled', async () => {
  scheduler.scheduleRefetch([QUERY_KEY]);

  scheduler.cancelRefetches();
  await jest.advanceTimersByTimeAsync(1000);

  expect(queryFn).not.toHaveBeenCalled();
});
