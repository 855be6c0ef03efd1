import { z } from 'zod';
import { TEXT_RULES } from '../../contract/limits.js';
import { pageQuery, seqParam } from '../platform/paging.js';
import { clientId, id, idParams, optionalParam, text } from '../platform/schemas.js';
import { count, pageOf, runOf } from '../platform/shapes.js';
import { sendFirstMessage } from './firstMessage.js';
import { readHistory, spendMessageBytes } from './messages.js';
import { ROOM_FILTERS, countUnread, leaveRoom, listRooms, readRoom, setFavorite } from './rooms.js';
import { messageShape, roomShape } from './shapes.js';

const historyQuery = z
  .object({ before: seqParam, after: seqParam })
  .refine(({ before, after }) => before === undefined || after === undefined, {
    path: ['after'],
    error: 'cannot be combined with before',
  });

export const routes = [
  {
    method: 'POST',
    url: '/rooms/first',
    summary: 'Send a first message: 201 when it made the room and was charged, else 200',
    rate: 'firstMessage',
    body: z.object({
      recipientId: id,
      clientId,
      text: text(TEXT_RULES.firstMessage),
      postId: id.nullish(),
    }),
    reply: z.object({ room: roomShape, message: messageShape, charged: count, balance: count }),
    otherStatuses: [201],
    async handle(ctx, { me, body, reply }) {
      spendMessageBytes(ctx, me.id, body.text);
      const result = await sendFirstMessage(ctx, { ...body, senderId: me.id });
      if (result.charged > 0) reply.code(201);
      return result;
    },
  },
  {
    method: 'GET',
    url: '/rooms',
    summary: "The caller's rooms, favorites first and then by last message",
    query: pageQuery.extend({
      show: optionalParam(z.enum(Object.keys(ROOM_FILTERS))),
      search: optionalParam(text(TEXT_RULES.search)),
    }),
    reply: pageOf(roomShape),
    handle: (ctx, { me, query }) => listRooms(ctx, me, query),
  },
  {
    method: 'GET',
    url: '/rooms/unread',
    summary: 'The number of unread messages in all rooms',
    reply: z.object({ count }),
    handle: (ctx, { me }) => countUnread(ctx, me.id),
  },
  {
    method: 'GET',
    url: '/rooms/:id',
    summary: 'One room',
    params: idParams,
    reply: roomShape,
    handle: (ctx, { me, params }) => readRoom(ctx, me, params.id),
  },
  {
    method: 'GET',
    url: '/rooms/:id/messages',
    summary: 'Messages before or after a seq, or the newest; oldest first',
    params: idParams,
    query: historyQuery,
    reply: runOf(messageShape),
    handle: (ctx, { me, params, query }) => readHistory(ctx, me.id, params.id, query),
  },
  {
    method: 'PATCH',
    url: '/rooms/:id',
    summary: 'Pin or unpin a room',
    params: idParams,
    body: z.object({ favorite: z.boolean() }),
    reply: roomShape,
    async handle(ctx, { me, params, body }) {
      await setFavorite(ctx, me.id, params.id, body.favorite);
      return readRoom(ctx, me, params.id);
    },
  },
  {
    method: 'POST',
    url: '/rooms/:id/leave',
    summary: "Take a room off the caller's list until its next message",
    status: 204,
    params: idParams,
    handle: (ctx, { me, params }) => leaveRoom(ctx, me.id, params.id),
  },
];
