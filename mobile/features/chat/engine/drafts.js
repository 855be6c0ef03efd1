/** Adds `text` to what the composer of a room holds already. */
export function addToDraft(roomDrafts, roomId, text) {
  const typed = roomDrafts.getState()[roomId];
  roomDrafts.setState({ [roomId]: typed ? `${typed}\n${text}` : text });
}

function draftsToKeep({ roomDrafts, firstMessages }) {
  const rooms = Object.entries(roomDrafts.getState()).filter(([, text]) => text);
  const recipients = Object.entries(firstMessages.store.getState())
    .filter(([, draft]) => draft.text || draft.unconfirmed)
    .map(([recipientId, { text, clientId, unconfirmed, sending }]) => {
      // If the app is closed during a send, its reply is as good as lost.
      return [recipientId, { text, clientId, unconfirmed: unconfirmed || sending }];
    });
  return { rooms: Object.fromEntries(rooms), recipients: Object.fromEntries(recipients) };
}

/** Carries what is typed in rooms and in Compose over to the member's next session. */
export function createDraftKeeper({ memberStorage, roomDrafts, firstMessages }) {
  const keep = () => memberStorage.write('drafts', draftsToKeep({ roomDrafts, firstMessages }));
  let unsubscribers = [];
  let stopped = false;

  return {
    async restore() {
      const { rooms = {}, recipients = {} } = (await memberStorage.read('drafts')) ?? {};
      if (stopped) return;
      unsubscribers = [roomDrafts.subscribe(keep), firstMessages.store.subscribe(keep)];
      for (const [roomId, text] of Object.entries(rooms)) addToDraft(roomDrafts, roomId, text);
      for (const [recipientId, kept] of Object.entries(recipients)) {
        firstMessages.restore(recipientId, kept);
      }
    },

    stop() {
      stopped = true;
      for (const unsubscribe of unsubscribers) unsubscribe();
    },
  };
}
