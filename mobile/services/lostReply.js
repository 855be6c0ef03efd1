import { ApiError } from './api';

/**
 * For a request that cannot simply be repeated: had it worked, a second try would be refused.
 * Once a reply is lost, a failure is believed only after `hasWorked(values)` has asked the server.
 * If that cannot be learned either, the error has the code `unknownCode`.
 */
export function checkingLostReply(send, hasWorked, unknownCode = 'unanswered') {
  let wasReplyLost = false;

  return async (values) => {
    try {
      await send(values);
    } catch (error) {
      wasReplyLost ||= error.code === 'offline';
      if (!wasReplyLost) throw error;
      const worked = await hasWorked(values).catch(() => {
        throw new ApiError({ code: unknownCode });
      });
      // A request that timed out may still be on its way.
      wasReplyLost = error.code === 'offline';
      if (!worked) throw error;
    }
    wasReplyLost = false;
  };
}
