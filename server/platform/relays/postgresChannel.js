import { DeadlineClient } from '../database/postgresClient.js';
import { DATABASE_TIMEOUT_MS } from '../limits.js';

const CHANNEL = 'profile_chat';
/** Every server shares this advisory lock, so its holders are the servers that are alive. */
const PRESENCE_LOCK = 1_886_546_287;
// NOTIFY takes under 8,000 bytes, so a longer notice goes in parts.
const PART_LENGTH = 7900;

const SELECT_SERVERS = `select pid from pg_locks
  where locktype = 'advisory' and objid = ${PRESENCE_LOCK} and pid != pg_backend_pid()
    and database = (select oid from pg_database where datname = current_database())`;

/** Each part starts with the number still to come, which also keeps PostgreSQL from merging two. */
function toParts(notice) {
  const text = Buffer.from(JSON.stringify(notice)).toString('base64');
  const count = Math.ceil(text.length / PART_LENGTH);
  return Array.from({ length: count }, (_, index) => {
    const start = index * PART_LENGTH;
    return `${count - index - 1} ${text.slice(start, start + PART_LENGTH)}`;
  });
}

/** The parts of a notice are sent in one transaction, so nothing arrives between them. */
function joinParts(onNotice) {
  let text = '';
  return ({ processId, payload }) => {
    const [toCome, part] = payload.split(' ');
    text += part;
    if (toCome !== '0') return;
    const json = Buffer.from(text, 'base64').toString();
    text = '';
    onNotice(processId, JSON.parse(json));
  };
}

/** One connection for LISTEN and NOTIFY, outside the pool. A server is known by its `pid`. */
export async function openChannel(databaseUrl) {
  const client = new DeadlineClient({
    connectionString: databaseUrl,
    application_name: 'profile-chat events',
    connectionTimeoutMillis: DATABASE_TIMEOUT_MS.work,
    silenceMs: DATABASE_TIMEOUT_MS.silence,
  });
  await client.connect();

  let lastQuery = Promise.resolve();
  /** Queries take turns, and the first failure fails all that follow. */
  function query(text, values) {
    lastQuery = lastQuery.then(() => client.query(text, values));
    return lastQuery;
  }

  return {
    async listen(onNotice) {
      const [{ pid }] = (await query('select pg_backend_pid() as pid')).rows;
      const takePart = joinParts(onNotice);
      client.on('notification', (part) => part.processId !== pid && takePart(part));
      await query(`listen ${CHANNEL}`);
      await query(`select pg_advisory_lock_shared(${PRESENCE_LOCK})`);
      return pid;
    },
    notify: (notice) =>
      query('select pg_notify($1, part) from unnest($2::text[]) as part', [
        CHANNEL,
        toParts(notice),
      ]),
    otherServers: async () => (await query(SELECT_SERVERS)).rows.map((row) => row.pid),
    close: () => client.end(),
  };
}
