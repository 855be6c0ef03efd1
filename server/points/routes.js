import { pageQuery } from '../platform/paging.js';
import { listHistory } from './ledger.js';

export const routes = [
  {
    method: 'GET',
    url: '/points/history',
    summary: "The caller's ledger, newest first",
    query: pageQuery,
    handle: (ctx, { me, query }) => listHistory(ctx, me.id, query.cursor),
  },
];
