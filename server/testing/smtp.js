import { EventEmitter, once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on loopback, for one test. `options` are those of the smtp-server package. */
export async function smtpServerForTest(t, options) {
  const arrivals = new EventEmitter();
  const smtp = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    closeTimeout: 1,
    async onData(stream, { envelope }, accept) {
      const mail = await PostalMime.parse(await buffer(stream));
      accept();
      arrivals.emit('mail', { ...mail, recipients: envelope.rcptTo.map((to) => to.address) });
    },
    ...options,
  });
  // A client that hangs up midway is no fault of the test.
  smtp.on('error', () => {});
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  const close = () => new Promise((resolve) => smtp.close(resolve));
  t.after(close);

  return {
    host: `127.0.0.1:${smtp.server.address().port}`,
    close,
    /** Gives the next mail to arrive after `action` begins. */
    async mailAfter(action) {
      const [[mail]] = await Promise.all([once(arrivals, 'mail'), action()]);
      return mail;
    },
  };
}
