import { afterAll, expect, test } from 'vitest';
import { scratchDatabase } from '../../test/database';
import { createLog } from '../log';
import { connect } from './connect';

const database = await scratchDatabase();
const db = connect(database.url, createLog('silent'));
afterAll(() => db.$client.end().then(database.drop));

test('a connection lost just before a transaction begins gives its place in the pool back', async () => {
  db.$client.once('acquire', (client) => client.end());
  await expect(db.transaction(async () => 'done')).rejects.toThrow('begin');
  expect(db.$client.totalCount).toBe(0);
  expect(await db.transaction(async () => 'done')).toBe('done');
});
