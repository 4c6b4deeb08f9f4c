/** Holds the bearer token in memory, backed by `tokenStorage`. */
export function createSession({ tokenStorage, onExpire }) {
  let token = null;

  function getHeaders() {
    return token ? { Authorization: `Bearer ${token}` } : {};
  }

  async function clearToken() {
    token = null;
    await tokenStorage.clearToken();
  }

  return {
    getHeaders,
    clearToken,
    getToken: () => token,

    async restoreToken() {
      token = await tokenStorage.loadToken();
    },

    async saveToken(newToken) {
      await tokenStorage.saveToken(newToken);
      token = newToken;
    },

    /** Ignores the rejection of a token that a newer sign-in has already replaced. */
    expireIfRejected(error, requestHeaders) {
      const isCurrentToken = requestHeaders?.Authorization === getHeaders().Authorization;
      if (error.code === 'invalid_token' && token && isCurrentToken) {
        clearToken();
        onExpire();
      }
    },
  };
}
