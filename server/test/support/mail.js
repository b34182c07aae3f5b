import { EventEmitter, once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on loopback that keeps what it receives. */
export async function startMailServer() {
  const arrivals = new EventEmitter();
  const inbox = [];
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    onRcptTo: ({ address }, _session, done) =>
      done(address.startsWith('bounce@') ? new Error('No such user') : null),
    async onData(stream, _session, done) {
      const { to, subject, text } = await PostalMime.parse(
        await buffer(stream)
      );
      inbox.push({ to: to[0].address, subject, code: /\d{8}/.exec(text)[0] });
      arrivals.emit('mail');
      done();
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `smtp://127.0.0.1:${smtp.server.address().port}`,
    inbox,
    /** Waits for the next message to `address`, and takes it from the inbox. */
    async take(address) {
      const find = () => inbox.findIndex(({ to }) => to === address);
      while (find() < 0) await once(arrivals, 'mail');
      return inbox.splice(find(), 1)[0];
    },
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
