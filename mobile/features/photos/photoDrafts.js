import { createStore } from 'zustand';
import { discardPhotoFile } from '../../services/photos/photoFiles';
import { uploadPhoto } from '../../services/photos/uploadPhoto';
import { choosePhotos } from './choosePhotos';

/**
 * The photos of a form. Each draft is `{ key, localUri, photo, progress, error }`: it is uploaded
 * as soon as it is picked, and has its `photo` once the server has it.
 */
export function createPhotoDrafts({ context, max, savedPhotos }) {
  const uploads = new Map();
  let isOpen = true;

  return createStore((set, get) => {
    const find = (key) => get().drafts.find((draft) => draft.key === key);
    const without = (key) => get().drafts.filter((draft) => draft.key !== key);

    function update(key, fields) {
      const drafts = get().drafts.map((draft) =>
        draft.key === key ? { ...draft, ...fields } : draft,
      );
      set({ drafts });
    }

    function upload(key) {
      if (uploads.has(key)) return uploads.get(key);
      update(key, { progress: 0, error: null });
      const onProgress = (progress) => update(key, { progress });
      const attempt = uploadPhoto({ uri: find(key).localUri, context, onProgress })
        .then(
          (photo) => update(key, { photo }),
          (error) => update(key, { error }),
        )
        .finally(() => uploads.delete(key));
      uploads.set(key, attempt);
      return attempt;
    }

    function discardFile({ localUri }) {
      if (localUri) discardPhotoFile(localUri);
    }

    return {
      max,
      drafts: savedPhotos.map((photo) => ({ key: photo.id, photo })),
      /** How many picked photos are still being resized. */
      resizing: 0,

      async add() {
        const picked = await choosePhotos({
          limit: max - get().drafts.length,
          onPicked: (resizing) => set({ resizing }),
        });
        const added = picked.map(({ uri }) => ({ key: uri, localUri: uri }));
        if (!isOpen) {
          added.forEach(discardFile);
          return;
        }
        set({ drafts: [...get().drafts, ...added], resizing: 0 });
        for (const { key } of added) upload(key);
      },

      retry: upload,

      remove(key) {
        discardFile(find(key));
        set({ drafts: without(key) });
      },

      moveToFront(key) {
        set({ drafts: [find(key), ...without(key)] });
      },

      /** Waits for the uploads, trying failed ones again. Gives the ids in order, or throws. */
      async uploadedIds() {
        const unsent = () => get().drafts.filter(({ photo }) => !photo);
        do {
          await Promise.all(unsent().map(({ key }) => upload(key)));
          const failed = unsent().find(({ error }) => error);
          if (failed) throw failed.error;
        } while (unsent().length > 0);
        return get().drafts.map(({ photo }) => photo.id);
      },

      /** Gives the function that closes the form and deletes its temporary files. */
      open() {
        isOpen = true;
        return () => {
          isOpen = false;
          get().drafts.forEach(discardFile);
        };
      },
    };
  });
}
