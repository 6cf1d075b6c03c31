import { DrizzleQueryError } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { createLog } from './log';

test("logs say what failed without a query's parameters, an address or a signed URL", () => {
  let written = '';
  const log = createLog('info', { write: (line) => (written += line) });
  const cause = Object.assign(
    new Error('550 <ada@fernhour.test> refused at https://fernhour.test/api/media/SIGNED?q=QUERY'),
    { code: '23505', detail: 'Key (name)=(DETAIL) already exists' },
  );
  const err = new DrizzleQueryError('insert into tokens', ['TOKEN', 'two\nLINES'], cause);

  log.error({ err }, 'A request failed');
  log.error(err);
  log.error(`Failed task: ${err.message}`);
  log.error({ req: { method: 'GET', url: '/api/media/SIGNED' } }, 'A stream failed');

  expect(written).toMatch(/insert into tokens.*23505.*550/);
  expect(written).not.toMatch(/TOKEN|LINES|DETAIL|SIGNED|QUERY|ada/);
});
