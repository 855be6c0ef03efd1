import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { createPhotoDrafts } from './photoDrafts';

/**
 * A form's photos, to hand to PhotoTiles. `context` is 'profile' or 'post'. The form sends
 * `await photos.uploadedIds()`, and holds its button back while `photos.resizing`.
 */
export function usePhotoDrafts({ context, max, savedPhotos = [] }) {
  const [store] = useState(() => createPhotoDrafts({ context, max, savedPhotos }));
  const photos = useStore(store);
  useEffect(() => store.getState().open(), [store]);

  const isChanged =
    photos.drafts.length !== savedPhotos.length ||
    photos.drafts.some(({ photo }, index) => photo?.id !== savedPhotos[index].id);
  return { ...photos, isChanged };
}
