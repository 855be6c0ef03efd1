import { z } from 'zod';
import { DELETION_WORDS } from '../../contract/choices.js';
import { isDeletionWord } from '../../contract/credentials.js';
import { deleteAccount, purgeJob } from './deletion.js';
import { isDeletedRoute } from './isDeleted.js';

export const deletion = {
  routes: [
    {
      method: 'POST',
      url: '/me/delete',
      summary: "Delete the caller's account",
      access: 'session',
      status: 204,
      body: z.object({
        confirmation: z
          .string()
          .max(100, { abort: true })
          .refine(isDeletionWord, { error: `must be ${DELETION_WORDS.en}` }),
      }),
      handle: (ctx, { me }) => deleteAccount(ctx, me.id),
    },
    isDeletedRoute,
  ],
  jobs: [purgeJob],
  deletionPolicy: { purges: { memberId: 'removed' } },
  onUnderAge: deleteAccount,
};
