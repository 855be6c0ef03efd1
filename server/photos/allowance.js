import { countAttempt } from '../members/attempts.js';

// A disk gives out whole blocks, so a flood of tiny photos counts for what it really takes.
const BLOCK_KILOBYTES = 4;

const blocksOf = (bytes) => Math.ceil(bytes / (BLOCK_KILOBYTES * 1024));

const kilobytesOf = (sizes) =>
  sizes.reduce((sum, bytes) => sum + blocksOf(bytes) * BLOCK_KILOBYTES, 0);

export const sizesOf = ({ full, thumb }) => [full.length, thumb.length];

/** In one transaction, so that what is refused uses up nothing. */
async function spend(ctx, allowances, memberId, sizes) {
  if (!ctx.config.rateLimitsOn) return;
  await ctx.transaction(async (tx) => {
    for (const allowance of allowances) {
      await countAttempt(tx, [allowance, memberId], kilobytesOf(sizes));
    }
  });
}

// The daily one comes first, so that a refusal gives the longer wait.
export const spendOnUpload = (ctx, memberId, files) =>
  spend(ctx, ['photoKilobytesDaily', 'photoKilobytes'], memberId, sizesOf(files));

/**
 * Gives whether a report's copies of these sizes, in bytes, fit. One on a long chat may need more
 * than an hour's share.
 */
export async function spendOnCopies(ctx, memberId, sizes) {
  try {
    await spend(ctx, ['photoKilobytesDaily'], memberId, sizes);
    return true;
  } catch (error) {
    if (error.code === 'rate_limited') return false;
    throw error;
  }
}
