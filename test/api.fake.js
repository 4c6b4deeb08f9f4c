import { AxiosError, create as createAxios } from 'axios';
import MockAdapter from 'axios-mock-adapter';
import accountsRoutes from './fakeApi/accounts.routes';
import bookingsRoutes from './fakeApi/bookings.routes';
import counselorRoutes from './fakeApi/counselor.routes';
import FakeDatabase from './fakeApi/database';
import employerRosterRoutes from './fakeApi/employerRoster.routes';
import fairsRoutes from './fakeApi/fairs.routes';
import floorPlanRoutes from './fakeApi/floorPlan.routes';
import notificationsRoutes from './fakeApi/notifications.routes';
import recruiterRoutes from './fakeApi/recruiter.routes';
import { Refusal } from './fakeApi/refusals';
import syncRoutes from './fakeApi/sync.routes';

// A handler receives { database, params, query, body, requireUser } and returns [status, body].
const ROUTES = {
  ...accountsRoutes,
  ...bookingsRoutes,
  ...counselorRoutes,
  ...employerRosterRoutes,
  ...fairsRoutes,
  ...floorPlanRoutes,
  ...notificationsRoutes,
  ...recruiterRoutes,
  ...syncRoutes,
};

function matchRoute(requestLine) {
  for (const [pattern, handler] of Object.entries(ROUTES)) {
    const match = new RegExp(`^${pattern.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`).exec(requestLine);
    if (match) return { pattern, handler, params: match.groups };
  }
  throw new Error(`fake API has no route for "${requestLine}"`);
}

function authenticate(database, authorizationHeader, allowedRoles) {
  if (!authorizationHeader) throw new Refusal(401, 'not_authenticated');
  const userId = database.userIdsByToken.get(authorizationHeader.replace('Bearer ', ''));
  const user = database.users.find(({ id }) => id === userId);
  if (!user) throw new Refusal(401, 'invalid_token');
  if (allowedRoles.length > 0 && !allowedRoles.includes(user.role)) {
    throw new Refusal(403, 'permission_denied');
  }
  return user;
}

function parseBody(data) {
  if (data instanceof FormData) return Object.fromEntries(data.entries());
  return data && JSON.parse(data);
}

/** Replacements for `api.intercept`. Each receives the route's own handler as `respond`. */
export const FAULTS = {
  serverError: () => [503, { code: 'service_unavailable', message: 'database is unavailable' }],
  noAnswer: () => new Promise(() => {}),
  lostRequest() {
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
  },
  lostResponse(respond) {
    respond();
    FAULTS.lostRequest();
  },
};

/** Returns an in-memory stand-in for the server. Its `adapter` is the app's `httpAdapter`. */
export function createFakeApi() {
  const database = new FakeDatabase();
  const interceptorsByPattern = new Map();
  const mockAdapter = new MockAdapter(createAxios());

  const api = {
    database,
    adapter: mockAdapter.adapter(),
    isReachable: true,
    /** Each request that arrived, as `{ pattern, params, query, body }`. */
    requests: [],
    getRequests: (pattern) => api.requests.filter((request) => request.pattern === pattern),
    getRequestBodies: (pattern) => api.getRequests(pattern).map(({ body }) => body),
    getRequestPatterns: () => api.requests.map(({ pattern }) => pattern),
    /** Answers the route `pattern` with `interceptor`. Returns a function that restores it. */
    intercept(pattern, interceptor) {
      interceptorsByPattern.set(pattern, interceptor);
      return () => interceptorsByPattern.delete(pattern);
    },
  };

  mockAdapter.onAny().reply(async (config) => {
    if (!api.isReachable) FAULTS.lostRequest();

    const { pattern, handler, params } = matchRoute(`${config.method.toUpperCase()} ${config.url}`);
    const request = { pattern, params, query: config.params ?? {}, body: parseBody(config.data) };
    const requireUser = (...roles) => authenticate(database, config.headers.Authorization, roles);
    api.requests.push(request);

    function respond() {
      try {
        return handler({ ...request, database, requireUser });
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        return [error.status, { code: error.code, message: error.message, fields: error.fields }];
      }
    }

    const interceptor = interceptorsByPattern.get(pattern);
    const [status, body] = await (interceptor ? interceptor(respond) : respond());
    return [status, JSON.stringify(body), { date: new Date(database.getTime()).toUTCString() }];
  });

  return api;
}
