import { appEvents } from './appEvents';
import { reportServerReachable } from './connectivity';
import { serverAddress } from './serverAddress';
import { sendJson, sendJpeg } from './transport';

/** What a proxy answers, in its own words, when the server behind it is down. */
const GATEWAY_STATUSES = [502, 503, 504];
const CODE_BY_BARE_STATUS = { 413: 'too_large', 429: 'rate_limited' };

/**
 * `code` is one of the contract's error codes, or one of the app's own:
 *   offline        the server could not be reached, or did not answer in time
 *   unanswered     nobody knows whether the request took effect; see lostReply.js
 *   session_ended  the member who asked has been signed out since; there is nothing to show
 */
export class ApiError extends Error {
  constructor({ code, message, field, reason, match, until, retryAfter }) {
    super(message ?? code);
    this.name = 'ApiError';
    Object.assign(this, { code, field, reason, match, until, retryAfter });
  }
}

let session = null;

/** The session hands over `{ token, onUnauthorized }` when it starts, and null when it ends. */
export function setApiSession(nextSession) {
  session = nextSession;
}

/** For the socket's handshake. Null when signed out. */
export function sessionToken() {
  return session?.token ?? null;
}

/** For the socket, when the server closes it because `token` is no longer good. */
export function reportTokenRefused(token) {
  if (session?.token === token) session.onUnauthorized();
}

/**
 * Has the server end the current session, and with it this phone's pushes. With no answer it is
 * asked again each time the connection returns, for as long as the app stays open.
 */
export function revokeSession() {
  if (!session) return;
  const url = serverUrl('/auth/sign-out');
  const options = { method: 'POST', headers: headersFor(session) };
  const stopAsking = appEvents.on('reconnected', ask);

  async function ask() {
    const { error } = readReply(await sendJson(url, options).catch(() => null));
    if (!error || error.code === 'unauthorized') stopAsking();
    return error;
  }

  // Only the first failure counts as offline. Were a retry's to, the next reply to any other
  // request would count as a returning connection and start another retry, without end.
  ask().then((error) => {
    if (error?.code === 'offline') reportServerReachable(false);
  });
}

function headersFor(asker) {
  return asker ? { Authorization: `Bearer ${asker.token}` } : {};
}

/** The full address of a path on the server, such as a photo's link. */
export function serverUrl(path) {
  return `${serverAddress()}${path}`;
}

function withQuery(path, query = {}) {
  const pairs = Object.entries(query)
    .filter(([, value]) => value !== null && value !== undefined && value !== '')
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`);
  if (pairs.length === 0) return path;
  return `${path}?${pairs.join('&')}`;
}

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/** Gives `{ value }` or `{ error }` for a reply, which may be a proxy's or a Wi-Fi login page's. */
function readReply(reply) {
  if (!reply) return { error: { code: 'offline' } };
  if (reply.status === 204) return { value: null };
  const body = parseJson(reply.text);
  if (reply.status < 300) return body ? { value: body } : { error: { code: 'offline' } };
  if (body?.error?.code) return { error: body.error };
  if (GATEWAY_STATUSES.includes(reply.status)) return { error: { code: 'offline' } };
  return { error: { code: CODE_BY_BARE_STATUS[reply.status] ?? 'internal' } };
}

async function request(send, path, options) {
  const asker = session;
  const headers = headersFor(asker);
  const reply = await send(serverUrl(path), { ...options, headers }).catch(() => null);
  const { value, error } = readReply(reply);

  reportServerReachable(error?.code !== 'offline');
  if (asker && asker !== session) throw new ApiError({ code: 'session_ended' });
  if (!error) return value;
  if (error.code === 'unauthorized') asker?.onUnauthorized();
  throw new ApiError(error);
}

/** Each call gives the reply's JSON (null for 204), or throws an ApiError. */
export const api = {
  /** Query values that are null, undefined or '' are left out. */
  get: (path, query) => request(sendJson, withQuery(path, query), { method: 'GET' }),
  post: (path, body) => request(sendJson, path, { method: 'POST', body }),
  put: (path, body) => request(sendJson, path, { method: 'PUT', body }),
  patch: (path, body) => request(sendJson, path, { method: 'PATCH', body }),
  delete: (path) => request(sendJson, path, { method: 'DELETE' }),
  postJpeg: (path, bytes, onProgress) => request(sendJpeg, path, { bytes, onProgress }),
};
