import { z } from 'zod';
import { count, id, named, time } from '../platform/shapes.js';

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
  createdAt: time,
});
