import { deleteExpired } from '../platform/jobs.js';
import { MINUTE } from '../platform/limits.js';
import { endCodesOf } from './codes.js';
import { mailerOf } from './mailer.js';
import { routes } from './routes.js';

const removeExpiredCodes = (ctx) => deleteExpired(ctx, 'mailedCodes');

export const mail = {
  routes,
  jobs: [{ name: 'expired-codes', everyMs: 10 * MINUTE, run: removeExpiredCodes }],
  attach(ctx, http) {
    // Made here so that a wrong setting stops the start.
    const mailer = mailerOf(ctx);
    http.addHook('onClose', async () => mailer?.close?.());
  },
  deletionPolicy: { mailedCodes: { memberId: 'removed' } },
  async purge(ctx, memberId) {
    await endCodesOf(ctx, memberId);
    mailerOf(ctx)?.forget?.(memberId);
  },
};
