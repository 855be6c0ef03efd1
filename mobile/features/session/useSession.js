import { create } from 'zustand';
import { api, revokeSession, setApiSession } from '../../services/api';
import { appEvents } from '../../services/appEvents';
import { forgetEmail, rememberEmail } from './rememberedEmail';

/**
 * `me` is the signed-in member, or null. `signOutNotice` is what Welcome says about the session that
 * just ended: null, 'expired', 'deleted' or 'underAge'. The token stays inside the API client.
 */
export const useSession = create((set, get) => {
  // Rises with each change of `me`, so that a slow reply cannot undo a newer fact.
  let revision = 0;
  // Set while the server may be erasing the account, when a refused token is not yet "expired".
  let erasing = null;

  function start({ token, me }) {
    end('signOut', null);
    setApiSession({ token, onUnauthorized });
    rememberEmail(me.email);
    set({ me, signOutNotice: null });
    appEvents.emit('signedIn', { memberId: me.id });
  }

  function end(reason, signOutNotice) {
    const { me } = get();
    if (!me) return;
    setApiSession(null);
    if (reason === 'deleted') forgetEmail();
    set({ me: null, signOutNotice });
    appEvents.emit('signedOut', { memberId: me.id, reason });
  }

  function onUnauthorized() {
    if (erasing) erasing.tokenRefused = true;
    else end('expired', 'expired');
  }

  /** The server closes an erased account's socket before it answers the request that erased it. */
  async function whileErasing(work) {
    const attempt = { tokenRefused: false };
    erasing = attempt;
    try {
      await work();
    } finally {
      erasing = null;
      if (attempt.tokenRefused) end('expired', 'expired');
    }
  }

  return {
    me: null,
    signOutNotice: null,

    signIn: async ({ email, password }) =>
      start(await api.post('/auth/sign-in', { email, password })),

    signUp: async ({ email, password }) =>
      start(await api.post('/auth/sign-up', { email, password })),

    /** Takes effect at once, offline too. */
    signOut() {
      revokeSession();
      end('signOut', null);
    },

    /** Someone who is too young has the account erased, and is told so on Welcome. */
    confirmBirthDate: (birthDate) =>
      whileErasing(async () => {
        try {
          get().setMe(await api.put('/me/birth-date', { birthDate }));
        } catch (error) {
          if (error.code !== 'under_age') throw error;
          end('deleted', 'underAge');
        }
      }),

    deleteAccount: (confirmation) =>
      whileErasing(async () => {
        await api.post('/me/delete', { confirmation });
        end('deleted', 'deleted');
      }),

    /** For a deletion that the app learns of by asking, while signed in or just after. */
    endAsDeleted: () => end('deleted', 'deleted'),
    explainExpiryAsDeletion() {
      if (get().signOutNotice === 'expired') set({ signOutNotice: 'deleted' });
    },

    setMe(me) {
      if (get().me?.id !== me.id) return;
      revision += 1;
      set({ me });
    },

    updateMe(changes) {
      const { me, setMe } = get();
      if (me) setMe({ ...me, ...changes });
    },

    setBalance: (pointBalance) => get().updateMe({ pointBalance }),

    /** Never throws: what is known stays until the server can be asked again. */
    async refreshMe() {
      if (!get().me) return;
      const askedAt = revision;
      const me = await api.get('/me').catch(() => null);
      if (!me) return;
      if (askedAt === revision) get().setMe(me);
      else await get().refreshMe();
    },

    dismissSignOutNotice: () => set({ signOutNotice: null }),
  };
});

appEvents.on('reconnected', () => useSession.getState().refreshMe());
