import { z } from 'zod';
import { MAX_POST_PHOTOS, TEXT_RULES } from '../../contract/limits.js';
import { pageQuery } from '../platform/paging.js';
import { clientId, distinctIds, id, idParams, optionalParam, text } from '../platform/schemas.js';
import { pageOf } from '../platform/shapes.js';
import { screenText } from '../screening/screenText.js';
import { deletePost, listPosts, publishPost, readPost } from './posts.js';
import { postShape } from './shapes.js';

const newPost = z
  .object({
    clientId,
    text: text(TEXT_RULES.post).default(''),
    photoIds: distinctIds(0, MAX_POST_PHOTOS).default([]),
  })
  .refine((post) => post.text !== '' || post.photoIds.length > 0, {
    path: ['text'],
    error: 'a post needs text or a photo',
    params: { problem: 'empty' },
  });

export const routes = [
  {
    method: 'GET',
    url: '/posts',
    summary: "The board, or one author's posts, newest first",
    query: pageQuery.extend({ author: optionalParam(id) }),
    reply: pageOf(postShape),
    handle(ctx, { me, query }) {
      // Each opened profile asks for its member's latest posts, which lead to nobody else.
      const isForProfile = query.author && !query.cursor;
      const rates = isForProfile ? [] : ['listPage', 'listPageDaily'];
      for (const rate of rates) ctx.rateLimiter.spend(rate, me.id);
      return listPosts(ctx, me, query);
    },
  },
  {
    method: 'GET',
    url: '/posts/:id',
    summary: 'One post',
    params: idParams,
    reply: postShape,
    handle: (ctx, { me, params }) => readPost(ctx, me, params.id),
  },
  {
    method: 'POST',
    url: '/posts',
    summary: 'Publish a post; a repeat gives the same one',
    status: 201,
    body: newPost,
    reply: postShape,
    async handle(ctx, { me, body }) {
      const refusal = screenText('text', body.text);
      if (refusal) throw refusal;
      return readPost(ctx, me, await publishPost(ctx, me.id, body));
    },
  },
  {
    method: 'DELETE',
    url: '/posts/:id',
    summary: "Delete one's own post",
    status: 204,
    params: idParams,
    handle: (ctx, { me, params }) => deletePost(ctx, me.id, params.id),
  },
];
