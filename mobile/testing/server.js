const running = [];

/**
 * Starts the real server on loopback, with an empty database, and points the app at it. Takes and
 * gives what the server's own `startTestServer` does. It stops when the test ends.
 */
export async function startServer(options) {
  const { startTestServer } = await globalThis.host.loadServerTesting();
  const server = await startTestServer(options);
  running.push(server);
  process.env.EXPO_PUBLIC_SERVER_URL = server.url;
  return server;
}

export async function stopServers() {
  await Promise.all(running.splice(0).map((server) => server.stop()));
}
