import { succeed } from './clients.js';
import { readAll } from './suite.js';

export const sendReport = (reporter, targetType, targetId, fields) =>
  reporter.post('/reports', { targetType, targetId, reason: 'spam', ...fields });

/** Files a report that must be taken, and gives its id. */
export const report = async (...args) => (await succeed(sendReport(...args))).id;

/** Has each of these members report one target in turn, and gives the first report's id. */
export async function reportByAll(reporters, ...target) {
  const ids = [];
  for (const reporter of reporters) ids.push(await report(reporter, ...target));
  return ids[0];
}

/** A client for a new moderator, with the console's calls. */
export async function addModerator(server) {
  const client = await server.member({ role: 'moderator' });
  const queue = (query = '') => readAll(client, `/moderation/reports?${query}`);
  const decisions = () => readAll(client, '/moderation/decisions');
  const resolve = (reportId, action, days, shown) =>
    client.post(`/moderation/reports/${reportId}/resolve`, { action, days, ...shown });
  return {
    ...client,
    queue,
    decisions,
    resolve,
    entryFor: async (targetId) => (await queue()).find((entry) => entry.targetId === targetId),
    /** Makes a decision that must be taken, and gives its id. */
    async decide(...verdict) {
      await succeed(resolve(...verdict));
      return (await client.read('/moderation/decisions')).items[0].id;
    },
    undo: (decisionId) => succeed(client.post(`/moderation/decisions/${decisionId}/undo`)),
  };
}
