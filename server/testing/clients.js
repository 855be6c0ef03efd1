import assert from 'node:assert/strict';
import { randomInt, randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { openSocket } from './sockets.js';

export const PASSWORD = 'a long password';

export function makeJpeg({ width = 60, height = 80, background = '#7aa2f7' } = {}) {
  return sharp({ create: { width, height, channels: 3, background } })
    .jpeg()
    .toBuffer();
}

/** Calls the server as the holder of `token`. Each verb gives `{ status, body, headers }`. */
export function createClient(serverUrl, token) {
  async function call(method, path, body, headers = {}) {
    const isBytes = Buffer.isBuffer(body);
    const response = await fetch(serverUrl + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'content-type': isBytes ? 'image/jpeg' : 'application/json' }),
        ...headers,
      },
      body: isBytes ? body : JSON.stringify(body),
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: isJson ? JSON.parse(bytes) : bytes,
    };
  }

  const client = {
    token,
    call,
    get: (path) => call('GET', path),
    post: (...args) => call('POST', ...args),
    put: (...args) => call('PUT', ...args),
    patch: (...args) => call('PATCH', ...args),
    delete: (path) => call('DELETE', path),
    /** The body of a GET that must succeed. */
    read: (path) => succeed(client.get(path)),
    upload: async (context, bytes) =>
      succeed(client.post(`/photos?context=${context}`, bytes ?? (await makeJpeg()))),
    balance: async () => (await client.read('/me')).pointBalance,
    sendFirst: (recipient, fields) =>
      client.post('/rooms/first', {
        recipientId: recipient.id,
        clientId: randomUUID(),
        text: 'Hello',
        ...fields,
      }),
    /** Pays for a first message and gives the room's id. */
    openRoom: async (recipient, fields) =>
      (await succeed(client.sendFirst(recipient, fields))).room.id,
    publish: (fields) =>
      succeed(client.post('/posts', { clientId: randomUUID(), text: 'Today', ...fields })),
    connect: () => openSocket(serverUrl, token),
  };
  return client;
}

export async function succeed(request) {
  const { status, body } = await request;
  assert.ok(status < 300, `Expected success, got ${status} ${JSON.stringify(body)}`);
  return body;
}

/** Asserts that a call was refused with this status and code, and gives the error. */
export async function assertRefused(request, status, code) {
  const response = await request;
  assert.deepEqual([response.status, response.body.error?.code], [status, code]);
  return response.body.error;
}

/** A client for an account that has only signed up. */
export async function signUp(serverUrl, email = `${randomUUID()}@example.com`) {
  const credentials = { email, password: PASSWORD };
  const { token, me } = await succeed(createClient(serverUrl).post('/auth/sign-up', credentials));
  return { ...createClient(serverUrl, token), id: me.id, ...credentials };
}

/** A client for a member with a finished profile, made over HTTP alone. */
export async function join(
  serverUrl,
  { email, birthDate = '1996-05-17', photos = 1, prepare, ...fields } = {},
) {
  const member = await signUp(serverUrl, email);
  await succeed(member.put('/me/birth-date', { birthDate }));
  await prepare?.(member);
  const photoIds = [];
  while (photoIds.length < photos) photoIds.push((await member.upload('profile')).id);
  const profile = {
    nickname: `m${randomInt(10_000_000, 100_000_000)}`,
    gender: 'female',
    regionCode: 'KR-11',
    statusMessage: 'Nice to meet you',
    photoIds,
    ...fields,
  };
  await succeed(member.put('/me/profile', profile));
  return { ...member, ...profile, profile, birthDate };
}
