import { randomUUID } from 'node:crypto';
import { mediaMisfit } from '@fernhour/domain/ingest';
import { eq } from 'drizzle-orm';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../test/harness';
import { addUploader, clip, tone } from '../../test/media';
import { contentItems } from '../catalogue/tables';
import { attachMedia } from './attach';

const server = await startTestServer();
const editor = await addUploader(server);
afterAll(() => server.stop());

const { db } = server;
const stored = async ({ id }) =>
  (await db.select().from(contentItems).where(eq(contentItems.id, id)))[0];

async function attach(item, assetId) {
  await db
    .update(contentItems)
    .set(await attachMedia(db, item, assetId))
    .where(eq(contentItems.id, item.id));
  return stored(item);
}

test('a ready file becomes the media and sets the duration', async () => {
  const { id } = await editor.convert('audio', await tone(3));
  expect(await attach(await server.addItem(), id)).toMatchObject({
    mediaId: id,
    pendingMediaId: null,
    durationSec: 3,
  });
});

test('replacing media never interrupts someone who is playing', async () => {
  const old = await editor.convert('audio', await tone(2));
  const item = await attach(await server.addItem({ free: true }), old.id);
  const member = await server.addMember();
  const sign = async () => (await member.call('GET', `/content/${item.id}/media`)).json().url;

  const id = await editor.upload('audio', await tone(4));
  expect(await attach(item, id)).toMatchObject({
    mediaId: old.id,
    pendingMediaId: id,
    durationSec: 2,
  });
  const playing = await sign();
  expect(playing).toContain(old.id);

  await editor.process(id);
  expect(await stored(item)).toMatchObject({
    mediaId: id,
    pendingMediaId: null,
    durationSec: 4,
    version: item.version,
  });
  await expect.poll(sign, { timeout: 20_000 }).toContain(id);
  expect((await server.app.inject(new URL(playing).pathname)).statusCode).toBe(200);
});

test('a failed replacement leaves the old media playing', async () => {
  const item = await server.addItem();
  const id = await editor.upload('audio', Buffer.from('broken'));
  await attach(item, id);
  await editor.process(id);
  expect(await stored(item)).toMatchObject({
    mediaId: item.mediaId,
    pendingMediaId: id,
    published: true,
  });
});

test('a video too short for a workout is not swapped in, and a warm-up takes it', async () => {
  const [workout, warmup] = [
    await server.addItem({ type: 'workout' }),
    await server.addItem({ type: 'warmup' }),
  ];
  const id = await editor.upload('video', await clip('160x90', 3));
  await Promise.all([attach(workout, id), attach(warmup, id)]);

  expect(mediaMisfit('workout', await editor.process(id))).toMatch(/15:00 to 30:00.*lasts 0:03/);
  expect(await stored(workout)).toMatchObject({
    mediaId: workout.mediaId,
    pendingMediaId: id,
    durationSec: 1200,
  });
  expect(await stored(warmup)).toMatchObject({ mediaId: id, durationSec: 3 });
});

test('an unknown asset, or one of another kind, is refused', async () => {
  const sound = { type: 'sound', mediaId: null };
  const id = await editor.upload('audio', Buffer.from('any'));
  await expect(attachMedia(db, sound, id)).rejects.toThrow(/another type of item/);
  await expect(attachMedia(db, sound, randomUUID())).rejects.toThrow(/upload is gone/);
});
