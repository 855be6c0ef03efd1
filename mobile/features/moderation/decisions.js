import { SUSPENSION_DAYS } from '../../../contract/choices';
import { showActionMenu } from '../../components/overlays/ActionMenu';
import { confirm } from '../../components/overlays/Dialog';
import { showFailure, showToast } from '../../components/overlays/Toast';
import { api } from '../../services/api';
import { i18n } from '../../services/i18n';
import { outcomeOf, subjectNameOf } from './wording';

function showRefusal(error) {
  const warn = (key) => showToast(i18n.t(key), { tone: 'danger' });
  if (error.code === 'not_found') warn('moderation.alreadyDecided');
  else if (error.reason === 'outdated') warn('moderation.outdated');
  else showFailure(error);
}

/** `act` gives what to tell the moderator. Either way `list`, the one on screen, is checked again. */
async function carryOut(list, act) {
  await act().then(showToast, showRefusal);
  list.getState().revalidate();
}

/** Only the server knows whether a longer suspension runs: another moderator may just have given one. */
async function fetchOutcome(report, decision) {
  if (!decision.days) return outcomeOf(decision);
  try {
    const { items } = await api.get('/moderation/decisions', { member: report.subject.id });
    return outcomeOf(items[0]);
  } catch {
    return i18n.t('moderation.outcomes.saved');
  }
}

export function decide(report, decision, list) {
  const { id, targetId, lastReportId, revision } = report;
  return carryOut(list, async () => {
    await api.post(`/moderation/reports/${id}/resolve`, { ...decision, lastReportId, revision });
    const outcome = await fetchOutcome(report, decision);
    list.getState().removeItems((item) => item.targetId === targetId);
    return outcome;
  });
}

export function chooseSuspension(report, list) {
  return showActionMenu({
    title: i18n.t('moderation.suspendTitle', { name: subjectNameOf(report) }),
    actions: SUSPENSION_DAYS.map((days) => ({
      label: days ? i18n.t('moderation.forDays', { days }) : i18n.t('moderation.forGood'),
      icon: days ? 'time-outline' : 'ban-outline',
      destructive: true,
      onPress: () => decide(report, { action: 'suspend', days }, list),
    })),
  });
}

export async function undo(decision, list) {
  const isSure = await confirm({
    icon: 'arrow-undo-outline',
    title: i18n.t('moderation.undoTitle'),
    message: i18n.t('moderation.undoMessage'),
    confirmLabel: i18n.t('moderation.undo'),
  });
  if (!isSure) return;
  await carryOut(list, async () => {
    await api.post(`/moderation/decisions/${decision.id}/undo`);
    return i18n.t('moderation.undone');
  });
}
