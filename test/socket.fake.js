export function createFakeSocketServer() {
  return { createSocket: () => ({ send() {}, close() {} }) };
}
