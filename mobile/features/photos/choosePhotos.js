import { MAX_PHOTO_BYTES, MAX_PHOTO_PIXELS } from '../../../contract/limits';
import { showActionMenu } from '../../components/overlays/ActionMenu';
import { confirm, inform } from '../../components/overlays/Dialog';
import { i18n } from '../../services/i18n';
import { memberStorage } from '../../services/memberStorage';
import { pickPendingPhotos, pickPhotos } from '../../services/photos/pickPhotos';
import { openSystemSettings } from '../../services/systemSettings';

const OPEN_PICKER = 'openPicker';
const SOURCE_ICONS = { gallery: 'images-outline', camera: 'camera-outline' };
const LIMITS = { megabytes: MAX_PHOTO_BYTES / 2 ** 20, megapixels: MAX_PHOTO_PIXELS / 1e6 };

/**
 * Asks for the camera or the gallery, opens it, and explains whatever goes wrong. Gives up to
 * `limit` temporary JPEGs, as `pickPhotos` does; none when the member backs out. `purpose` names
 * what the member with `memberId` wants them for, in case they have to be recovered.
 */
export async function choosePhotos({ memberId, purpose, limit, ...callbacks }) {
  const source = await showActionMenu({
    title: i18n.t('photos.add'),
    actions: Object.entries(SOURCE_ICONS).map(([name, icon]) => ({
      label: i18n.t(`photos.sources.${name}`),
      icon,
      onPress: () => name,
    })),
  });
  if (!source) return [];

  const storage = memberStorage(memberId);
  storage.write(OPEN_PICKER, { purpose, source, limit });
  const picked = await pickPhotos({ source, limit, ...callbacks });
  storage.write(OPEN_PICKER, null);
  return explained(picked, source);
}

/**
 * Android may end the app behind its camera or gallery. Gives, once, what this member had picked
 * for this `purpose` at the time; usually nothing.
 */
export async function recoverPhotos({ memberId, purpose, ...callbacks }) {
  const storage = memberStorage(memberId);
  const picker = await storage.read(OPEN_PICKER);
  if (picker?.purpose !== purpose) return [];
  storage.write(OPEN_PICKER, null);
  return explained(await pickPendingPhotos({ ...picker, ...callbacks }), picker.source);
}

function explained({ photos, problem }, source) {
  if (problem === 'permission_denied') explainPermission(source);
  else if (problem) explainProblem(problem);
  return photos;
}

async function explainPermission(source) {
  const explanation = {
    icon: SOURCE_ICONS[source],
    title: i18n.t(`photos.permission.${source}.title`),
    message: i18n.t(`photos.permission.${source}.message`),
  };
  if (!openSystemSettings) await inform(explanation);
  else if (await confirm({ ...explanation, confirmLabel: i18n.t('photos.openSettings') })) {
    await openSystemSettings();
  }
}

function explainProblem(problem) {
  inform({
    icon: 'image-outline',
    title: i18n.t('photos.notAdded'),
    message: i18n.t(`photos.problems.${problem}`, LIMITS),
  });
}
