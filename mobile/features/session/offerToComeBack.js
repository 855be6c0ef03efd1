import { confirm } from '../../components/overlays/Dialog';
import { hasSucceeded } from '../../components/overlays/Toast';
import { i18n } from '../../services/i18n';
import { saveSettings } from './saveSettings';
import { useSession } from './useSession';

/** Call before a post or a first message. Gives false if the member stays on a break. */
export async function offerToComeBack() {
  if (!useSession.getState().me?.paused) return true;
  const wantsTo = await confirm({
    icon: 'cafe-outline',
    title: i18n.t('settings.break.comeBackTitle'),
    message: i18n.t('settings.break.comeBackMessage'),
    confirmLabel: i18n.t('settings.break.comeBack'),
    cancelLabel: i18n.t('settings.break.stay'),
  });
  return wantsTo && hasSucceeded(saveSettings({ paused: false }));
}
