import { haptics } from '../../services/haptics';
import { choosePhotos } from '../photos/choosePhotos';
import { currentChat } from './chatSession';

const PHOTOS_AT_ONCE = 10;

export const photoPurposeOf = (roomId) => `room:${roomId}`;

/** Asks for photos and sends them. Their bubbles come before the resizing, so no text overtakes them. */
export async function sendPhotos(roomId) {
  const { memberId, outbox } = currentChat();
  let places = [];
  await choosePhotos({
    memberId,
    purpose: photoPurposeOf(roomId),
    limit: PHOTOS_AT_ONCE,
    onPicked(count) {
      places = Array.from({ length: count }, () => outbox.reservePhoto(roomId));
      haptics.tap();
    },
    onPrepared(photo) {
      const fill = places.shift();
      fill(photo);
    },
  });
}
