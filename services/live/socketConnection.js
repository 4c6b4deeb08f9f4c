const HEARTBEAT_INTERVAL_MS = 25_000;
const RESPONSE_TIMEOUT_MS = 10_000;
const INITIAL_BACKOFF_MS = 2000;
const MAX_BACKOFF_MS = 60_000;

/** The jitter keeps the phones in one hall from all reconnecting in the same instant. */
function getBackoffDelay(failureCount) {
  const maxDelayMs = Math.min(INITIAL_BACKOFF_MS * 2 ** failureCount, MAX_BACKOFF_MS);
  return (maxDelayMs * (1 + Math.random())) / 2;
}

/**
 * A JSON WebSocket that reconnects by itself between `connect()` and `disconnect()`.
 * `onOpen()` and `onFailure(closeCode)` are called for each underlying socket.
 */
export function createSocketConnection({ url, createSocket, onOpen, onMessage, onFailure }) {
  let socket = null;
  let isOpen = false;
  let failureCount = 0;
  let timeoutId;

  /** Only one timer is pending: for a response, the next ping or the next attempt. */
  function replaceTimeout(callback, delayMs) {
    clearTimeout(timeoutId);
    timeoutId = setTimeout(callback, delayMs);
  }

  /** Drops `message` while the socket is not open. `onOpen` is the time to send it again. */
  function sendMessage(message) {
    if (isOpen) socket.send(JSON.stringify(message));
  }

  // A connection that the network dropped can look open for minutes; only a missing pong shows it.
  function sendPing() {
    sendMessage({ type: 'ping' });
    replaceTimeout(() => handleFailure(), RESPONSE_TIMEOUT_MS);
  }

  function handleOpen() {
    isOpen = true;
    replaceTimeout(sendPing, HEARTBEAT_INTERVAL_MS);
    onOpen();
  }

  function handleMessage(message) {
    if (message.type !== 'pong') {
      onMessage(message);
      return;
    }
    // Not reset on open: during an outage the server accepts a socket and then closes it with 1013.
    failureCount = 0;
    replaceTimeout(sendPing, HEARTBEAT_INTERVAL_MS);
  }

  function handleFailure(closeCode) {
    closeSocket();
    replaceTimeout(openSocket, getBackoffDelay(failureCount));
    failureCount += 1;
    onFailure(closeCode);
  }

  function openSocket() {
    socket = createSocket(url);
    socket.onopen = handleOpen;
    socket.onmessage = ({ data }) => handleMessage(JSON.parse(data));
    socket.onclose = ({ code }) => handleFailure(code);
    replaceTimeout(() => handleFailure(), RESPONSE_TIMEOUT_MS);
  }

  function closeSocket() {
    if (!socket) return;
    const closingSocket = socket;
    socket = null;
    isOpen = false;
    // React Native on Android ignores `close` during the handshake, and the socket still opens.
    closingSocket.onopen = () => closingSocket.close();
    closingSocket.onmessage = null;
    closingSocket.onclose = null;
    closingSocket.close();
  }

  function disconnect() {
    clearTimeout(timeoutId);
    closeSocket();
    failureCount = 0;
  }

  return { connect: openSocket, disconnect, sendMessage };
}
