import { MAX_PHOTO_BYTES, MAX_PHOTO_PIXELS } from '../../../contract/limits';
import { showActionMenu } from '../../components/overlays/ActionMenu';
import { confirm, inform } from '../../components/overlays/Dialog';
import { i18n } from '../../services/i18n';
import { pickPhotos } from '../../services/photos/pickPhotos';
import { openSystemSettings } from '../../services/systemSettings';

const SOURCE_ICONS = { gallery: 'images-outline', camera: 'camera-outline' };
const LIMITS = { megabytes: MAX_PHOTO_BYTES / 2 ** 20, megapixels: MAX_PHOTO_PIXELS / 1e6 };

/**
 * Asks for the camera or the gallery, opens it, and explains whatever goes wrong. Gives up to
 * `limit` temporary JPEGs, as `pickPhotos` does; none when the member backs out.
 */
export async function choosePhotos({ limit = 1, onPicked } = {}) {
  const source = await showActionMenu({
    title: i18n.t('photos.add'),
    actions: Object.entries(SOURCE_ICONS).map(([name, icon]) => ({
      label: i18n.t(`photos.sources.${name}`),
      icon,
      onPress: () => name,
    })),
  });
  if (!source) return [];

  const { photos, problem } = await pickPhotos({ source, limit, onPicked });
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
