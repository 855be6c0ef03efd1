import { SUSPENSION_DAYS } from '../../../contract/choices';
import { showActionMenu } from '../../components/overlays/ActionMenu';
import { confirm } from '../../components/overlays/Dialog';
import { showFailure, showToast } from '../../components/overlays/Toast';
import { api } from '../../services/api';
import { i18n } from '../../services/i18n';
import { bringListsUpToDate, useQueue } from './lists';

export const subjectNameOf = ({ subject }) => subject.nickname ?? i18n.t('chat.deletedUser');

/** What was done, in the past tense. */
export function outcomeOf({ action, days }) {
  const isForGood = action === 'suspend' && days === null;
  return i18n.t(`moderation.outcomes.${isForGood ? 'suspendForGood' : action}`, { days });
}

async function send(path, body, { doneText, onDone }) {
  try {
    await api.post(path, body);
    onDone();
    showToast(doneText);
  } catch (error) {
    if (error.code !== 'not_found') showFailure(error);
    else showToast(i18n.t('moderation.alreadyDecided'), { tone: 'danger' });
  }
  bringListsUpToDate();
}

export function decide(report, verdict) {
  return send(`/moderation/reports/${report.id}/resolve`, verdict, {
    doneText: outcomeOf(verdict),
    onDone: () => useQueue.getState().removeItems(({ targetId }) => targetId === report.targetId),
  });
}

export function chooseSuspension(report) {
  return showActionMenu({
    title: i18n.t('moderation.suspendTitle', { name: subjectNameOf(report) }),
    actions: SUSPENSION_DAYS.map((days) => ({
      label: days ? i18n.t('moderation.forDays', { days }) : i18n.t('moderation.forGood'),
      icon: days ? 'time-outline' : 'ban-outline',
      destructive: true,
      onPress: () => decide(report, { action: 'suspend', days }),
    })),
  });
}

export async function undo(decision) {
  const isSure = await confirm({
    icon: 'arrow-undo-outline',
    title: i18n.t('moderation.undoTitle'),
    message: i18n.t('moderation.undoMessage'),
    confirmLabel: i18n.t('moderation.undo'),
  });
  if (!isSure) return;
  await send(`/moderation/decisions/${decision.id}/undo`, undefined, {
    doneText: i18n.t('moderation.undone'),
    onDone: () => useQueue.getState().reset(),
  });
}
