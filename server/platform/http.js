import helmet from '@fastify/helmet';
import Fastify from 'fastify';
import { Refusal, notFound, toRefusal } from './errors.js';
import { MAX_JSON_BYTES, REQUEST_TIMEOUT_MS } from './limits.js';

const CONTENT_SECURITY_POLICY = {
  directives: {
    // The web build of the app holds picked photos as blob: and data: addresses.
    imgSrc: ["'self'", 'blob:', 'data:'],
    connectSrc: ["'self'", 'blob:', 'data:'],
    // The demo is served over plain HTTP.
    upgradeInsecureRequests: null,
  },
};

/** Fastify's own complaints about a request, in the contract's terms. */
function fromFastify(error) {
  if (error instanceof Refusal || !(error.statusCode < 500)) return error;
  if (error.statusCode === 413) return new Refusal('too_large', 'The request is too large.');
  if (error.statusCode === 415) return new Refusal('invalid', 'Send the body as application/json.');
  if (['FST_ERR_BAD_URL', 'FST_ERR_MAX_PARAM_LENGTH'].includes(error.code)) return notFound();
  return new Refusal('invalid', 'The request could not be read.');
}

function acceptEmptyJsonBodies(http) {
  const parseJson = http.getDefaultJsonParser('error', 'error');
  http.removeAllContentTypeParsers();
  http.addContentTypeParser('application/json', { parseAs: 'string' }, (request, body, done) => {
    if (body === '') done(null, undefined);
    else parseJson(request, body, done);
  });
}

export function createHttpServer(ctx) {
  function sendError(error, _request, reply) {
    const refusal = toRefusal(ctx, fromFastify(error));
    if (refusal.details.retryAfter) reply.header('retry-after', refusal.details.retryAfter);
    reply.code(refusal.status).type('application/json').send({ error: refusal });
  }

  const http = Fastify({
    bodyLimit: MAX_JSON_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: sendError,
    trustProxy: (_address, hop) => hop < ctx.config.trustedProxies,
  });
  http.register(helmet, { contentSecurityPolicy: CONTENT_SECURITY_POLICY });
  acceptEmptyJsonBodies(http);
  http.decorateRequest('session', null);
  http.setErrorHandler(sendError);
  http.setNotFoundHandler((request, reply) => sendError(notFound(), request, reply));
  return http;
}
