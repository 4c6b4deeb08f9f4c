import { create as createAxios } from 'axios';
import MockAdapter from 'axios-mock-adapter';
import { fetchDirectory } from '../../services/api/fairs.service';
import { createHttpClient, fetchAllPages, uploadFile } from '../../services/api/httpClient';
import { createSession } from '../../services/api/session';

const API_URL = 'https://api.fairday.example';

let server, session, serverClock, httpClient;

beforeEach(async () => {
  server = new MockAdapter(createAxios());
  session = createSession({ tokenStorage: { saveToken() {}, clearToken() {} }, onExpire() {} });
  serverClock = { recordDateHeader: jest.fn() };
  httpClient = createHttpClient({
    apiUrl: API_URL,
    httpAdapter: server.adapter(),
    session,
    serverClock,
  });
  await session.saveToken('token');
});

it('sends the bearer token', async () => {
  server.onGet('/me').reply(200);

  await httpClient.get('/me');

  expect(server.history.get[0].headers.Authorization).toBe('Bearer token');
});

it('sends no Authorization header for a guest', async () => {
  server.onGet('/fairs').reply(200);
  await session.clearToken();

  await httpClient.get('/fairs');

  expect(server.history.get[0].headers).not.toHaveProperty('Authorization');
});

it('resolves even an absolute URL against the API', () => {
  const uri = httpClient.getUri({ url: 'https://other.example/file' });

  expect(new URL(uri).origin).toBe(API_URL);
});

it('passes the Date header to the server clock', async () => {
  const date = 'Tue, 09 Feb 2027 15:35:00 GMT';
  server.onGet('/fairs').reply(200, [], { date });

  await httpClient.get('/fairs');

  expect(serverClock.recordDateHeader).toHaveBeenCalledWith(date, Date.now());
});

it('gives a directory 90 seconds to arrive', async () => {
  server.onGet('/fairs/1/employers').reply(200, []);

  await fetchDirectory(httpClient, 1);

  expect(server.history.get[0].timeout).toBe(90_000);
});

describe('a failure', () => {
  it('carries the code and field errors of the response', async () => {
    const body = { code: 'invalid_input', fields: { email: [{ code: 'required' }] } };
    server.onPost('/auth/signup').reply(400, body);

    await expect(httpClient.post('/auth/signup')).rejects.toMatchObject({
      ...body,
      status: 400,
      isRetryable: false,
    });
  });

  it.each(['networkError', 'timeout'])('is a retryable network error after a %s', async (fault) => {
    server.onGet('/fairs')[fault]();

    await expect(httpClient.get('/fairs')).rejects.toMatchObject({
      code: 'network_error',
      isRetryable: true,
    });
  });

  it.each([
    [413, 'body_too_large'],
    [502, 'server_error'],
  ])('maps the %i page of a proxy to %s', async (status, code) => {
    server.onPost('/me/resume').reply(status, '<html></html>');

    await expect(httpClient.post('/me/resume')).rejects.toMatchObject({ code });
  });

  it('ends the session when the server rejects the token', async () => {
    server.onGet('/me').reply(401, { code: 'invalid_token' });

    await expect(httpClient.get('/me')).rejects.toMatchObject({ status: 401 });

    expect(session.getToken()).toBeNull();
  });
});

it('follows the cursor through every page with the same filters', async () => {
  const next = `${API_URL}/bookings?cursor=cD0y%3D`;
  server.onGet('/bookings').replyOnce(200, { results: [1, 2], next });
  server.onGet('/bookings').replyOnce(200, { results: [3], next: null });

  const results = await fetchAllPages(httpClient, '/bookings', { fairId: 'fair' });

  expect(results).toEqual([1, 2, 3]);
  expect(server.history.get[1].params).toEqual({ fairId: 'fair', cursor: 'cD0y=' });
});

describe('uploadFile', () => {
  async function captureUploadRequest(fields) {
    let request;
    server.onPost('/upload').reply((config) => {
      request = config;
      return [201];
    });
    await uploadFile(httpClient, {
      method: 'post',
      url: '/upload',
      file: { formPart: 'content' },
      fields,
    });
    return request;
  }

  it('sends the file and each defined field as a part', async () => {
    const { data } = await captureUploadRequest({ dryRun: false, dayLabel: undefined });

    expect(Object.fromEntries(data.entries())).toEqual({ dryRun: 'false', file: 'content' });
  });

  it('has a longer timeout than other requests', async () => {
    const { timeout } = await captureUploadRequest();

    expect(timeout).toBeGreaterThan(httpClient.defaults.timeout);
  });
});
