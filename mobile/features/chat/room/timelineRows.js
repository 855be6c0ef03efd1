const GROUP_WITHIN_MS = 60_000;

const startOfDay = (time) => new Date(time).setHours(0, 0, 0, 0);

export const isUndelivered = (status) => status === 'failed' || status === 'refused';

// A row that stays the same object is not drawn again when another message arrives.
const rowsByMessage = new WeakMap();

function reuse(row) {
  const known = rowsByMessage.get(row.message);
  if (known && Object.keys(row).every((field) => known[field] === row[field])) return known;
  rowsByMessage.set(row.message, row);
  return row;
}

/** A message keeps its key when it leaves the outbox, so its bubble stays in place. */
const ownKey = ({ clientId }) => `own:${clientId}`;

function storedRow(message, { memberId, readSeq, answeredSeq, uncoveredIds }) {
  const time = Date.parse(message.createdAt);
  if (message.senderId === memberId) {
    return {
      message,
      time,
      key: ownKey(message),
      status: message.seq <= readSeq ? 'read' : 'sent',
    };
  }
  const isBeforeAnswer = message.seq < (answeredSeq ?? Infinity);
  const isCovered = Boolean(message.photo) && isBeforeAnswer && !uncoveredIds.has(message.id);
  return { message, time, key: message.id, status: null, isCovered };
}

function unsentRow(entry) {
  return { message: entry, time: entry.queuedAt, key: ownKey(entry), status: entry.status };
}

function areGrouped(row, next) {
  const isSameSender = (row.status === null) === (next.status === null);
  const hasActionsBetween = isUndelivered(row.status);
  return isSameSender && !hasActionsBetween && Math.abs(next.time - row.time) < GROUP_WITHIN_MS;
}

/**
 * A room's messages, oldest first: the stored ones, then the outbox's. A row's look depends only
 * on newer rows, so loading older ones changes none.
 *
 *   status       null for the partner's
 *   namesStatus  the status is also written out
 *   isCovered    a photo that a stranger sent before the member answered
 *   joinsNext    it sits close to the next, and leaves the time to it
 *   nextDay      the day that begins after it, or null
 */
export function timelineRows({ messages, queue, isBlocked, ...viewer }) {
  const stored = messages
    .filter((message) => !isBlocked || message.senderId === viewer.memberId)
    .map((message) => storedRow(message, viewer));
  const storedKeys = new Set(stored.map(({ key }) => key));
  const rows = [...stored, ...queue.map(unsentRow).filter(({ key }) => !storedKeys.has(key))];

  const newestSent = stored.findLast(({ status }) => status === 'sent');
  const newestRead = stored.findLast(({ status }) => status === 'read');
  // An unsent message may be older than the stored ones above it, and starts no day.
  let latestDay = startOfDay(rows[0]?.time);
  return rows.map((row, index) => {
    const next = rows[index + 1];
    const dayOfNext = next && startOfDay(next.time);
    const nextDay = dayOfNext > latestDay ? dayOfNext : null;
    latestDay = nextDay ?? latestDay;
    row.namesStatus = index >= stored.length || row === newestSent || row === newestRead;
    row.joinsNext = Boolean(next) && !nextDay && areGrouped(row, next);
    row.nextDay = nextDay;
    return reuse(row);
  });
}
