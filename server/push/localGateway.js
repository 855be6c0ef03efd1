/** The PushGateway of a server with no PUSH_GATEWAY: it logs, and delivers nothing. */
export function createLocalGateway({ log }) {
  return {
    register({ userId, platform }) {
      log.info({ userId, platform }, 'push: registered a device');
    },
    send(userId, payload) {
      log.info({ userId, payload }, 'push: would notify');
    },
  };
}
