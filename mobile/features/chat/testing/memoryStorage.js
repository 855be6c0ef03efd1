/** A test double for the outbox's storage and the member's, which outlives the chat that it is given to. */
export function createMemoryStorage() {
  const kept = new Map();
  const values = new Map();
  return {
    kept,
    adoptPhoto: (picked) => picked,
    load: async () => [...kept.values()].map((json) => JSON.parse(json)),
    keep: (entry) => kept.set(entry.clientId, JSON.stringify(entry)),
    discard: (entry) => kept.delete(entry.clientId),

    read: async (name) => JSON.parse(values.get(name) ?? null),
    write: (name, value) => values.set(name, JSON.stringify(value)),
  };
}
