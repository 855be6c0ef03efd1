import { setTimeout as sleep } from 'node:timers/promises';
import { WebSocket } from 'ws';

const LONGEST_DELAY_MS = { frame: 6, request: 30 };
/** The chance of each fault, for each frame or request. */
const CHANCE = { lostMessage: 0.004, cut: 0.0006, deadLine: 0.0003, lostRequest: 0.04 };
// Only these are lost one by one. On a line that stays up, nothing would bring back the others.
const RETRIED_FRAMES = ['message.send', 'message.ack'];

const offline = () => Object.assign(new Error('The request was lost'), { code: 'offline' });

/** Leaves out absent values, as the app's own client does. */
function queryString(query = {}) {
  return new URLSearchParams(Object.entries(query).filter(([, value]) => (value ?? null) !== null));
}

/**
 * One device's way to the server, which delays, drops and cuts while `weather.isStormy`.
 * `weather.faults` counts what was done.
 */
export function createFaultyLink({ client, serverUrl, random, weather }) {
  function strikes(fault) {
    const doesStrike = weather.isStormy && random.chance(CHANCE[fault]);
    if (doesStrike) weather.faults[fault] = (weather.faults[fault] ?? 0) + 1;
    return doesStrike;
  }
  const delayMs = (kind) => (weather.isStormy ? random.between(0, LONGEST_DELAY_MS[kind]) : 0);

  async function oneWay() {
    await sleep(delayMs('request'));
    if (strikes('lostRequest')) throw offline();
  }

  async function request(method, path, body) {
    await oneWay();
    const reply = await client.call(method, path, body).catch(() => null);
    await oneWay();
    if (!reply) throw offline();
    if (reply.status >= 300) throw Object.assign(new Error(path), reply.body.error);
    return reply.body;
  }

  function connect() {
    const headers = { authorization: `Bearer ${client.token}` };
    const socket = new WebSocket(`${serverUrl.replace('http', 'ws')}/socket`, { headers });
    let isDead = false;

    /** One direction, which keeps its order as TCP does. */
    function createLane() {
      let last = Promise.resolve();
      return (deliver, json) => {
        if (strikes('deadLine')) isDead = true;
        if (strikes('cut')) socket.terminate();
        const mayBeLost = json && RETRIED_FRAMES.includes(JSON.parse(json).type);
        if (isDead || (mayBeLost && strikes('lostMessage'))) return;
        last = Promise.all([last, sleep(delayMs('frame'))]).then(deliver);
      };
    }
    const [up, down] = [createLane(), createLane()];
    const end = {
      send: (json) => up(() => socket.send(json), json),
      // What is already on its way still arrives, perhaps after frames of the next socket.
      close: () => setTimeout(() => socket.terminate(), 2 * LONGEST_DELAY_MS.frame),
    };
    socket.on('open', () => down(() => end.onopen()));
    socket.on('message', (data) => down(() => end.onmessage({ data: `${data}` }), data));
    socket.on('close', (code) => down(() => end.onclose({ code })));
    socket.on('error', () => {});
    return end;
  }

  return {
    connect,
    api: {
      get: (path, query) => request('GET', `${path}?${queryString(query)}`),
      patch: (path, body) => request('PATCH', path, body),
    },
  };
}
