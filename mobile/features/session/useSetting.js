import { useState } from 'react';
import { showFailure } from '../../components/overlays/Toast';
import { claim, hasSignedOutSince, tick } from '../../services/cache/session';
import { createSerialQueue } from '../../services/serialQueue';
import { saveSettings } from './saveSettings';
import { useSession } from './useSession';

/**
 * One of the member's switches, 'readReceiptsOn', 'pushOn' or 'paused', as `[value, change]`. It
 * moves at once, and moves back with a reason if the server does not take the change.
 */
export function useSetting(name) {
  const saved = useSession((session) => session.me?.[name]);
  const [unsaved, setUnsaved] = useState(null);
  // One after another, so that quick taps cannot reach the server out of order.
  const [enqueue] = useState(createSerialQueue);

  async function change(value) {
    const askedAt = tick();
    claim(`me.${name}`, askedAt);
    setUnsaved(value);
    await enqueue(async () => {
      if (!hasSignedOutSince(askedAt)) await saveSettings({ [name]: value }).catch(showFailure);
    });
    if (claim(`me.${name}`, askedAt)) setUnsaved(null);
  }

  return [unsaved ?? saved, change];
}
