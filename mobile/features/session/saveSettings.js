import { api } from '../../services/api';
import { useSession } from './useSession';

/** Takes only its own fields from the reply, since the rest may be older than what is known. */
export async function saveSettings(settings) {
  const saved = await api.patch('/me/settings', settings);
  const changes = Object.keys(settings).map((name) => [name, saved[name]]);
  useSession.getState().updateMe(Object.fromEntries(changes));
}
