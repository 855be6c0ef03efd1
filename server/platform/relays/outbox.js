import { setImmediate as nextTurn } from 'node:timers/promises';

/** Hands what is added to `sendBatch` in order, one batch at a time. `sendBatch` never rejects. */
export function createOutbox(sendBatch) {
  let waiting = [];
  let sending = null;

  async function drain() {
    // Waits for the other events of the same commit.
    await nextTurn();
    while (waiting.length > 0) {
      const batch = waiting;
      waiting = [];
      await sendBatch(batch);
    }
    sending = null;
  }

  return {
    add(item) {
      waiting.push(item);
      sending ??= drain();
    },
    drained: () => sending,
  };
}
