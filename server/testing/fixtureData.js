import { updateMember } from '../members/members.js';
import { setRole } from '../operator/memberTools.js';
import { recordRefundState } from '../points/refunds.js';
import { WHOLE_SHARE } from '../points/stores/storeApi.js';
import { PASSWORD, succeed } from './clients.js';
import { buildCommunity } from './community.js';
import { report } from './reports.js';

const emailOf = (name) => `${name}@example.com`;
const leave = (member) => succeed(member.post('/me/delete', { confirmation: 'DELETE' }));
const buy = (member, receipt) =>
  succeed(member.post('/points/verify', { store: 'local', sku: 'points_100', receipt }));

/** A member on a break, who was refunded for a room whose recipient left under an open report. */
async function addRefundedPayer(server) {
  const payer = await server.member({ email: emailOf('payer'), points: 50 });
  const recipient = await server.member({ email: emailOf('recipient') });
  await payer.openRoom(recipient);
  await report(payer, 'profile', recipient.id);
  await leave(recipient);
  await server.signUp(emailOf('recipient+again'));

  await succeed(payer.patch('/me/settings', { paused: true }));
  await updateMember(server.ctx, payer.id, { emailConfirmedAt: server.clock.now() });
  await succeed(payer.post('/me/email/code', { email: emailOf('moved'), password: PASSWORD }));
  const credentials = { email: payer.email, password: PASSWORD, keepSignedIn: true };
  await succeed(server.client().post('/auth/sign-in', credentials));
  return payer;
}

/** Fills a demo test server with what a release's fixture holds, and gives its members. */
export async function buildFixtureData(server) {
  const community = await buildCommunity(server, emailOf);
  const leaver = await server.member({ email: emailOf('leaver'), points: 60 });
  await leaver.openRoom(community.member, { text: 'Goodbye' });
  await server.suspend(leaver);
  await leave(leaver);
  const payer = await addRefundedPayer(server);
  await server.runJobs();
  return { ...community, payer };
}

/** One change of each kind that the journal holds, to follow the fixture's backup. */
export async function changeAfterBackup(server, community) {
  const { member, blocked, moderator, payer, reportId } = community;
  await succeed(member.delete(`/blocks/${blocked.id}`));
  await buy(member, 'local:kept');
  await buy(member, 'local:refunded');
  const refund = { transactionId: 'local:refunded', refundedShare: WHOLE_SHARE, statedAt: null };
  await recordRefundState(server.ctx, 'local', refund);
  const verdict = { action: 'suspend', days: 7 };
  await succeed(moderator.post(`/moderation/reports/${reportId}/resolve`, verdict));
  await setRole(server.ctx, moderator.email, 'member');
  await leave(payer);
}
