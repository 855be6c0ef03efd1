import { haptics } from '../../services/haptics';
import { choosePhotos } from '../photos/choosePhotos';
import { currentChat } from './chatSession';

const PHOTOS_AT_ONCE = 10;

/** Asks for photos and sends them. Their bubbles come before the resizing, so no text overtakes them. */
export async function sendPhotos(roomId) {
  const { outbox } = currentChat();
  let places = [];
  const photos = await choosePhotos({
    limit: PHOTOS_AT_ONCE,
    onPicked(count) {
      places = Array.from({ length: count }, () => outbox.reservePhoto(roomId));
      haptics.tap();
    },
  });
  places.forEach((fill, index) => fill(photos[index] ?? null));
}
