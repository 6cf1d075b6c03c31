import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../test/harness';

const server = await startTestServer();
afterAll(server.stop);

const broken = (constraint) => ({ cause: { constraint } });

test.each([899, 1801])('the database refuses a workout of %i seconds', async (durationSec) => {
  await expect(server.addItem({ type: 'workout', durationSec })).rejects.toMatchObject(
    broken('content_items_workout_length'),
  );
});

test('a warm-up may be short', async () => {
  expect(await server.addItem({ type: 'warmup', durationSec: 240 })).toMatchObject({
    durationSec: 240,
  });
});

test('an item with no media cannot be published', async () => {
  await expect(server.addItem({ mediaId: null })).rejects.toMatchObject(
    broken('content_items_published_is_playable'),
  );
});
