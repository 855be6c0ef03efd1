import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import { test } from 'node:test';
import { recordRefundState } from '../points/refunds.js';
import { WHOLE_SHARE } from '../points/stores/storeApi.js';
import { createClient, succeed } from '../testing/index.js';
import { folderFor, serverFor } from '../testing/operating.js';

test('the metrics count refunds of spent points, and entries that wait for the journal', async (t) => {
  const JOURNAL_DIR = await folderFor(t);
  const server = await serverFor(t, { env: { METRICS_PORT: '0', JOURNAL_DIR } });
  const [buyer, partner] = await server.members(2);
  const receipt = 'local:one';
  await succeed(buyer.post('/points/verify', { store: 'local', sku: 'points_100', receipt }));
  await buyer.openRoom(partner);
  await fs.rm(JOURNAL_DIR, { recursive: true });

  const refund = { transactionId: receipt, refundedShare: WHOLE_SHARE, statedAt: null };
  await recordRefundState(server.ctx, 'local', refund);

  const logged = server.logLines.map((line) => JSON.parse(line));
  const { port } = logged.find(({ msg }) => msg === 'serving metrics');
  const metrics = String(await createClient(`http://127.0.0.1:${port}`).read('/metrics'));
  assert.match(metrics, /^profile_chat_refund_shortfalls_total 1$/m);
  assert.match(metrics, /^profile_chat_refund_shortfall_points_total 50$/m);
  assert.match(metrics, /^profile_chat_journal_entries_waiting 1$/m);
});
