import { api } from '../../services/api';
import { readDeviceKey, writeDeviceKey } from '../../services/deviceKey';
import { createSerialQueue } from '../../services/serialQueue';

// "Keep me signed in" stores `{ deviceKey, memberId, isSignedOut? }`.

const enqueue = createSerialQueue();

/** Storage that is locked or full leaves the member to sign in by hand. */
const inTurn = (task) => enqueue(task).catch(() => null);

/** Stores what `change` makes of the stored value, and gives the value from before. */
function update(change) {
  return inTurn(async () => {
    const kept = await readDeviceKey().catch(() => null);
    await writeDeviceKey(change(kept));
    return kept;
  });
}

async function revoke({ deviceKey }) {
  try {
    await api.post('/auth/revoke-key', { deviceKey });
    await update((kept) => (kept?.deviceKey === deviceKey ? null : kept));
  } catch {
    // Tried again at the next launch.
  }
}

export const keptSignIn = {
  /** Gives the key to resume with, or null. One that was signed out offline is revoked instead. */
  async read() {
    const kept = await inTurn(readDeviceKey);
    if (!kept?.isSignedOut) return kept;
    revoke(kept);
    return null;
  },

  /** At each sign-in. Takes null when the box was not ticked. */
  async replace(next) {
    const earlier = await update(() => next);
    if (earlier) await revoke(earlier);
  },

  /** The key stays, marked, until the server has ended it. */
  async signOut() {
    const kept = await update((stored) => stored && { ...stored, isSignedOut: true });
    if (kept) await revoke(kept);
  },

  /** For a key or session that the server has refused or deleted. */
  drop: () => inTurn(() => writeDeviceKey(null)),
};
