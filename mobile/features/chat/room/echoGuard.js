const ECHO_WITHIN_MS = 300;
const LAST_SYLLABLE = /[가-힣]$/;

/**
 * A Korean keyboard is still composing the last syllable when Send is tapped, and may then put
 * it, or the whole text, back into the emptied field. Typing cannot do that so soon: one key
 * makes a letter, never a syllable.
 */
export function createEchoGuard() {
  let echoes = [];
  let sentAt = 0;
  return {
    noteSent(text) {
      const [syllable] = text.match(LAST_SYLLABLE) ?? [];
      echoes = syllable ? [syllable, text] : [];
      sentAt = Date.now();
    },

    isEcho(text) {
      const isEcho = echoes.includes(text) && Date.now() - sentAt < ECHO_WITHIN_MS;
      if (!isEcho) echoes = [];
      return isEcho;
    },
  };
}
