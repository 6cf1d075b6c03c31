import { LIMITS } from '@fernhour/domain';
import { createTransport } from 'nodemailer';
import * as z from 'zod';
import { HttpError } from '../http/errors';
import { isLoopback } from '../loopback';
import type { Settings } from '../settings';

// The app gives up after 15 seconds, and should hear why before then.
const STEP_TIMEOUT_MS = 8000;

const recipientRefused = z.object({
  command: z.literal('RCPT TO'),
  responseCode: z.int().min(500),
});

function explain(cause: unknown): HttpError {
  if (recipientRefused.safeParse(cause).success) {
    const message = "We can't send to that address. Please check it.";
    return new HttpError(400, 'undeliverable', message, { cause });
  }
  const message = "We couldn't send your code just now. Please try again in a minute.";
  return new HttpError(503, 'mail_down', message, { cause });
}

/** Sends while the member waits, so that they are told when no code is coming. */
export function codeMailer(settings: Settings): (to: string, code: string) => Promise<void> {
  const transport = createTransport({
    url: settings.SMTP_URL,
    // A relay on loopback offers STARTTLS too, but no certificate can vouch for localhost.
    ...(isLoopback(new URL(settings.SMTP_URL).hostname) && { ignoreTLS: true }),
    dnsTimeout: STEP_TIMEOUT_MS,
    connectionTimeout: STEP_TIMEOUT_MS,
    greetingTimeout: STEP_TIMEOUT_MS,
    socketTimeout: STEP_TIMEOUT_MS,
  });
  return async (to, code) => {
    try {
      await transport.sendMail({
        from: settings.MAIL_FROM,
        to,
        subject: `${code} is your Fernhour code`,
        text: [
          `Your Fernhour code is ${code}.`,
          `It works once, for the next ${LIMITS.codeMinutes} minutes.`,
          "If you didn't ask for it, you can ignore this message. Nobody can sign in without it.",
        ].join('\n\n'),
      });
    } catch (error) {
      throw explain(error);
    }
  };
}
