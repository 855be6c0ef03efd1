import { IncomingMessage } from 'node:http';
import Fastify from 'fastify';
import helmet from 'helmet';
import { OperatorError, Refusal, notFound, toRefusal } from './errors.js';
import { MAX_JSON_BYTES, REQUEST_TIMEOUT_MS, STOP_TIMEOUT_MS } from './limits.js';

// Room for every phone to reconnect at once. The system may allow fewer (somaxconn).
const CONNECTION_BACKLOG = 8192;
const IDLE_SWEEP_MS = 20;
const LOOPBACK = /^((::ffff:)?127\.|::1$)/;

const CONTENT_SECURITY_POLICY = {
  directives: {
    // The web build of the app holds picked photos as blob: and data: addresses.
    imgSrc: ["'self'", 'blob:', 'data:'],
    connectSrc: ["'self'", 'blob:', 'data:'],
    // The demo is served over plain HTTP.
    upgradeInsecureRequests: null,
  },
};

const addSecurityHeaders = helmet({ contentSecurityPolicy: CONTENT_SECURITY_POLICY });

/**
 * Node keeps every request with an Upgrade header from the routes once the socket listens for them.
 * Some HTTP clients offer HTTP/2 that way on each request, so only a WebSocket's counts as one.
 */
class RequestWithWebSocketUpgrade extends IncomingMessage {
  set upgrade(isOffered) {
    this.offersUpgrade = isOffered;
  }

  get upgrade() {
    return this.offersUpgrade && this.headers.upgrade?.toLowerCase() === 'websocket';
  }
}

/** Unless TRUST_PROXY says otherwise, a peer on this machine is taken for the site's one proxy. */
const proxiesBehind = (address) => (LOOPBACK.test(address) ? 1 : 0);

const notJson = () => new Refusal('invalid', 'Send the body as application/json.');

/** Fastify's own complaints about a request, in the contract's terms. */
function fromFastify(error) {
  if (error instanceof Refusal || !(error.statusCode < 500)) return error;
  if (error.statusCode === 413) return new Refusal('too_large', 'The request is too large.');
  if (error.statusCode === 415) return notJson();
  if (['FST_ERR_BAD_URL', 'FST_ERR_MAX_PARAM_LENGTH'].includes(error.code)) return notFound();
  return new Refusal('invalid', 'The request could not be read.');
}

/** HTTP clients label an empty body as they please, so its label counts for nothing. */
function acceptJsonOrNothing(http) {
  const parsers = {
    'application/json': http.getDefaultJsonParser('error', 'error'),
    '*': (_request, _body, done) => done(notJson()),
  };
  http.removeAllContentTypeParsers();
  for (const [type, parse] of Object.entries(parsers)) {
    http.addContentTypeParser(type, { parseAs: 'string' }, (request, body, done) => {
      if (body === '') done(null, undefined);
      else parse(request, body, done);
    });
  }
}

/** The route's pattern stands for the address, which can hold a signed link or a search. */
export function describeRequest(request, reply) {
  const route = request.routeOptions.url ?? 'unknown';
  return { method: request.method, route, status: reply.statusCode };
}

function logRequests(ctx, http) {
  // The demo's terminal is for a person, and a load balancer asks for health all day.
  const usualLevel = ctx.config.mode === 'demo' ? 'debug' : 'info';
  http.addHook('onResponse', async (request, reply) => {
    const described = describeRequest(request, reply);
    const level = described.route === '/health' ? 'debug' : usualLevel;
    ctx.log[level]({ ...described, ms: Math.round(reply.elapsedTime) }, 'request');
  });
}

export function createHttpServer(ctx) {
  function sendError(error, _request, reply) {
    const refusal = toRefusal(ctx, fromFastify(error));
    if (refusal.details.retryAfter) reply.header('retry-after', refusal.details.retryAfter);
    reply.code(refusal.status).type('application/json').send({ error: refusal });
  }

  const http = Fastify({
    http: { IncomingMessage: RequestWithWebSocketUpgrade },
    bodyLimit: MAX_JSON_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: sendError,
    // While stopping, a request on an open connection is still served.
    return503OnClosing: false,
    routerOptions: { ignoreTrailingSlash: true },
    trustProxy: (address, hop) => hop < (ctx.config.trustedProxies ?? proxiesBehind(address)),
  });
  http.addHook('onRequest', (request, reply, done) =>
    addSecurityHeaders(request.raw, reply.raw, done),
  );
  acceptJsonOrNothing(http);
  logRequests(ctx, http);
  http.decorateRequest('session', null);
  http.setErrorHandler(sendError);
  http.setNotFoundHandler((request, reply) => sendError(notFound(), request, reply));
  return http;
}

export function cannotListen(error, address) {
  const reason = error.code === 'EADDRINUSE' ? 'the port is in use' : error.message;
  return new OperatorError(`Cannot listen on ${address}: ${reason}.`);
}

/** Gives the address. */
export async function startHttpServer(http, { host, port }) {
  await http.ready();
  return http.listen({ host, port, backlog: CONNECTION_BACKLOG }).catch((error) => {
    throw cannotListen(error, `${host}:${port} (HOST and PORT)`);
  });
}

/** Lets running requests finish, but does not wait long for a caller who has stalled. */
export async function stopHttpServer(http) {
  // A kept-alive connection that is busy now would stay open after its answer.
  const sweep = setInterval(() => http.server.closeIdleConnections(), IDLE_SWEEP_MS);
  const deadline = setTimeout(() => http.server.closeAllConnections(), STOP_TIMEOUT_MS);
  await http.close();
  clearInterval(sweep);
  clearTimeout(deadline);
}
