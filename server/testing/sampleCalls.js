import assert from 'node:assert/strict';
import { routesOf } from '../operator/openapi.js';
import { makeJpeg } from './clients.js';
import { sampleAccountCalls } from './mail.js';

const jws = (payload) => `e30.${Buffer.from(JSON.stringify(payload)).toString('base64url')}.x`;

/** A call to each route with a JSON reply, as `[client, path, body]`; a plain GET needs none. */
async function sampleCalls(server, community) {
  const { member, partner, moderator, roomId, postId, photoId, reportId } = community;
  const credentials = { email: 'new@example.com', password: member.password };
  return {
    ...(await sampleAccountCalls(server)),
    'POST /auth/sign-up': [server.client(), '/auth/sign-up', credentials],
    'POST /auth/sign-in': [server.client(), '/auth/sign-in', member],
    'POST /auth/deleted': [
      server.client(),
      '/auth/deleted',
      { memberId: member.id, purchaseAccountId: 'another' },
    ],
    'PUT /me/birth-date': [member, '/me/birth-date', member],
    'PUT /me/profile': [member, '/me/profile', member.profile],
    'PATCH /me/settings': [member, '/me/settings', { pushOn: false }],
    'POST /photos': [member, '/photos?context=chat', await makeJpeg()],
    'GET /photos/:id': [member, `/photos/${photoId}`],
    'GET /profiles/:id': [member, `/profiles/${partner.id}`],
    'GET /posts/:id': [member, `/posts/${postId}`],
    'POST /posts': [member, '/posts', { clientId: 'post', text: 'Today' }],
    'POST /rooms/first': [
      member,
      '/rooms/first',
      { recipientId: moderator.id, clientId: 'first', text: 'Hello' },
    ],
    'GET /rooms/:id': [member, `/rooms/${roomId}`],
    'PATCH /rooms/:id': [member, `/rooms/${roomId}`, { favorite: false }],
    'GET /rooms/:id/messages': [member, `/rooms/${roomId}/messages`],
    'POST /points/verify': [
      member,
      '/points/verify',
      { store: 'local', sku: 'points_100', receipt: 'local:sample' },
    ],
    'POST /points/apple-notifications': [
      server.client(),
      '/points/apple-notifications',
      { signedPayload: jws({ notificationType: 'TEST' }) },
    ],
    'POST /reports': [
      partner,
      '/reports',
      { targetType: 'profile', targetId: member.id, reason: 'other' },
    ],
    'GET /moderation/targets/:id/reports': [moderator, `/moderation/targets/${postId}/reports`],
    'GET /moderation/reports/:id/messages': [moderator, `/moderation/reports/${reportId}/messages`],
  };
}

/**
 * Calls each route that has a JSON reply with real ids, and fails unless it succeeds. Gives
 * `{ route, name, body }` for every route with a reply of any kind.
 */
export async function callEveryRoute(server, community) {
  const samples = await sampleCalls(server, community);
  async function call(route, name) {
    const usualCaller = route.access === 'moderator' ? community.moderator : community.member;
    const [client, path, sent] = samples[name] ?? [usualCaller, route.url];
    const { status, body } = await client.call(route.method, path, sent);
    const successes = [route.status ?? 200, ...(route.otherStatuses ?? [])];
    assert.ok(successes.includes(status), `${name}: ${JSON.stringify(body)}`);
    return body;
  }

  const answers = [];
  for (const route of routesOf(server.ctx).filter(({ status }) => status !== 204)) {
    const name = `${route.method} ${route.url}`;
    const body = typeof route.reply === 'string' ? null : await call(route, name);
    answers.push({ route, name, body });
  }
  return answers;
}
