import { execFile } from 'node:child_process';
import { readdir, readFile, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { breathDurationSec, MEAL_TYPES, PREFERRED_MINUTES, WORKOUT_STYLES } from '@fernhour/domain';
import * as tables from '@fernhour/server/catalogue/tables';
import { assetDir, AUDIO_FILE } from '@fernhour/server/media/layout';
import { RUNGS } from '@fernhour/server/media/masters';
import { startTestServer, type TestServer } from '@fernhour/server/test/harness';
import { assets } from '@fernhour/server/uploads/tables';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { loadSamples } from './load';
import { READY_MADE_DIR } from './paths';
import { CLIP_SEC, clipFile, INIT_FILE } from './video';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
  await loadSamples(server.context);
});
afterAll(() => server.stop());

const allItems = () => server.db.select().from(tables.contentItems).orderBy(tables.contentItems.id);
const mediaDir = () => server.context.settings.MEDIA_DIR;
const filesUnder = async (dir: string) => (await readdir(dir, { recursive: true })).sort();

async function playable(...kinds: string[]) {
  const files = await server.db.select().from(assets);
  return (await allItems()).flatMap((item) => {
    const asset = files.find(({ id, kind }) => id === item.mediaId && kinds.includes(kind));
    return asset ? [{ ...item, dir: assetDir(mediaDir(), asset) }] : [];
  });
}

async function probe(input: string, entry: string) {
  const args = ['-v', 'error', '-show_entries', entry, '-of', 'csv=p=0', input];
  return parseFloat((await promisify(execFile)('ffprobe', args)).stdout);
}

test.each(
  Object.entries({
    meditation: 200,
    mindfulness: 20,
    sleep_meditation: 20,
    breathwork: 10,
    sound: 8,
    workout: 48,
    warmup: 6,
    cooldown: 6,
  }),
)('publishes enough of type %s, some free and some paid', async (type, least) => {
  const items = (await allItems()).filter((item) => item.published && item.type === type);
  expect(items.length).toBeGreaterThanOrEqual(least);
  expect(new Set(items.map((item) => item.free))).toEqual(new Set([true, false]));
});

test('has recipes for every meal, and affirmations', async () => {
  const recipes = (await server.db.select().from(tables.recipes)).filter((row) => row.published);
  expect(recipes.length).toBeGreaterThanOrEqual(40);
  const freeMeals = recipes.filter(({ free }) => free).map(({ mealType }) => mealType);
  expect(new Set(freeMeals)).toEqual(new Set(MEAL_TYPES));
  expect(await server.db.$count(tables.affirmations)).toBeGreaterThanOrEqual(60);
});

test('gives each item its own words, marked as sample', async () => {
  const items = await allItems();
  expect(new Set(items.map(({ title }) => title.toLowerCase())).size).toBe(items.length);
  expect(new Set(items.map(({ description }) => description)).size).toBe(items.length);
  for (const { description } of items) expect(description).toMatch(/This is a sample \w+\.$/);
});

test('has a workout of every style at every preferred length', async () => {
  const offered = (await allItems()).map(({ style, durationSec }) => `${style} ${durationSec}`);
  for (const style of WORKOUT_STYLES)
    for (const minutes of PREFERRED_MINUTES) expect(offered).toContain(`${style} ${minutes * 60}`);
});

test('states the true length of every recording and sound', async () => {
  const lengths = new Map<string, number>();
  for (const { dir, title, durationSec } of await playable('audio', 'loop')) {
    if (!lengths.has(dir)) lengths.set(dir, await probe(join(dir, AUDIO_FILE), 'format=duration'));
    expect(lengths.get(dir), title).toBeCloseTo(Number(durationSec), 0);
  }
});

test('states the true length of every breath pattern', async () => {
  const lengths = new Map((await allItems()).map(({ id, durationSec }) => [id, durationSec]));
  const patterns = await server.db.select().from(tables.breathPatterns);
  expect(patterns.length).toBeGreaterThanOrEqual(10);
  for (const pattern of patterns)
    expect(lengths.get(pattern.contentId)).toBe(breathDurationSec(pattern));
});

test('shows each marked exercise at its marker, for the stated length', async () => {
  for (const { dir, segments, durationSec } of await playable('video'))
    for (const rung of RUNGS) {
      const clips = (await readFile(join(dir, rung, 'index.m3u8'), 'utf8')).match(/^\w.*/gm) ?? [];
      expect(clips.length * CLIP_SEC).toBe(durationSec);
      expect(clips.map((clip, index) => [index * CLIP_SEC, clip])).toEqual(
        segments.map(({ startSec, label }) => [startSec, clipFile(label)]),
      );
      expect(await readdir(join(dir, rung))).toEqual(expect.arrayContaining([...clips]));
    }
});

test.each(RUNGS)('encodes %sp at its true height and length', async (rung) => {
  const [video] = await playable('video');
  const files = [INIT_FILE, clipFile(video?.segments[0]?.label ?? '')];
  const clip = `concat:${files.map((file) => join(video?.dir ?? '', rung, file)).join('|')}`;
  expect(await probe(clip, 'stream=height')).toBe(Number(rung));
  expect(await probe(clip, 'format=duration')).toBeCloseTo(CLIP_SEC, 1);
});

test('gives every item, recipe and trainer a picture of its own, in both sizes', async () => {
  const ids = [
    ...(await allItems()).map(({ coverId }) => coverId),
    ...(await server.db.select().from(tables.recipes)).map(({ coverId }) => coverId),
    ...(await server.db.select().from(tables.trainers)).map(({ photoId }) => photoId),
  ];
  expect(new Set(ids).size).toBe(ids.length);
  for (const id of ids) {
    const dir = assetDir(mediaDir(), { id: String(id), kind: 'cover' });
    expect(await filesUnder(dir)).toEqual(['detail.webp', 'list.webp']);
  }
});

test('keeps all its media under 25 MB', async () => {
  const files = await filesUnder(READY_MADE_DIR);
  const stats = await Promise.all(files.map((file) => stat(join(READY_MADE_DIR, file))));
  const bytes = stats.reduce((sum, entry) => sum + (entry.isFile() ? entry.size : 0), 0);
  expect(bytes).toBeLessThan(25_000_000);
});

test('loading again restores lost files and leaves an editor’s changes alone', async () => {
  await server.db.update(tables.contentItems).set({ tags: ['edited'] });
  const [items, files] = [await allItems(), await filesUnder(mediaDir())];
  await rm(mediaDir(), { recursive: true });

  await loadSamples(server.context);

  expect(await allItems()).toEqual(items);
  expect(await filesUnder(mediaDir())).toEqual(files);
});
