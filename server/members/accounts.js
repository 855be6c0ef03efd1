import { randomUUID } from 'node:crypto';
import { ageOn, isPossibleBirthDate } from '../../contract/age.js';
import { FRAME } from '../../contract/events.js';
import { Refusal, invalid } from '../platform/errors.js';
import { newId } from '../platform/ids.js';
import { countAttempt } from './attempts.js';
import { ageGroupToday } from './birthdays.js';
import { signInDevice } from './deviceKeys.js';
import { emailColumns, emailTaken } from './emails.js';
import { findMember, lockCaller, lockMembers, today, updateMember } from './members.js';
import { checkCredentials, hashPassword, wrongCredentials } from './passwords.js';
import { endSessions, lockSession } from './sessions.js';
import { isEmailHeld } from './suspension.js';

// When a row outgrows its page, SQLite moves rows and can leave copies that secure_delete never
// reaches. A new row holds this filler until its profile is saved, which leaves its page the space.
const ROOM_TO_GROW = ' '.repeat(1500);

export function createAccount(ctx, { email, passwordHash }) {
  return ctx.transaction(async (tx) => {
    const id = newId();
    const inserted = await tx.db
      .insertInto('members')
      .values({
        id,
        ...emailColumns(tx, email),
        passwordHash,
        roomToGrow: ROOM_TO_GROW,
        purchaseAccountId: randomUUID(),
        createdAt: tx.clock.now(),
      })
      .onConflict((conflict) => conflict.column('emailKey').doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!inserted || (await isEmailHeld(tx, email))) throw emailTaken();
    await tx.runHook('onSignUp', id);
    return findMember(tx, id);
  });
}

export async function signUp(ctx, { email, password, keepSignedIn, address }) {
  await countAttempt(ctx, ['signUpByAddress', address]);
  const passwordHash = await hashPassword(password);
  return ctx.transaction(async (tx) => {
    const member = await createAccount(tx, { email, passwordHash });
    return signInDevice(tx, member, keepSignedIn);
  });
}

export async function signIn(ctx, { keepSignedIn, ...credentials }) {
  const checked = await checkCredentials(ctx, credentials);
  return ctx.transaction(async (tx) => {
    const [member] = await lockMembers(tx, [checked.id]);
    // The password may have been changed, or the account deleted, while it was being checked.
    if (member.passwordHash !== checked.passwordHash) throw wrongCredentials();
    return signInDevice(tx, member, keepSignedIn);
  });
}

/** Sets the password and ends every session, except the one that asked for it if one did. */
export async function replacePassword(ctx, memberId, password, askingSession) {
  const passwordHash = await hashPassword(password);
  await ctx.transaction(async (tx) => {
    await (askingSession ? lockSession(tx, askingSession) : lockCaller(tx, memberId));
    await updateMember(tx, memberId, { passwordHash });
    await endSessions(tx, memberId, { except: askingSession?.id });
  });
}

export async function setBirthDate(ctx, memberId, birthDate) {
  const saved = await ctx.transaction(async (tx) => {
    const member = await lockCaller(tx, memberId);
    // The same date again is a retry after a lost response.
    if (member.birthDate === birthDate) return member;
    if (member.birthDate !== null) {
      throw new Refusal('birth_date_locked', 'The birth date cannot be changed.');
    }
    if (!isPossibleBirthDate(birthDate, today(tx))) {
      throw invalid('birthDate', 'birthDate: must be a real past date, as YYYY-MM-DD');
    }
    if (ageOn(birthDate, today(tx)) < tx.config.minAge) {
      await tx.runHook('onUnderAge', memberId);
      return null;
    }
    const ageGroup = ageGroupToday(tx, { birthDate });
    // The role may have been given before the age was known, and no teenager moderates.
    const role = ageGroup === 'teen' ? 'member' : member.role;
    return updateMember(tx, memberId, { birthDate, ageGroup, role });
  });
  if (saved) return saved;
  throw new Refusal('under_age', `Members must be at least ${ctx.config.minAge} years old.`);
}

export function changeSettings(ctx, memberId, settings) {
  return ctx.transaction(async (tx) => {
    const member = await lockCaller(tx, memberId);
    tx.notify(memberId, { type: FRAME.meChanged });
    const isPaused = settings.paused ?? member.pausedAt !== null;
    const changed = await updateMember(tx, memberId, {
      pausedAt: isPaused ? (member.pausedAt ?? tx.clock.now()) : null,
      readReceiptsOn: Number(settings.readReceiptsOn ?? member.readReceiptsOn),
      pushOn: Number(settings.pushOn ?? member.pushOn),
    });
    await tx.runHook('onSettingsChanged', member, changed);
    return changed;
  });
}

/** Empties the member's row of everything that describes a person. */
export async function eraseIdentity(tx, member) {
  await updateMember(tx, member.id, {
    email: null,
    emailKey: null,
    emailConfirmedAt: null,
    pendingEmail: null,
    passwordHash: null,
    role: 'member',
    birthDate: null,
    ageGroup: null,
    nickname: null,
    gender: null,
    regionCode: null,
    statusMessage: null,
    listedAt: null,
    pausedAt: null,
    roomToGrow: null,
    deletedAt: tx.clock.now(),
  });
  await endSessions(tx, member.id);
}
