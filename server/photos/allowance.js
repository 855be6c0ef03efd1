import { countAttempt } from '../members/attempts.js';

// A disk gives out whole blocks, so a flood of tiny photos counts for what it really takes.
const BLOCK_KILOBYTES = 4;

const kilobytesOf = (file) => Math.ceil(file.length / (BLOCK_KILOBYTES * 1024)) * BLOCK_KILOBYTES;

/** In one transaction, so that what is refused uses up nothing. */
async function spend(ctx, allowances, memberId, { full, thumb }) {
  if (!ctx.config.rateLimitsOn) return;
  await ctx.transaction(async (tx) => {
    for (const allowance of allowances) {
      await countAttempt(tx, [allowance, memberId], kilobytesOf(full) + kilobytesOf(thumb));
    }
  });
}

// The daily one comes first, so that a refusal gives the longer wait.
export const spendOnUpload = (ctx, memberId, files) =>
  spend(ctx, ['photoKilobytesDaily', 'photoKilobytes'], memberId, files);

/** Gives whether the copy fits. A report on a long chat may need more than an hour's share. */
export async function spendOnCopy(ctx, memberId, files) {
  try {
    await spend(ctx, ['photoKilobytesDaily'], memberId, files);
    return true;
  } catch (error) {
    if (error.code === 'rate_limited') return false;
    throw error;
  }
}
