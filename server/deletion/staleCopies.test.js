import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import fc from 'fast-check';
import { createAccount, eraseIdentity, setBirthDate } from '../members/accounts.js';
import { SQLITE_FILE } from '../platform/database/dialects.js';
import { saveProfile } from '../profiles/editing.js';
import { onPostgres } from '../testing/index.js';
import { serverForTest } from '../testing/suite.js';

const MEMBERS = 1000;
const SIGN_UPS_AT_ONCE = 4;

async function countMembersNamedInFile({ ctx, settings }) {
  await ctx.dialect.scrubDeletedRows(ctx.db);
  const bytes = await fs.readFile(path.join(settings.DATA_DIR, SQLITE_FILE), 'latin1');
  return new Set(bytes.match(/\(member \d+\)/g)).size;
}

/** Overlapping sign-ups, whose rows grow side by side and make SQLite split and rebuild pages. */
async function signUpCrowd(tx) {
  const lengths = fc.sample(fc.noBias(fc.nat(45)), { seed: 5, numRuns: MEMBERS });
  const ids = [];
  for (let index = 0; index < MEMBERS + SIGN_UPS_AT_ONCE; index += 1) {
    if (index < MEMBERS) {
      const email = `${lengths[index]}(member ${index})@example.com`;
      ids.push((await createAccount(tx, { email, passwordHash: 'x'.repeat(97) })).id);
    }
    const earlier = index - SIGN_UPS_AT_ONCE;
    if (earlier < 0) continue;
    await setBirthDate(tx, ids[earlier], '1990-01-01');
    await saveProfile(tx, ids[earlier], {
      nickname: `(member ${earlier})`,
      statusMessage: `(member ${earlier})${'말'.repeat(lengths[earlier])}`,
      gender: 'male',
      regionCode: 'KR-11',
      photoIds: [],
    });
  }
  return ids;
}

test("no stale copy of an identity lingers in SQLite's pages", { skip: onPostgres }, async (t) => {
  const server = await serverForTest(t);
  const ids = await server.ctx.transaction(signUpCrowd);
  assert.equal(await countMembersNamedInFile(server), MEMBERS);

  await server.ctx.transaction(async (tx) => {
    for (const id of ids) await eraseIdentity(tx, { id });
  });

  assert.equal(await countMembersNamedInFile(server), 0);
});
