/**
 * How a feature reaches a later one without importing it. `ctx.runHook(name, ...args)` calls the
 * function of that name on each feature in order. One that takes `tx` runs in the caller's
 * transaction, with the members' rows locked.
 */
export const HOOKS = [
  'onOpen', // (ctx) once a server has opened its database, before any seeding
  'onSignUp', // (tx, memberId)
  'onEmailChanged', // (tx, memberBefore, memberAfter)
  'onUnderAge', // (tx, memberId)
  'onCameOfAge', // (tx, memberIds)
  'onProfileEdited', // (tx, memberId, { hasNewContent }) after a save that changed something
  'onSettingsChanged', // (tx, memberBefore, memberAfter)
  'onSuspensionChanged', // (tx, memberBefore, memberAfter)
  'onRoleChanged', // (tx, memberId, role)
  'onDecisionChanged', // (tx, decision) when it is made or undone
  'onPurchaseChanged', // (tx, purchase) when it is credited or refunded, or a refund is reversed
  'onRefundShortfall', // (tx, { points }) when a store refund finds too few points to take back
  'onBlockChanged', // (tx, { blockerId, blockedId, isBlocked, keepRoom })
  'onMessagesStored', // (tx, deliveries)
  'hasMet', // (ctx, viewerId, otherId) gives true if the viewer may block a member who is out of sight
  'describeMe', // (ctx, member) gives more fields of Me
  'findRoomIds', // (ctx, viewerId, memberIds) gives a Map from a member to their room with the viewer
  'erase', // (tx, member) does the part of account deletion that takes effect at once
  'purge', // (ctx, memberId) does the rest in batches, and must be safe to repeat
];

const PARTS = [
  'routes', // See routes.js
  'jobs', // See jobs.js
  'attach', // (ctx, http) runs once before the server listens
  'photoAccess', // By photo context, (ctx, viewer, photo) gives whether the viewer may see it
  // By table, each column that can hold a member's id, and what account deletion does to those
  // rows: 'removed', 'kept', or 'expires' within the retention of reports.
  'deletionPolicy',
];

/** A misspelled hook would otherwise never be called, and nothing would say so. */
export function refuseUnknownParts(features) {
  const unknown = features
    .flatMap(Object.keys)
    .find((name) => !HOOKS.includes(name) && !PARTS.includes(name));
  if (unknown) throw new Error(`A feature declares "${unknown}", which is not a known hook.`);
}
