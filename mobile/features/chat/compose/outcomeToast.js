import { showToast } from '../../../components/overlays/Toast';
import { memberOf } from '../../../services/cache/records';
import { i18n } from '../../../services/i18n';

let composingTo = null;

/** For Compose while it is on screen, where it shows the outcome itself. Gives the clean-up. */
export function noteComposing(recipientId) {
  composingTo = recipientId;
  return () => {
    if (composingTo === recipientId) composingTo = null;
  };
}

/** Tells a member who did not wait for a first message what became of it, and of their points. */
export function showOutcomeToast({ recipientId, charged, error, unconfirmed }) {
  if (composingTo === recipientId || ['session_ended', 'unauthorized'].includes(error?.code))
    return;
  const name = memberOf(recipientId)?.nickname;
  if (error) {
    const key = unconfirmed ? 'chat.outcome.unconfirmed' : 'chat.outcome.failed';
    showToast(i18n.t(key, { name }), { tone: 'danger' });
  } else {
    showToast(i18n.t(charged ? 'chat.outcome.charged' : 'chat.outcome.free', { name, charged }));
  }
}
