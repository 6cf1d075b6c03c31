import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { afterAll, expect, test } from 'vitest';
import { codeMailer } from './mail';

let received = '';
// Like a fresh Postfix, it offers STARTTLS under a certificate that nobody has signed.
const relay = new SMTPServer({
  authOptional: true,
  disableReverseLookup: true,
  closeTimeout: 100,
  async onData(stream, _session, done) {
    received = await text(stream);
    done();
  },
}).on('error', () => {});
await once(relay.listen(0, '127.0.0.1'), 'listening');
afterAll(() => new Promise((closed) => relay.close(closed)));
const address = `smtp://127.0.0.1:${relay.server.address().port}`;

test('a relay on loopback needs no trusted certificate', async () => {
  await codeMailer({ SMTP_URL: address })('ada@fernhour.test', '123456');
  expect(received).toContain('Subject: 123456 is your Fernhour code');
});

test('an address that requires TLS still has the certificate checked', async () => {
  const send = codeMailer({ SMTP_URL: `${address}?requireTLS=true` });
  await expect(send('ada@fernhour.test', '123456')).rejects.toMatchObject({ code: 'mail_down' });
});
