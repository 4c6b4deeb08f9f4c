const TOKEN_KEY = 'bearerToken';

export default {
  loadToken: async () => localStorage.getItem(TOKEN_KEY),
  saveToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
  clearToken: async () => localStorage.removeItem(TOKEN_KEY),
};
