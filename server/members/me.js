import { ageGroupToday } from './birthdays.js';
import { stageOf } from './members.js';
import { isSuspended, suspensionEnd } from './suspension.js';

/** The contract's Me: the only view with a member's email, birth date, balance or role. */
export async function presentMe(ctx, member) {
  const fromOtherFeatures = await ctx.runHook('describeMe', member);
  return {
    id: member.id,
    email: member.email,
    emailConfirmed: member.emailConfirmedAt !== null,
    stage: stageOf(member),
    role: member.role,
    state: isSuspended(ctx, member) ? 'suspended' : 'active',
    suspendedUntil: suspensionEnd(ctx, member),
    suspensionReason: isSuspended(ctx, member) ? member.suspensionReason : null,
    birthDate: member.birthDate,
    ageGroup: ageGroupToday(ctx, member),
    nickname: member.nickname,
    gender: member.gender,
    regionCode: member.regionCode,
    statusMessage: member.statusMessage,
    readReceiptsOn: Boolean(member.readReceiptsOn),
    pushOn: Boolean(member.pushOn),
    paused: member.pausedAt !== null,
    pointBalance: member.pointBalance,
    purchaseAccountId: member.purchaseAccountId,
    hidden: member.hiddenBy !== null,
    ...Object.assign({}, ...fromOtherFeatures),
  };
}

/** The reply of every way to sign in. */
export async function presentSession(ctx, { member, ...secrets }) {
  return { ...secrets, me: await presentMe(ctx, member) };
}
