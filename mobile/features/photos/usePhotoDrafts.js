import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { createPhotoDrafts } from './photoDrafts';

/** A form's photos, for PhotoTiles and `usePhotoForm`. `context` is 'profile' or 'post'. */
export function usePhotoDrafts({ memberId, context, max, savedPhotos = [] }) {
  const [store] = useState(() => createPhotoDrafts({ memberId, context, max, savedPhotos }));
  const photos = useStore(store);
  useEffect(() => store.getState().open(), [store]);

  const isChanged =
    photos.drafts.length !== savedPhotos.length ||
    photos.drafts.some(({ photo }, index) => photo?.id !== savedPhotos[index].id);
  return { ...photos, isChanged };
}
