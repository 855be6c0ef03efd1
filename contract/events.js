/** The `type` of each socket frame. */
export const FRAME = {
  // From the app
  messageSend: 'message.send',
  receiptRead: 'receipt.read',
  ping: 'ping',
  // From the server
  pong: 'pong',
  messageAck: 'message.ack',
  messageRejected: 'message.rejected',
  messageNew: 'message.new',
  receiptAck: 'receipt.ack',
  receiptUpdate: 'receipt.update',
  roomBlocked: 'room.blocked',
  roomChanged: 'room.changed',
  pointsChanged: 'points.changed',
  meChanged: 'me.changed',
  error: 'error',
};

export const CLOSE_CODE = {
  /** The token is bad or the session has ended: sign in again. */
  sessionEnded: 4401,
  /** The socket sent too much or was one too many: reconnect after a pause. */
  overLimit: 4429,
  /** The server is stopping or may have missed events: reconnect and catch up. */
  restart: 1012,
};

export const SOCKET_PATH = '/socket';

/** A browser cannot set the bearer header, so it offers this subprotocol and then the token. */
export const BEARER_SUBPROTOCOL = 'bearer';
