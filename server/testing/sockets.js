import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import { WebSocket } from 'ws';

const TIMEOUT_MS = 20_000;

/** A socket that keeps every frame it is sent. */
export async function openSocket(serverUrl, token) {
  const socket = new WebSocket(`${serverUrl.replace('http', 'ws')}/socket`, {
    headers: { authorization: `Bearer ${token}` },
  });
  const frames = [];
  const taken = new Set();
  const arrivals = new EventEmitter().setMaxListeners(0);
  socket.on('message', (data) => {
    frames.push(JSON.parse(data));
    arrivals.emit('frame');
  });
  const closed = new Promise((resolve) => socket.once('close', resolve));
  await once(socket, 'open');
  socket.on('error', () => {});

  async function take(matches) {
    const signal = AbortSignal.timeout(TIMEOUT_MS);
    for (;;) {
      const frame = frames.find((candidate) => !taken.has(candidate) && matches(candidate));
      if (frame) {
        taken.add(frame);
        return frame;
      }
      await once(arrivals, 'frame', { signal });
    }
  }

  const send = (frame) => socket.send(JSON.stringify(frame));
  const next = (type) => take((frame) => frame.type === type);

  return {
    socket,
    frames,
    /** Resolves with the close code. */
    closed,
    send,
    /** The earliest frame of this type that no call has taken yet. */
    next,
    /** Sends text, or the given fields, and gives the ack or the rejection. */
    say(roomId, content) {
      const fields = typeof content === 'string' ? { kind: 'text', text: content } : content;
      const frame = { type: 'message.send', roomId, clientId: randomUUID(), ...fields };
      send(frame);
      return take((answer) => answer.clientId === frame.clientId);
    },
    /** The frames of this type, once all that the server has sent so far have arrived. */
    async received(type) {
      send({ type: 'ping' });
      await next('pong');
      return frames.filter((frame) => frame.type === type);
    },
  };
}
