import { notFound } from './errors.js';
import { parseInput } from './schemas.js';

function parseParams(schema, params) {
  const result = schema.safeParse(params);
  if (!result.success) throw notFound();
  return result.data;
}

/**
 * Serves a route, which a feature declares as:
 *
 *   method, url, summary
 *   access               'public', 'session', 'ready' (the default: a finished profile) or 'moderator'
 *   params, query, body  zod schemas
 *   bodyType             the media type of a body that is not JSON
 *   status               of success, 200 unless given; `otherStatuses` lists any more
 *   reply                the reply's shape, or its media type if it is not JSON; none for a 204
 *   rate                 one or more kinds in MEMBER_RATES, spent beside the one for every request
 *   setUp(scope)         gives the route body parsers or hooks of its own
 *   handle(ctx, { me, session, params, query, body, request, reply })
 *
 * `authenticate(ctx, access, request)` gives the caller's session or throws. It runs before the body is read.
 */
export function mountRoute(ctx, http, route, authenticate) {
  const { method, url, access = 'ready', status = 200 } = route;
  const rates = ['request', route.rate ?? []].flat();

  async function onRequest(request, reply) {
    reply.header('cache-control', 'no-store');
    if (access === 'public') return;
    request.session = await authenticate(ctx, access, request);
    rates.forEach((rate) => ctx.rateLimiter.spend(rate, request.session.member.id));
  }

  async function handler(request, reply) {
    reply.code(status);
    const result = await route.handle(ctx, {
      request,
      reply,
      session: request.session,
      me: request.session?.member,
      params: route.params && parseParams(route.params, request.params),
      query: route.query && parseInput(route.query, request.query),
      body: route.body && parseInput(route.body, request.body ?? {}),
    });
    return reply.send(status === 204 ? undefined : result);
  }

  http.register(async (scope) => {
    await route.setUp?.(scope, ctx);
    scope.route({ method, url, onRequest, handler });
  });
}
