import { z } from 'zod';
import { FRAME } from '../../contract/events.js';
import { TEXT_RULES } from '../../contract/limits.js';
import { recordActivity } from '../members/activity.js';
import { isoTime } from '../platform/clock.js';
import { invalid, toRefusal } from '../platform/errors.js';
import { newId } from '../platform/ids.js';
import { clientId, id, parseInput, text } from '../platform/schemas.js';
import { spendMessageBytes } from './messages.js';
import { screenUnlessAnswered } from './screening.js';
import { writeToRoom } from './writes.js';

const messageFrame = z.discriminatedUnion('kind', [
  z.object({ roomId: id, clientId, kind: z.literal('text'), text: text(TEXT_RULES.message) }),
  z.object({ roomId: id, clientId, kind: z.literal('photo'), photoId: id }),
]);
const readFrame = z.object({ roomId: id, messageId: id });

function write(ctx, connection, request) {
  return writeToRoom(
    ctx,
    Object.assign(request, { memberId: connection.memberId, socketId: connection.id }),
  );
}

async function sendMessage(ctx, connection, frame) {
  try {
    ctx.rateLimiter.spend('message', connection.memberId);
    recordActivity(ctx, connection.visitor);
    const draft = parseInput(messageFrame, frame);
    spendMessageBytes(ctx, connection.memberId, draft.text);
    draft.objection = screenUnlessAnswered(ctx, draft);
    // Made here, since SQLite's one writer stands idle while a transaction computes.
    draft.id = newId();
    const message = await write(ctx, connection, draft);
    return {
      type: FRAME.messageAck,
      clientId: message.clientId,
      id: message.id,
      roomId: message.roomId,
      seq: message.seq,
      createdAt: isoTime(message.createdAt),
    };
  } catch (error) {
    // Without a usable clientId the app could not tell which message was refused.
    if (!clientId.safeParse(frame.clientId).success) throw error;
    return {
      type: FRAME.messageRejected,
      clientId: frame.clientId,
      roomId: id.safeParse(frame.roomId).data ?? null,
      error: toRefusal(ctx, error),
    };
  }
}

/** The ack tells the app from when on a room's unread count includes this read. */
async function markRead(ctx, connection, frame) {
  const read = parseInput(readFrame, frame);
  await write(ctx, connection, read);
  return { type: FRAME.receiptAck, roomId: read.roomId };
}

function readJson(data, isBinary) {
  if (isBinary) throw invalid(undefined, 'A frame must be text.');
  try {
    return JSON.parse(data);
  } catch {
    throw invalid(undefined, 'A frame must be JSON.');
  }
}

/** Acts on one frame from the app, and gives the frame to answer with. Never rejects. */
export async function answerFrame(ctx, connection, data, isBinary) {
  try {
    const frame = readJson(data, isBinary);
    switch (frame?.type) {
      case FRAME.messageSend:
        return await sendMessage(ctx, connection, frame);
      case FRAME.receiptRead:
        return await markRead(ctx, connection, frame);
      case FRAME.ping:
        return { type: FRAME.pong };
      default:
        throw invalid('type', 'type: is not a frame that the server takes');
    }
  } catch (error) {
    return { type: FRAME.error, error: toRefusal(ctx, error) };
  }
}
