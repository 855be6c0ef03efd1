import { once } from 'node:events';
import { createServer } from 'node:http';
import { Counter, Gauge, Histogram, Registry, collectDefaultMetrics } from 'prom-client';
import { createConnections } from '../chat/connections.js';
import { countQueued } from '../journal/append.js';
import { waitAtMost } from '../photos/stores/index.js';
import { cannotListen, describeRequest } from '../platform/http.js';
import { SECOND } from '../platform/limits.js';

const LOOPBACK = '127.0.0.1';

function createMetrics(ctx) {
  const registry = new Registry();
  const named = (name, help) => ({ name: `profile_chat_${name}`, help, registers: [registry] });
  collectDefaultMetrics({ register: registry });
  return {
    registry,
    requests: new Histogram({
      ...named('http_request_duration_seconds', 'Time taken to answer a request.'),
      labelNames: ['method', 'route', 'status'],
      buckets: [0.005, 0.025, 0.1, 0.5, 2.5, 10],
    }),
    messages: new Counter(named('messages_stored_total', 'Chat messages that were committed.')),
    gaps: new Counter(named('event_gaps_total', 'Times that events may have been missed.')),
    shortfalls: new Counter(
      named('refund_shortfalls_total', 'Store refunds of points that had been spent already.'),
    ),
    shortfallPoints: new Counter(
      named('refund_shortfall_points_total', 'Points that those refunds could not take back.'),
    ),
    waitingEntries: new Gauge({
      ...named('journal_entries_waiting', 'Changes that are stored but not yet in the journal.'),
      async collect() {
        // The other metrics are needed most while the database is down.
        this.set(
          await waitAtMost(
            SECOND,
            countQueued(ctx).catch(() => NaN),
            NaN,
          ),
        );
      },
    }),
    sockets: new Gauge({
      ...named('open_sockets', "Members' sockets that are open on this server."),
      collect() {
        this.set(ctx.instance(createConnections).all().length);
      },
    }),
  };
}

const isOn = (ctx) => ctx.config.metricsPort !== undefined;

export function countMessages(tx, deliveries) {
  if (isOn(tx)) tx.afterCommit(() => tx.instance(createMetrics).messages.inc(deliveries.length));
}

export function countShortfall(tx, { points }) {
  if (!isOn(tx)) return;
  tx.afterCommit(() => {
    const { shortfalls, shortfallPoints } = tx.instance(createMetrics);
    shortfalls.inc();
    shortfallPoints.inc(points);
  });
}

/** Serves Prometheus on a loopback port of its own, so that no proxy rule can expose it. */
export async function attachMetrics(ctx, http) {
  if (!isOn(ctx)) return;
  const { registry, requests, gaps } = ctx.instance(createMetrics);
  ctx.events.onGap(() => gaps.inc());
  http.addHook('onResponse', async (request, reply) => {
    requests.observe(describeRequest(request, reply), reply.elapsedTime / SECOND);
  });

  const server = createServer(async (request, response) => {
    if (request.url !== '/metrics') return response.writeHead(404).end();
    response.setHeader('content-type', registry.contentType).end(await registry.metrics());
  });
  const { metricsPort } = ctx.config;
  await once(server.listen(metricsPort, LOOPBACK), 'listening').catch((error) => {
    throw cannotListen(error, `${LOOPBACK}:${metricsPort} (METRICS_PORT)`);
  });
  ctx.log.info({ port: server.address().port }, 'serving metrics');
  http.addHook('onClose', async () => server.close().closeAllConnections());
}
