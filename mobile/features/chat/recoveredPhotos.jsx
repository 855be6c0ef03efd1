import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { create } from 'zustand';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/overlays/Dialog';
import { showOverlay } from '../../components/overlays/OverlayHost';
import { Photo } from '../../components/photos/Photo';
import { hasSignedOutSince, resetAtSignOut, tick } from '../../services/cache/session';
import { discardPhotoFile } from '../../services/photos/photoFiles';
import { recoverPhotos } from '../photos/choosePhotos';
import { currentChat } from './chatSession';
import { photoPurposeOf } from './sendPhotos';

/** By room id, photos whose question was closed without an answer. */
const undecided = resetAtSignOut(create(() => ({})));

/**
 * For a room that has come on screen. Photos that were picked for it while Android had ended the
 * app may be hours old, so they are sent only if the member still wants that.
 */
export async function offerRecoveredPhotos(roomId) {
  const { memberId, outbox, receipts } = currentChat();
  const askedAt = tick();
  const recovered = await recoverPhotos({ memberId, purpose: photoPurposeOf(roomId) });
  const photos = [...(undecided.getState()[roomId] ?? []), ...recovered];
  if (photos.length === 0 || hasSignedOutSince(askedAt)) return;

  undecided.setState({ [roomId]: photos });
  // The member may have gone on to another room while they were resized.
  const choice = receipts.isShown(roomId) && (await showOverlay(RecoveredPhotosDialog, { photos }));
  if (!choice) return;
  undecided.setState({ [roomId]: [] });
  for (const photo of photos) {
    if (choice === 'send') outbox.sendPhoto(roomId, photo);
    else discardPhotoFile(photo.uri);
  }
}

export function RecoveredPhotosDialog({ photos, close }) {
  const { t } = useTranslation();
  const count = photos.length;
  const size = count === 1 ? 'h-32 w-32' : 'h-12 w-12';
  return (
    <Dialog
      title={t('chat.recovered.title', { count })}
      message={t('chat.recovered.message')}
      onDismiss={() => close()}
    >
      <View className="mb-3 flex-row flex-wrap justify-center gap-1.5">
        {photos.map(({ uri }) => (
          <Photo
            key={uri}
            localUri={uri}
            label={t('chat.photo')}
            className={`rounded-xl ${size}`}
          />
        ))}
      </View>
      <Button label={t('chat.recovered.send', { count })} onPress={() => close('send')} />
      <Button
        variant="secondary"
        label={t('chat.recovered.discard')}
        onPress={() => close('discard')}
      />
    </Dialog>
  );
}
