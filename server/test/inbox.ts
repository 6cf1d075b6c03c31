import { EventEmitter, once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface Mail {
  to: string;
  subject: string;
  text: string;
  receivedAt: Date;
}

/** A real SMTP server on loopback that keeps what it receives, oldest first. */
export async function startInbox(port = 0) {
  const messages: Mail[] = [];
  const arrivals = new EventEmitter().setMaxListeners(0);
  const taken = new WeakSet<Mail>();

  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo: ({ address }, _session, done) =>
      done(address.endsWith('.invalid') ? new Error('No such mailbox') : undefined),
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        for (const { address } of envelope.rcptTo) {
          messages.push({ to: address, subject, text, receivedAt: new Date() });
        }
        arrivals.emit('mail');
        done();
      }, done);
    },
  });
  // A sender that hangs up is no reason to stop.
  smtp.on('error', () => {});
  await once(smtp.listen(port, '127.0.0.1'), 'listening');

  return {
    smtpUrl: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
    messages,

    /** The latest code sent to an address. Once it has been taken, waits for the next. */
    async codeFor(email: string): Promise<string> {
      const signal = AbortSignal.timeout(30_000);
      for (;;) {
        const mail = messages.findLast(({ to }) => to === email.trim().toLowerCase());
        const code = mail?.subject.match(/\d{6}/)?.[0];
        if (mail && code && !taken.has(mail)) {
          taken.add(mail);
          return code;
        }
        await once(arrivals, 'mail', { signal });
      }
    },

    stop: () => new Promise<void>((resolve) => smtp.close(resolve)),
  };
}

export type Inbox = Awaited<ReturnType<typeof startInbox>>;
