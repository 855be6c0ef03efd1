import { ageBandOf, ageOn, dateInSeoul } from '../../contract/age.js';
import { findRow, updateRow } from '../platform/database/rows.js';
import { unauthorized } from '../platform/errors.js';
import { prepared } from '../platform/database/queries.js';

const selectForUpdate = prepared(({ db, dialect, param }) =>
  dialect.lock(
    db
      .selectFrom('members')
      .selectAll()
      .where('id', 'in', dialect.valuesOf(param('ids')))
      .orderBy('id'),
    'members',
  ),
);

/** The first locks of any transaction that takes them: members, then rooms, each in id order. */
export function lockMembers(tx, ids) {
  return selectForUpdate(tx, { ids: [...new Set(ids)] });
}

/**
 * Locks the caller, whose account may have been deleted since the request was authenticated, and
 * any others whom the transaction needs. Gives the caller.
 */
export async function lockCaller(tx, memberId, otherIds = []) {
  const members = await lockMembers(tx, [memberId, ...otherIds]);
  const member = members.find(({ id }) => id === memberId);
  if (member.deletedAt !== null) throw unauthorized();
  return member;
}

export function findMember(ctx, id) {
  return findRow(ctx, 'members', { id });
}

/** Emails are indexed by a keyed hash, since an index can keep stale copies of deleted entries. */
export function emailKeyOf(ctx, email) {
  return ctx.sign('email', email);
}

export function findMemberByEmail(ctx, email) {
  return findRow(ctx, 'members', { emailKey: emailKeyOf(ctx, email) });
}

export function updateMember(ctx, id, changes) {
  return updateRow(ctx, 'members', { id }, changes);
}

export function stageOf(member) {
  if (member.birthDate === null) return 'age_gate';
  return member.listedAt === null ? 'profile_setup' : 'ready';
}

export function today(ctx) {
  return dateInSeoul(ctx.clock.now());
}

export function ageBandOfMember(ctx, member) {
  return member.birthDate && ageBandOf(ageOn(member.birthDate, today(ctx)));
}

/** The contract's Person. The caller decides whether this viewer may have the photo. */
export function presentPerson({ id, nickname, deletedAt }, photo) {
  const deleted = deletedAt !== null;
  return { id, nickname, photo: deleted ? null : (photo ?? null), deleted };
}
