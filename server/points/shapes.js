import { z } from 'zod';
import { personShape } from '../members/shapes.js';
import { count, id, named, time } from '../platform/shapes.js';
import { ROOM_REFUND_CAUSES } from './ledger.js';

export const productShape = named('Product', {
  id,
  storeSku: z.string(),
  points: count,
  priceLabel: z.string(),
});

export const ledgerEntryShape = named('LedgerEntry', {
  id,
  delta: z.int(),
  reason: z.enum(['purchase', 'first_message', 'refund', 'admin']),
  cause: z.enum(['store', 'store_reversed', ...ROOM_REFUND_CAUSES]).nullable(),
  roomId: id.nullable(),
  partner: personShape.nullable(),
  createdAt: time,
});
