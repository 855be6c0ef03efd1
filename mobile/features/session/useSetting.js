import { useRef, useState } from 'react';
import { showFailure } from '../../components/overlays/Toast';
import { saveSettings } from './saveSettings';
import { useSession } from './useSession';

/**
 * One of the member's switches, 'readReceiptsOn', 'pushOn' or 'paused', as `[value, change]`. It
 * moves at once, and moves back with a reason if the server does not take the change.
 */
export function useSetting(name) {
  const saved = useSession((session) => session.me?.[name]);
  const memberId = useSession((session) => session.me?.id);
  const [unsaved, setUnsaved] = useState(null);
  const lastSave = useRef(null);

  async function save(value) {
    // It may have waited its turn until someone else signed in.
    if (useSession.getState().me?.id !== memberId) return;
    await saveSettings({ [name]: value }).catch(showFailure);
  }

  async function change(value) {
    setUnsaved(value);
    // One after another, so that quick taps cannot reach the server out of order.
    const thisSave = Promise.resolve(lastSave.current).then(() => save(value));
    lastSave.current = thisSave;
    await thisSave;
    if (lastSave.current === thisSave) setUnsaved(null);
  }

  return [unsaved ?? saved, change];
}
