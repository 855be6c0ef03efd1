import { create } from 'zustand';
import { api, revokeSession, setApiSession } from '../../services/api';
import { appEvents } from '../../services/appEvents';
import { claim, hasSignedOutSince, tick } from '../../services/cache/session';
import { checkingLostReply } from '../../services/lostReply';
import { preference } from '../../services/storage';
import { keptSignIn } from './keptSignIn';

export const rememberedEmail = preference('rememberedEmail');

/**
 * `me` is the signed-in member, or null. `signOutNotice` is what Welcome says about the session that
 * just ended: null, 'expired', 'deleted' or 'underAge'. The token stays inside the API client.
 */
export const useSession = create((set, get) => {
  // Set while the server may be erasing the account, when a refused token is not yet "expired".
  let erasing = null;
  // What Welcome says if the account turns out to be gone: the reply that said why may be lost.
  let deletionNotice = 'deleted';

  function start({ token, me }) {
    setApiSession({ token, onUnauthorized });
    rememberedEmail.write(me.email);
    deletionNotice = 'deleted';
    set({ me, signOutNotice: null });
    appEvents.emit('signedIn', { memberId: me.id });
  }

  async function enter(path, body) {
    const { token, me, deviceKey } = await api.post(path, body);
    end('signOut', null);
    keptSignIn.replace(deviceKey && { deviceKey, memberId: me.id });
    start({ token, me });
  }

  function end(reason, signOutNotice, memberId = get().me?.id) {
    if (!memberId) return;
    setApiSession(null);
    if (reason === 'signOut') keptSignIn.signOut();
    else keptSignIn.drop();
    if (reason !== 'expired') rememberedEmail.remove();
    set({ me: null, signOutNotice });
    appEvents.emit('signedOut', { memberId, reason });
  }

  function onUnauthorized() {
    if (erasing) erasing.tokenRefused = true;
    else end('expired', 'expired');
  }

  const endAsDeleted = () => end('deleted', deletionNotice);

  async function endIfDeleted() {
    const { id: memberId, purchaseAccountId } = get().me;
    const { deleted } = await api.post('/auth/deleted', { memberId, purchaseAccountId });
    if (deleted) endAsDeleted();
    return deleted;
  }

  /** The server closes an erased account's socket before it answers the request that erased it. */
  function mayErase({ notice, send, unknownCode }) {
    const sendAndCheck = checkingLostReply(send, endIfDeleted, unknownCode);
    return async (value) => {
      const attempt = { tokenRefused: false };
      erasing = attempt;
      deletionNotice = notice;
      try {
        await sendAndCheck(value);
      } finally {
        erasing = null;
        if (attempt.tokenRefused) end('expired', 'expired');
      }
    };
  }

  return {
    me: null,
    signOutNotice: null,

    signIn: ({ email, password, keepSignedIn }) =>
      enter('/auth/sign-in', { email, password, keepSignedIn }),

    signUp: ({ email, password, keepSignedIn }) =>
      enter('/auth/sign-up', { email, password, keepSignedIn }),

    resetPassword: ({ email, code, password, keepSignedIn }) =>
      enter('/auth/password-reset', { email, code, password, keepSignedIn }),

    /** Trades the device key, if there is one, for a session. Throws when it is worth trying again. */
    async resume() {
      const askedAt = tick();
      const kept = await keptSignIn.read();
      if (!kept) return;
      try {
        const session = await api.post('/auth/resume', { deviceKey: kept.deviceKey });
        if (!hasSignedOutSince(askedAt)) start(session);
      } catch (error) {
        if (error.code !== 'unauthorized') throw error;
        if (!hasSignedOutSince(askedAt)) end('expired', 'expired', kept.memberId);
      }
    },

    /** Takes effect at once, offline too. */
    signOut() {
      revokeSession();
      end('signOut', null);
    },

    /** Signs out the member whose device key could not be traded for a session yet. */
    async giveUpResuming() {
      const kept = await keptSignIn.read();
      if (kept) end('signOut', null, kept.memberId);
    },

    /** Someone who is too young has the account erased, and is told so on Welcome. */
    confirmBirthDate: mayErase({
      notice: 'underAge',
      async send(birthDate) {
        try {
          get().setMe(await api.put('/me/birth-date', { birthDate }));
        } catch (error) {
          if (error.code !== 'under_age') throw error;
          endAsDeleted();
        }
      },
    }),

    deleteAccount: mayErase({
      notice: 'deleted',
      unknownCode: 'deletion_unconfirmed',
      send: (confirmation) => api.post('/me/delete', { confirmation }).then(endAsDeleted),
    }),

    /** For a deletion that the app learns of by asking, while signed in or just after. */
    endAsDeleted,
    explainExpiryAsDeletion() {
      if (get().signOutNotice === 'expired') set({ signOutNotice: deletionNotice });
    },

    /** Gives false, and changes nothing, if something newer than `askedAt` is known. */
    setMe(me, askedAt = tick()) {
      const known = get().me;
      if (known?.id !== me.id || !claim('me', askedAt)) return false;
      if (me.birthDate) deletionNotice = 'deleted';
      if (me.email !== known.email) rememberedEmail.write(me.email);
      if (JSON.stringify(me) !== JSON.stringify(known)) set({ me });
      return true;
    },

    updateMe(changes) {
      const { me, setMe } = get();
      if (me) setMe({ ...me, ...changes });
    },

    setBalance(pointBalance) {
      get().updateMe({ pointBalance });
    },

    /** Gives `me` from the server, which it asks again if newer news has overtaken the reply. */
    async fetchMe() {
      const askedAt = tick();
      const me = await api.get('/me');
      return get().setMe(me, askedAt) ? me : get().fetchMe();
    },

    /** Never throws: what is known stays until the server can be asked again. */
    async refreshMe() {
      const { me, fetchMe } = get();
      if (me) await fetchMe().catch(() => {});
    },

    dismissSignOutNotice: () => set({ signOutNotice: null }),
  };
});

appEvents.on('reconnected', () => useSession.getState().refreshMe());
