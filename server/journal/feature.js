import { appendJob, record } from './append.js';
import { openJournalAtStart } from './journals.js';

export const journal = {
  jobs: [appendJob],
  deletionPolicy: {
    journalQueue: { entry: 'removed' },
    // Only a time, which tells a restore what the backup includes.
    journalPositions: { subjectId: 'kept' },
  },
  onOpen: openJournalAtStart,
  erase: (tx, member) => record(tx, 'deletion', member.id, {}),
  onBlockChanged: (tx, { blockerId, blockedId, isBlocked, keepRoom }) =>
    record(tx, 'block', blockerId, { blockedId, isBlocked, keepRoom }),
  onSuspensionChanged: (tx, _before, { id, suspendedUntil, suspensionReason }) =>
    record(tx, 'suspension', id, { suspendedUntil, suspensionReason }),
  onDecisionChanged: (tx, decision) => record(tx, 'decision', decision.subjectId, decision),
  onRoleChanged: (tx, memberId, role) => record(tx, 'role', memberId, { role }),
  // A refund that comes before its receipt has no member.
  onPurchaseChanged: (tx, purchase) =>
    record(tx, 'purchase', purchase.memberId ?? purchase.id, purchase),
};
