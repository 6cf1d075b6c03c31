import { TEST_LOGINS } from './logins';
import type { DevServer } from './start';

/** Prints where everything runs, and who can sign in. */
export function printBanner({ url, inbox }: DevServer, others: Record<string, string> = {}): void {
  const rows = Object.entries({
    ...others,
    API: `${url}/api/openapi.json`,
    Inbox: inbox?.url ?? 'none: mail goes to SMTP_URL',
    'Test logins': TEST_LOGINS.map(({ email }) => email).join(', '),
  }).map(([name, value]) => `  ${name.padEnd(13)}${value}`);
  console.log(
    `\nFernhour is running.\n\n${rows.join('\n')}\n\n` +
      'Sign in with any address: its code arrives in the inbox. Ctrl-C stops everything.\n',
  );
}
