import { createSession } from '../../services/api/session';

const INVALID_TOKEN = { code: 'invalid_token' };

let tokenStorage, onExpire, session;

beforeEach(() => {
  tokenStorage = {
    loadToken: async () => 'stored-token',
    saveToken: jest.fn(async () => {}),
    clearToken: jest.fn(async () => {}),
  };
  onExpire = jest.fn();
  session = createSession({ tokenStorage, onExpire });
});

it('has no headers without a token', () => {
  expect(session.getHeaders()).toEqual({});
});

it('restores the stored token', async () => {
  await session.restoreToken();

  expect(session.getHeaders()).toEqual({ Authorization: 'Bearer stored-token' });
});

it('stores a new token', async () => {
  await session.saveToken('new-token');

  expect(tokenStorage.saveToken).toHaveBeenCalledWith('new-token');
});

it('does not use a token that could not be stored', async () => {
  tokenStorage.saveToken.mockRejectedValue(new Error('keychain is locked'));

  await expect(session.saveToken('new-token')).rejects.toThrow('keychain is locked');

  expect(session.getToken()).toBeNull();
});

describe('expireIfRejected', () => {
  let requestHeaders;

  beforeEach(async () => {
    await session.restoreToken();
    requestHeaders = session.getHeaders();
  });

  it('discards a rejected token', () => {
    session.expireIfRejected(INVALID_TOKEN, requestHeaders);

    expect(session.getToken()).toBeNull();
    expect(tokenStorage.clearToken).toHaveBeenCalled();
  });

  it('reports one expiry for several rejected requests', () => {
    session.expireIfRejected(INVALID_TOKEN, requestHeaders);
    session.expireIfRejected(INVALID_TOKEN, requestHeaders);

    expect(onExpire).toHaveBeenCalledTimes(1);
  });

  it('keeps the token of a newer sign-in', async () => {
    await session.saveToken('new-token');

    session.expireIfRejected(INVALID_TOKEN, requestHeaders);

    expect(session.getToken()).toBe('new-token');
  });

  it('ignores wrong credentials', () => {
    session.expireIfRejected({ code: 'invalid_credentials' }, requestHeaders);

    expect(onExpire).not.toHaveBeenCalled();
  });

  it('reports no expiry after sign-out', async () => {
    await session.clearToken();

    session.expireIfRejected(INVALID_TOKEN, {});

    expect(onExpire).not.toHaveBeenCalled();
  });
});
