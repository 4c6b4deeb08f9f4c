const CLOSE_CODE_ABNORMAL = 1006;
const CLOSE_CODE_UNAUTHENTICATED = 4401;

/** One client's WebSocket, together with the server's state for it. */
class FakeSocket {
  isOpen = false;
  isClosed = false;
  createdAt = Date.now();
  sentMessages = [];
  fairIds = new Set();
  slotEmployerIds = new Set();
  userId = null;

  constructor(url, handleMessage) {
    this.url = url;
    this.handleMessage = handleMessage;
  }

  send(text) {
    if (!this.isOpen) throw new Error(`socket is not open, cannot send ${text}`);
    const message = JSON.parse(text);
    this.sentMessages.push(message);
    this.handleMessage(this, message);
  }

  close(code) {
    if (this.isClosed) return;
    this.isOpen = false;
    this.isClosed = true;
    setTimeout(() => this.onclose?.({ code }));
  }

  acceptHandshake() {
    if (this.isClosed) return;
    this.isOpen = true;
    this.onopen?.();
  }

  deliverEvent(event) {
    setTimeout(() => this.onmessage?.({ data: JSON.stringify(event) }));
  }
}

/** Returns a stand-in for `/ws`. It forwards only the events that a test publishes. */
export function createFakeSocketServer(api) {
  const { database } = api;

  function handleMessage(socket, { type, token, fairId, employerId }) {
    if (!server.isResponsive) return;
    const subscribedIds = employerId ? socket.slotEmployerIds : socket.fairIds;
    if (type === 'authenticate') {
      socket.userId = database.userIdsByToken.get(token);
      if (socket.userId) socket.deliverEvent({ type: 'authenticated' });
      else socket.close(CLOSE_CODE_UNAUTHENTICATED);
    } else if (type === 'subscribe') {
      subscribedIds.add(employerId ?? fairId);
      socket.deliverEvent({ type: 'subscribed', fairId, employerId });
    } else if (type === 'unsubscribe') {
      subscribedIds.delete(employerId ?? fairId);
    } else if (type === 'ping') {
      socket.deliverEvent({ type: 'pong' });
    } else {
      throw new Error(`fake socket server has no message type "${type}"`);
    }
  }

  function publishEvent(isRecipient, event) {
    for (const socket of server.getOpenSockets().filter(isRecipient)) socket.deliverEvent(event);
  }

  const server = {
    /** Every socket that the app has created. */
    sockets: [],
    /** While false, handshakes and messages get no answer, and no socket is closed. */
    isResponsive: true,
    getOpenSockets: () => server.sockets.filter((socket) => socket.isOpen),

    createSocket(url) {
      const socket = new FakeSocket(url, handleMessage);
      server.sockets.push(socket);
      setTimeout(() => {
        if (!api.isReachable) socket.close(CLOSE_CODE_ABNORMAL);
        else if (server.isResponsive) socket.acceptHandshake();
      });
      return socket;
    },

    publishToFair: (fair, event) =>
      publishEvent((socket) => socket.fairIds.has(fair.id), { ...event, fairId: fair.id }),
    publishSlotChange: (fair, employerId) =>
      publishEvent((socket) => socket.slotEmployerIds.has(employerId), {
        type: 'slots_changed',
        fairId: fair.id,
        employerId,
      }),
    publishToUser: (user, event) => publishEvent((socket) => socket.userId === user.id, event),

    /** Like the server, sends nothing to a user without a push token. */
    sendPush(user, { title, body }) {
      if (!database.pushTokensByUserId.get(user.id)) return;
      server.publishToUser(user, { type: 'push', title, body });
    },
  };

  return server;
}
