import { ageGroupToday } from '../members/birthdays.js';
import { stageOf } from '../members/members.js';
import { isSuspended, suspensionEnd } from '../members/suspension.js';
import { isoTime } from '../platform/clock.js';
import { anyOf } from '../platform/database/queries.js';
import { shortfallOf } from '../points/refunds.js';
import { caseNumberOf } from '../reports/reportRows.js';
import { findFormerIds } from '../reports/suspensions.js';
import { memberWithEmail } from './memberTools.js';

// What support needs to answer a member. It has no text of a message, a post or a report.

function section(title, lines) {
  const shown = lines.length > 0 ? lines : ['none'];
  return [`${title}:`, ...shown.map((line) => `  ${line}`)].join('\n');
}

const datedLine = ({ createdAt }, ...parts) =>
  [isoTime(createdAt), ...parts.filter(Boolean)].join('  ');

function stateOf(ctx, member) {
  if (!isSuspended(ctx, member)) return 'active';
  const end = suspensionEnd(ctx, member);
  const reason = member.suspensionReason ? ` (${member.suspensionReason})` : '';
  return `suspended ${end ? `until ${end}` : 'for good'}${reason}`;
}

function accountLines(ctx, member, formerIds) {
  const facts = {
    id: member.id,
    email: member.email,
    'email confirmed': member.emailConfirmedAt ? isoTime(member.emailConfirmedAt) : 'no',
    nickname: member.nickname,
    'signed up': isoTime(member.createdAt),
    stage: stageOf(member),
    'age group': ageGroupToday(ctx, member),
    role: member.role,
    state: stateOf(ctx, member),
    'profile hidden by': member.hiddenBy,
    'on a break since': member.pausedAt && isoTime(member.pausedAt),
    'took the mailbox of': formerIds.join(', ') || null,
    balance: member.pointBalance,
  };
  return Object.entries(facts)
    .filter(([, value]) => value !== null)
    .map(([name, value]) => `${name}: ${value}`);
}

function ledgerLine(entry) {
  const delta = entry.delta > 0 ? `+${entry.delta}` : String(entry.delta);
  return datedLine(entry, delta, entry.reason, entry.cause, entry.refId);
}

function purchaseLine(purchase) {
  const { store, transactionId, storeSku, points, refundedShare, pointsTakenBack } = purchase;
  const refund = `refunded: ${pointsTakenBack} taken back, shortfall ${shortfallOf(purchase)}`;
  const bought = `${storeSku} (${points} points)`;
  return datedLine(purchase, bought, store, transactionId, refundedShare > 0 && refund);
}

function decisionLine(decision) {
  const { action, days, targetType, reason, moderatorId, undoneAt } = decision;
  const length = action === 'suspend' && (days === null ? 'for good' : `${days} days`);
  const undone = undoneAt && `undone ${isoTime(undoneAt)}`;
  return datedLine(decision, action, length, targetType, reason, `by ${moderatorId}`, undone);
}

function reportLine(report) {
  const { id, targetType, reason, status } = report;
  return datedLine(report, `case ${caseNumberOf(id)}`, targetType, reason, status);
}

export async function describeMember(ctx, typedEmail) {
  const member = await memberWithEmail(ctx, typedEmail);
  const formerIds = await findFormerIds(ctx, member.id);
  const rowsOf = (table, column, ids) =>
    ctx.db.selectFrom(table).selectAll().where(column, 'in', anyOf(ctx, ids));
  const oldestFirst = (rows) => rows.orderBy('createdAt').execute();

  const ledger = await rowsOf('ledger', 'memberId', [member.id]).orderBy('position').execute();
  const purchases = await oldestFirst(rowsOf('purchases', 'memberId', [member.id]));
  const decisions = await oldestFirst(rowsOf('decisions', 'subjectId', [member.id, ...formerIds]));
  const reports = await oldestFirst(
    rowsOf('reports', 'reporterId', [member.id]).where('subjectId', '!=', member.id),
  );
  const shortfall = purchases.reduce((sum, purchase) => sum + shortfallOf(purchase), 0);

  return [
    section('Account', [...accountLines(ctx, member, formerIds), `refund shortfall: ${shortfall}`]),
    section('Ledger', ledger.map(ledgerLine)),
    section('Purchases', purchases.map(purchaseLine)),
    section('Decisions', decisions.map(decisionLine)),
    section('Reports filed', reports.map(reportLine)),
  ].join('\n\n');
}
