import dayjs from 'dayjs';
import { i18n } from '../../services/i18n';
import { nameOf } from '../../services/memberName';
import { isolate } from '../../services/memberText';

export const joinParts = (...parts) => parts.filter(Boolean).join(' · ');

/** The name in the report's copy. A report made after a deletion has none. */
export const subjectNameOf = ({ subject: { nickname } }) =>
  nameOf({ nickname, deleted: nickname === null });

export const ageText = ({ ageBand }) =>
  ageBand && i18n.t('moderation.age', { band: i18n.t(`common.ageBands.${ageBand}`) });

export const subjectText = (report) =>
  joinParts(isolate(subjectNameOf(report)), ageText(report.subject));

export const reportCountText = (count) => count > 0 && i18n.t('moderation.reportCount', { count });

/** What was done, in the past tense. A suspension that a longer one outlasts changes nothing. */
export function outcomeOf({ action, days, outlasted }) {
  if (outlasted) return i18n.t('moderation.outcomes.outlasted', { days });
  const isForGood = action === 'suspend' && days === null;
  return i18n.t(`moderation.outcomes.${isForGood ? 'suspendForGood' : action}`, { days });
}

function suspensionText(until) {
  if (!until) return i18n.t('moderation.state.suspendedForGood');
  return i18n.t('moderation.state.suspendedUntil', { date: dayjs(until).format('ll') });
}

/** Empty for a member who is neither deleted nor suspended. */
export const stateText = ({ deleted, suspended, suspendedUntil }) =>
  joinParts(
    deleted && i18n.t('moderation.state.deleted'),
    suspended && suspensionText(suspendedUntil),
  );

export function earlierDecisionsText({ decisions }) {
  const counts = ['suspend', 'hide', 'dismiss']
    .filter((action) => decisions[action] > 0)
    .map((action) => i18n.t(`moderation.earlier.${action}`, { times: decisions[action] }));
  return joinParts(...counts) || i18n.t('moderation.state.noDecisions');
}

function waitText(since) {
  const passed = (unit) => dayjs().diff(since, unit);
  const unit = ['days', 'hours'].find((each) => passed(each) > 0) ?? 'minutes';
  return i18n.t(`moderation.summary.${unit}`, { count: Math.max(1, passed(unit)) });
}

export function summaryText({ openCases, hasMore, oldestAt }) {
  const open = hasMore
    ? i18n.t('moderation.summary.overLimit', { limit: openCases })
    : i18n.t('moderation.summary.open', { count: openCases });
  return joinParts(open, i18n.t('moderation.summary.oldest', { wait: waitText(oldestAt) }));
}
