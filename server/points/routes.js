import { pageQuery } from '../platform/paging.js';
import { pageOf } from '../platform/shapes.js';
import { listHistory } from './ledger.js';
import { ledgerEntryShape } from './shapes.js';

export const routes = [
  {
    method: 'GET',
    url: '/points/history',
    summary: "The caller's ledger, newest first",
    query: pageQuery,
    reply: pageOf(ledgerEntryShape),
    handle: (ctx, { me, query }) => listHistory(ctx, me.id, query.cursor),
  },
];
