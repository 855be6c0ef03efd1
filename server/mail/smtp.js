import { setImmediate as nextTurn } from 'node:timers/promises';
import { MAIL_SENDING, SMTP_TIMEOUT_MS } from '../platform/limits.js';
import { createWorkQueue } from '../platform/workQueue.js';

const LOOPBACK_HOSTS = ['127.0.0.1', '[::1]', 'localhost'];

async function connect({ url, from }) {
  // Loaded on first use, since commands and most starts send no mail.
  const { createTransport } = await import('nodemailer');
  const options = {
    url,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
    socketCloseTimeout: 0,
  };
  // A relay on this machine has no certificate for that name, and nobody can stand in between.
  if (LOOPBACK_HOSTS.includes(new URL(url).hostname)) options.tls = { rejectUnauthorized: false };
  return createTransport(options, { from });
}

export function createSmtpMailer(ctx, settings) {
  const inTurn = createWorkQueue(MAIL_SENDING);
  const stopping = new AbortController();
  let transport;

  async function deliver({ to, subject, text }) {
    // The reply leaves first, so its timing does not show whether there was a mail.
    await nextTurn();
    transport ??= connect(settings);
    const message = { to: { address: to }, subject, text, signal: stopping.signal };
    await (await transport).sendMail(message);
  }

  // The error's message quotes the mail server, which may repeat the address.
  function logFailure({ code, originalCode, command, responseCode }) {
    ctx.log.warn({ code, originalCode, command, responseCode }, 'a mail could not be sent');
  }

  return {
    send(mail) {
      inTurn(() => deliver(mail)).catch(logFailure);
    },
    close: () => stopping.abort(),
  };
}
