import { createStore } from 'zustand';
import { discardPhotoFile } from '../../services/photos/photoFiles';
import { renewPhoto } from '../../services/photos/photoLinks';
import { uploadPhoto } from '../../services/photos/uploadPhoto';
import { choosePhotos, recoverPhotos } from './choosePhotos';

/**
 * The photos of a form. Each draft is `{ key, localUri, photo, progress, error }`: it is uploaded
 * as soon as it is picked, and has its `photo` once the server has it.
 */
export function createPhotoDrafts({ memberId, context, max, savedPhotos }) {
  const uploads = new Map();
  let isOpen = true;
  let adding = null;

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
      update(key, { photo: null, progress: 0, error: null });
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

    /** `pick` is `choosePhotos` or `recoverPhotos`. */
    async function addFrom(pick) {
      const room = () => max - get().drafts.length;
      const onPicked = (resizing) => set({ resizing });
      const picked = await pick({ memberId, purpose: context, limit: room(), onPicked });
      const drafts = picked.map(({ uri }) => ({ key: uri, localUri: uri }));
      const added = drafts.splice(0, isOpen ? room() : 0);
      drafts.forEach(discardFile);
      if (added.length > 0) set({ drafts: [...get().drafts, ...added], hasLostPhoto: false });
      if (get().resizing > 0) set({ resizing: 0 });
      for (const { key } of added) upload(key);
    }

    const isLost = ({ photo }) =>
      renewPhoto(photo.id).then(
        () => false,
        (error) => error.code === 'not_found',
      );

    return {
      max,
      drafts: savedPhotos.map((photo) => ({ key: photo.id, photo })),
      /** How many picked photos are still being resized. */
      resizing: 0,
      /** Whether one was taken out because the server no longer has it. */
      hasLostPhoto: false,

      add() {
        adding = addFrom(choosePhotos);
      },

      retry: upload,

      remove(key) {
        discardFile(find(key));
        set({ drafts: without(key) });
      },

      moveToFront(key) {
        set({ drafts: [find(key), ...without(key)] });
      },

      /** Waits for the uploads, trying failed ones once more. */
      async finishUploads() {
        const unsent = () => get().drafts.filter(({ photo }) => !photo);
        do {
          await Promise.all(unsent().map(({ key }) => upload(key)));
          await adding;
        } while (unsent().length > 0 && !unsent().some(({ error }) => error));
      },

      /** Gives the ids in order, or throws the error of an upload that failed. */
      uploadedIds() {
        const failed = get().drafts.find(({ error }) => error);
        if (failed) throw failed.error;
        return get().drafts.map(({ photo }) => photo.id);
      },

      /**
       * Looks for photos that were swept, or removed on another device. Gives 'uploadAgain' if this
       * phone still has them all, 'removed' if some had to be taken out, and null if none is lost.
       */
      async findLost() {
        const { drafts } = get();
        const answers = await Promise.all(drafts.map(isLost));
        const lost = drafts.filter((_, index) => answers[index]);
        for (const { key, localUri } of lost) {
          if (localUri) upload(key);
          else set({ drafts: without(key), hasLostPhoto: true });
        }
        if (lost.length === 0) return null;
        return lost.every(({ localUri }) => localUri) ? 'uploadAgain' : 'removed';
      },

      /** Gives the function that closes the form and deletes its temporary files. */
      open() {
        isOpen = true;
        addFrom(recoverPhotos);
        return () => {
          isOpen = false;
          get().drafts.forEach(discardFile);
        };
      },
    };
  });
}
