/**
 * The local stand-in for PushGateway: it logs, and delivers nothing.
 *
 * A gateway has `register({ userId, token, platform })` and `send(userId, payload)`, either of which
 * may be asynchronous and may fail. A real one sends to the rows of `deviceTokens` for that member,
 * which last exactly as long as their sessions.
 */
export function createLocalPushGateway(ctx) {
  return {
    register({ userId, platform }) {
      ctx.log.info({ userId, platform }, 'push: registered a device');
    },
    send(userId, payload) {
      ctx.log.info({ userId, payload }, 'push: would notify');
    },
  };
}
