const dayOf = (time) => new Date(time).toDateString();

// A row that stays the same object is not drawn again when another message arrives.
const rowsByMessage = new WeakMap();

function rowFor(message, { key, time, status }) {
  const known = rowsByMessage.get(message);
  if (known && known.key === key && known.status === status) return known;
  const row = { key, type: message.kind, message, time, status };
  rowsByMessage.set(message, row);
  return row;
}

/**
 * What a room shows, oldest first: stored messages, then the outbox's, split into days. A message
 * keeps its key when it leaves the outbox, so its bubble stays in place.
 */
export function timelineRows({ messages, hasOlder, queue, memberId, isBlocked, readSeq }) {
  const stored = messages
    .filter((message) => !isBlocked || message.senderId === memberId)
    .map((message) => {
      const isOwn = message.senderId === memberId;
      const ownStatus = message.seq <= readSeq ? 'read' : 'sent';
      const key = isOwn ? `own:${message.clientId}` : message.id;
      return rowFor(message, { key, time: message.createdAt, status: isOwn ? ownStatus : null });
    });
  const storedKeys = new Set(stored.map(({ key }) => key));
  const unsent = queue
    .map((entry) => {
      const key = `own:${entry.clientId}`;
      return rowFor(entry, { key, time: entry.queuedAt, status: entry.status });
    })
    .filter(({ key }) => !storedKeys.has(key));

  const rows = [];
  // A day that may go on in the older page gets no separator yet, since that would have to move.
  const days = new Set(hasOlder && stored.length > 0 ? [dayOf(stored[0].time)] : []);
  for (const row of [...stored, ...unsent]) {
    const day = dayOf(row.time);
    if (!days.has(day)) rows.push({ key: day, type: 'day', time: row.time });
    days.add(day);
    rows.push(row);
  }
  return rows;
}
