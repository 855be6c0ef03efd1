import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '../limits.js';
import { createOutbox } from './outbox.js';
import { openChannel } from './postgresChannel.js';

// Servers send each other these notices:
//
//   { hello, wasAway }   "send me your events"; `wasAway` adds "and you have missed some of mine"
//   { welcome: pid }     "from now on I do", to the one who said hello
//   { events }
//   { goodbye }          "you have had all of mine"
//
// A server that knows no other sends nothing.

const PEER_CHECK_EVERY_MS = SECOND;
const WELCOME_TIMEOUT_MS = 5 * SECOND;
const WELCOME_POLL_MS = 10;

export function createPostgresRelay({ config: { databaseUrl }, log, deliver, reportGap }) {
  const peers = new Set();
  const unanswered = new Set();
  const stopping = new AbortController();
  let channel;
  let ownPid;
  let watching;

  const outbox = createOutbox(async (events) => {
    try {
      if (!watching) channel ??= await openChannel(databaseUrl);
      await channel?.notify({ events });
    } catch (error) {
      log.warn({ err: error }, 'could not pass events on');
    }
  });

  // A failure here fails the next check of the peers too, which connects again.
  const announce = (notice) => channel?.notify(notice).catch(() => {});

  function handleNotice(pid, notice) {
    notice.events?.forEach(deliver);
    if (notice.goodbye) peers.delete(pid);
    if (notice.hello) {
      peers.add(pid);
      announce({ welcome: pid });
      if (notice.wasAway) reportGap();
    }
    if (notice.welcome === ownPid) {
      unanswered.delete(pid);
      // What that server stored until now was not passed on. `join` waits for this moment, so
      // there is normally no socket yet to close.
      reportGap();
    }
  }

  async function connect(wasAway) {
    await disconnect();
    channel = await openChannel(databaseUrl);
    ownPid = await channel.listen(handleNotice);
    for (const pid of await channel.otherServers()) {
      peers.add(pid);
      unanswered.add(pid);
    }
    await channel.notify({ hello: true, wasAway });
  }

  async function disconnect() {
    const lost = channel;
    channel = null;
    peers.clear();
    await lost?.close();
  }

  /** A server that went without a goodbye may have stored what it never told. */
  async function checkPeers() {
    const expected = [...peers];
    const present = await channel.otherServers();
    const vanished = expected.filter((pid) => !present.includes(pid) && peers.delete(pid));
    if (vanished.length === 0) return;
    log.warn('another server went away without stopping cleanly');
    reportGap();
  }

  async function reconnect() {
    await connect(true);
    log.info('the event connection is back');
    reportGap();
  }

  async function watch() {
    const { signal } = stopping;
    let isConnected = true;
    while (await sleep(PEER_CHECK_EVERY_MS, true, { signal }).catch(() => false)) {
      try {
        await (isConnected ? checkPeers() : reconnect());
        isConnected = true;
      } catch (error) {
        if (isConnected) log.warn({ err: error }, 'lost the event connection');
        isConnected = false;
        await disconnect();
      }
    }
  }

  return {
    async hasServer() {
      channel ??= await openChannel(databaseUrl);
      return (await channel.otherServers()).length > 0;
    },
    async join() {
      await outbox.drained();
      await connect(false);
      watching = watch();
      const deadline = Date.now() + WELCOME_TIMEOUT_MS;
      while ([...unanswered].some((pid) => peers.has(pid)) && Date.now() < deadline) {
        await sleep(WELCOME_POLL_MS);
      }
    },
    send(event) {
      // A command has not joined, so it knows no server and tells whoever listens.
      if (peers.size > 0 || !watching) outbox.add(event);
    },
    async close() {
      stopping.abort();
      await watching;
      await outbox.drained();
      if (watching) await announce({ goodbye: true });
      await disconnect();
    },
  };
}
