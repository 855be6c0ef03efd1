import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, MEMBER_RATES, NEW_ACCOUNT_MS } from '../platform/limits.js';
import { assertRefused } from '../testing/index.js';
import { report, sendReport } from '../testing/reports.js';
import { readAll, serverForFile } from '../testing/suite.js';

const server = serverForFile({ env: { RATE_LIMITS: 'on' } });

/** How many of these members the reporter may report before being told to wait. */
async function countAccepted(reporter, subjects) {
  for (const [count, { id }] of subjects.entries()) {
    const { status, body } = await sendReport(reporter, 'profile', id);
    if (status === 201) continue;
    assert.equal(body.error.code, 'rate_limited');
    return count;
  }
  return subjects.length;
}

test('an account may report 30 members a day, a new one 10, and new ones at an address 60', async () => {
  const [old, ...subjects] = await server.members(36);
  server.clock.advance(NEW_ACCOUNT_MS);
  const newAccounts = await server.members(7);
  assert.equal(await countAccepted(old, subjects), 30);

  // Each takes whoever is still on the grid, since three reports hide a profile.
  const accepted = [];
  for (const reporter of newAccounts) {
    const shown = await readAll(reporter, '/profiles');
    accepted.push(await countAccepted(reporter, shown.toReversed()));
  }
  assert.deepEqual(accepted, [10, 10, 10, 10, 10, 10, 0]);
});

test("a room's partner, and a member reported that day, can be reported past the limit", async () => {
  server.clock.advance(DAY);
  const [reporter, partner, ...subjects] = await server.members(13, { points: 50 });
  await partner.openRoom(reporter);
  assert.equal(await countAccepted(reporter, subjects), 10);

  await report(reporter, 'profile', partner.id);
  await report(reporter, 'photo', subjects[0].photoIds[0]);
  server.clock.advance(DAY);
  await report(reporter, 'profile', subjects.at(-1).id);
});

test('a member who reports too fast is told to wait', async () => {
  const reporter = await server.member();
  for (let sent = 0; sent < MEMBER_RATES.report.burst; sent += 1) {
    await assertRefused(sendReport(reporter, 'post', 'gone'), 404, 'not_found');
  }
  await assertRefused(sendReport(reporter, 'post', 'gone'), 429, 'rate_limited');
});
