import assert from 'node:assert/strict';
import { test } from 'node:test';
import { TEXT_RULES } from '../../contract/limits.js';
import { MAX_BYTES_PER_CHARACTER } from '../../contract/text.js';
import { countAttempt } from '../members/attempts.js';
import { ATTEMPT_LIMITS, DAY, HOUR, MEMBER_RATES } from '../platform/limits.js';
import { assertRefused, makeJpeg } from '../testing/index.js';
import { addModerator, report } from '../testing/reports.js';
import { serverForFile } from '../testing/suite.js';

const server = serverForFile({ env: { RATE_LIMITS: 'on' } });

// Each of a tiny photo's two files counts as one block.
const TINY_PHOTO_KILOBYTES = 8;

/** Leaves a member who has uploaded one photo room for `photos` more. */
function leaveRoomFor(photos, member, allowance) {
  const used = ATTEMPT_LIMITS[allowance].attempts - (photos + 1) * TINY_PHOTO_KILOBYTES;
  return countAttempt(server.ctx, [allowance, member.id], used);
}

for (const [allowance, windowMs] of [
  ['photoKilobytes', HOUR],
  ['photoKilobytesDaily', DAY],
]) {
  test(`uploads past ${allowance} wait for its window to end`, async () => {
    const [member, other] = await server.members(2);
    await leaveRoomFor(1, member, allowance);
    await member.upload('chat');

    const refused = member.post('/photos?context=chat', await makeJpeg());
    const { retryAfter } = await assertRefused(refused, 429, 'rate_limited');

    assert.ok(retryAfter * 1000 > windowMs * 0.9 && retryAfter * 1000 <= windowMs);
    await other.upload('chat');
    server.clock.advance(windowMs);
    await member.upload('chat');
  });
}

test("a report past its reporter's allowance is filed with the copies that fit", async () => {
  const moderator = await addModerator(server);
  const [reporter, subject] = [await server.member(), await server.member({ photos: 3 })];
  await leaveRoomFor(2, reporter, 'photoKilobytesDaily');

  await report(reporter, 'profile', subject.id);

  assert.equal((await moderator.entryFor(subject.id)).preview.photos.length, 2);
});

test("a report past its reporter's allowance copies only the newest message", async () => {
  const moderator = await addModerator(server);
  const [reporter, subject] = await server.members(2, { points: 50 });
  const roomId = await subject.openRoom(reporter, { text: 'First' });
  await (await subject.connect()).say(roomId, 'Newest');
  async function reportAndReadCopies() {
    const reportId = await report(reporter, 'profile', subject.id);
    const { preview } = await moderator.entryFor(subject.id);
    await moderator.decide(reportId, 'dismiss');
    return preview.messages.map(({ text }) => text);
  }
  // Room for one report: the subject's photo, and a block of text.
  await leaveRoomFor(1.5, reporter, 'photoKilobytesDaily');

  assert.deepEqual(await reportAndReadCopies(), ['First', 'Newest']);
  assert.deepEqual(await reportAndReadCopies(), ['Newest']);
});

test('the allowances keep an account under 300 MB in any 24 hours', () => {
  // Such a span can take in the end of one window and the start of the next.
  const photoBytes = 2 * ATTEMPT_LIMITS.photoKilobytesDaily.attempts * 1024;
  const mostInADay = ({ burst, perSecond }) => burst + (perSecond * DAY) / 1000;
  const mostBytesOf = (text) => TEXT_RULES[text].max * MAX_BYTES_PER_CHARACTER;
  // Past the allowance a report still keeps its note, its target's text and one message.
  const reportBytes =
    mostInADay(MEMBER_RATES.report) * (mostBytesOf('reportNote') + 2 * mostBytesOf('message'));
  const postBytes = mostInADay(MEMBER_RATES.post) * mostBytesOf('post');
  assert.ok(photoBytes + mostInADay(MEMBER_RATES.messageBytes) + reportBytes + postBytes < 300e6);
});
