import { randomUUID } from 'node:crypto';
import { succeed } from './clients.js';

/**
 * Has four new members of a demo test server use every feature once, and gives who and what they
 * made. `member` shares a room with `partner`, and has blocked `blocked`.
 */
export async function buildCommunity(server, emailOf = () => undefined) {
  const join = (name, fields) => server.member({ email: emailOf(name), ...fields });
  const member = await join('member', { nickname: '민지', points: 20, photos: 2 });
  const partner = await join('partner', { nickname: 'Joon', gender: 'male', regionCode: 'KR-26' });
  const blocked = await join('blocked', { nickname: 'Blocked' });
  const moderator = await join('moderator', { nickname: 'Moderator', role: 'moderator' });

  const receipt = { store: 'local', sku: 'points_100', receipt: `local:${randomUUID()}` };
  await succeed(member.post('/points/verify', receipt));
  await succeed(member.put('/me/device-token', { token: randomUUID(), platform: 'android' }));
  await succeed(member.put(`/blocks/${blocked.id}`));
  const postPhoto = await partner.upload('post');
  const post = await partner.publish({ text: '오늘의 바다', photoIds: [postPhoto.id] });

  const roomId = await member.openRoom(partner, { text: '안녕하세요', postId: post.id });
  const socket = await partner.connect();
  await socket.say(roomId, 'Nice to meet you 😀');
  const chatPhoto = await partner.upload('chat');
  const message = await socket.say(roomId, { kind: 'photo', photoId: chatPhoto.id });
  socket.send({ type: 'receipt.read', roomId, messageId: message.id });
  await socket.say(roomId, 'See you');
  socket.socket.close();
  await succeed(member.patch(`/rooms/${roomId}`, { favorite: true }));

  const report = (targetType, targetId) =>
    succeed(member.post('/reports', { targetType, targetId, reason: 'spam', note: 'An advert' }));
  const dismissed = await report('post', post.id);
  const resolve = `/moderation/reports/${dismissed.id}/resolve`;
  await succeed(moderator.post(resolve, { action: 'dismiss' }));
  const [decision] = (await moderator.read('/moderation/decisions')).items;
  const openReport = await report('profile', partner.id);

  return {
    member,
    partner,
    blocked,
    moderator,
    roomId,
    postId: post.id,
    messageId: message.id,
    photoId: chatPhoto.id,
    reportId: openReport.id,
    decisionId: decision.id,
  };
}
