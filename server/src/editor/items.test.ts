import { randomUUID } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { eq } from 'drizzle-orm';
import { afterAll, expect, test } from 'vitest';
import { anItemInput } from '../../../domain/test/inputs';
import { addEditor, addUpload } from '../../test/editing';
import { startTestServer } from '../../test/harness';
import { outcome, times } from '../../test/replies';
import { assetDir, AUDIO_FILE } from '../media/layout';
import { swapInReadyMedia } from '../uploads/attach';
import { assets } from '../uploads/tables';

const server = await startTestServer();
afterAll(server.stop);
const editor = await addEditor(server);
const member = await server.addMember({ entitlement: { status: 'active' } });

const upload = (fields?) => addUpload(server, fields);
const video = (durationSec) => upload({ kind: 'video', durationSec });
const signedFor = async ({ id }) => (await member.call('GET', `/content/${id}/media`)).json().url;

async function finish(assetId, durationSec) {
  await server.db
    .update(assets)
    .set({ status: 'ready', durationSec })
    .where(eq(assets.id, assetId));
  await swapInReadyMedia(server.db);
}

test.each([
  [899, '400 invalid'],
  [900, '200'],
  [1800, '200'],
  [1801, '400 invalid'],
])('a workout of %i s, typed or measured, gets %s', async (seconds, expected) => {
  const typed = anItemInput({ type: 'workout', durationSec: seconds });
  const measured = { ...typed, durationSec: 1200, mediaId: await video(seconds) };
  for (const reply of [await editor.create(typed), await editor.create(measured)]) {
    expect(outcome(reply)).toBe(expected);
    expect(reply.json()).toMatchObject(
      expected === '200'
        ? { values: { durationSec: seconds } }
        : { message: expect.stringContaining('900–1800 s') },
    );
  }
});

test('a short warm-up cannot become a workout, nor a recording a video', async () => {
  const warmup = await editor.created(anItemInput({ type: 'warmup', mediaId: await video(120) }));
  expect(outcome(await editor.save(warmup, { type: 'workout', durationSec: null }))).toBe(
    '400 invalid',
  );
  const talk = await editor.created(anItemInput({ mediaId: await upload() }));
  expect(outcome(await editor.save(talk, { type: 'warmup' }))).toBe('400 invalid');
});

test('markers are held to the length of the file, not the length that was sent', async () => {
  const segments = [{ startSec: 120, label: 'Squats' }];
  const item = anItemInput({
    type: 'warmup',
    durationSec: 500,
    mediaId: await video(120),
    segments,
  });
  expect((await editor.create(item)).json().message).toBe('Start the marker before the end, 2:00');
});

test('a missing trainer or file, or a recording as a cover, is refused', async () => {
  const strangers = [
    { trainerId: randomUUID() },
    { mediaId: randomUUID() },
    { coverId: randomUUID() },
    { coverId: await upload() },
  ];
  for (const fields of strangers) {
    expect(outcome(await editor.create(anItemInput(fields)))).toBe('400 invalid');
  }
});

test('breathwork is published without a file, and its pattern goes when its type does', async () => {
  const breathPattern = { inhaleSec: 12, hold1Sec: 0, exhaleSec: 12, hold2Sec: 0, cycles: 3 };
  const item = await editor.created(
    anItemInput({ type: 'breathwork', breathPattern, published: true }),
  );
  expect((await member.call('GET', `/content/${item.id}`)).json()).toMatchObject({
    breathPattern,
    durationSec: 72,
  });

  const talk = { type: 'meditation', breathPattern: null };
  expect(outcome(await editor.save(item, talk))).toBe('409 not_ready');
  expect((await editor.save(item, { ...talk, published: false })).json().values).toMatchObject(
    talk,
  );
});

test('members keep the old file until the new one is ready, and an open form still saves', async () => {
  const [old, next] = [await upload(), await upload({ status: 'processing' })];
  const item = await editor.created(anItemInput({ mediaId: old, published: true }));
  const open = (await editor.save(item, { mediaId: next, durationSec: null })).json();
  expect(open.values).toMatchObject({ mediaId: next, durationSec: 600 });
  expect(await signedFor(item)).toContain(old);

  await finish(next, 720);
  expect((await editor.save(open, { title: 'Longer' })).json().values.durationSec).toBe(720);
  expect(await signedFor(item)).toContain(next);
});

test('a published item never plays a file of the wrong kind while it waits for another', async () => {
  const item = await editor.created(anItemInput({ mediaId: await upload(), published: true }));
  const edits = { type: 'warmup', mediaId: await upload({ kind: 'video', status: 'queued' }) };
  expect(outcome(await editor.save(item, edits))).toBe('409 not_ready');
  await editor.save(item, { ...edits, published: false });
  expect(await editor.rowOf(item)).toMatchObject({ playingId: null, media: { state: 'working' } });
});

test('a file that turns ready during a save is never left waiting', async () => {
  await Promise.all(
    times(8, async () => {
      const mediaId = await upload({ status: 'processing' });
      const [item] = await Promise.all([
        editor.created(anItemInput({ mediaId })),
        finish(mediaId, 300),
      ]);
      expect(await editor.rowOf(item)).toMatchObject({ playingId: mediaId, durationSec: 300 });
    }),
  );
});

test('the list tells of a video that proved too short, and of markers past a new end', async () => {
  const waitingOn = async (type) => {
    const mediaId = await upload({ kind: 'video', status: 'queued' });
    const segments = [{ startSec: 500, label: 'Plank' }];
    const item = await editor.created(anItemInput({ type, mediaId, segments }));
    await finish(mediaId, 300);
    return item;
  };
  expect((await editor.rowOf(await waitingOn('workout'))).media).toEqual({
    state: 'failed',
    problem: expect.stringContaining('5:00'),
  });
  const warmup = await waitingOn('warmup');
  expect(await editor.rowOf(warmup)).toMatchObject({ lastMarkerSec: 500, durationSec: 300 });
  expect((await editor.open(warmup)).values.segments).toHaveLength(1);
});

test('an editor previews hidden media that a member cannot sign', async () => {
  const mediaId = await upload();
  const item = await editor.created(anItemInput({ mediaId }));
  expect(await signedFor(item)).toBeUndefined();
  const { previewUrl } = (await editor.call('GET', `/editor/assets/${mediaId}`)).json();

  const folder = assetDir(server.env.MEDIA_DIR, { id: mediaId, kind: 'audio' });
  await mkdir(folder, { recursive: true });
  await writeFile(join(folder, AUDIO_FILE), 'a bell');
  expect((await server.app.inject(previewUrl)).body).toBe('a bell');
});

test('an item is deleted only while no member has played it', async () => {
  const [played, unplayed] = [await server.addItem(), await server.addItem()];
  await member.call('POST', '/sessions', {
    clientId: randomUUID(),
    contentId: played.id,
    startedAt: new Date().toISOString(),
    timezone: 'UTC',
    secondsPlayed: 30,
    positionSec: 30,
  });
  expect(outcome(await editor.remove(played))).toBe('409 in_use');
  expect((await member.call('GET', '/sessions')).json().items).toHaveLength(1);
  expect(outcome(await editor.remove(unplayed))).toBe('204');
  expect(await editor.rowOf(unplayed)).toBeUndefined();
});
