import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { eq, sql } from 'drizzle-orm';
import { afterAll, afterEach, expect, onTestFinished, test, vi } from 'vitest';
import { startTestServer } from '../../test/harness';
import { addUploader, picture, tone } from '../../test/media';
import { trainers } from '../catalogue/tables';
import { enqueue } from '../jobs/queue';
import { startWorker } from '../jobs/worker';
import { processAsset } from './process';
import { assets } from './tables';
import { rescueAssets, sweepAssets } from './upkeep';

const server = await startTestServer();
const editor = await addUploader(server);
afterAll(() => server.stop());
afterEach(() => vi.unstubAllEnvs());

const { db, context } = server;
const recording = await tone(2);
const eventually = (read) => expect.poll(read, { timeout: 45_000, interval: 100 });
const statusOf = (id) => async () => (await editor.look(id)).status;
const change = (id, fields) => db.update(assets).set(fields).where(eq(assets.id, id));
const silence = (id) => change(id, { heartbeatAt: sql`now() - interval '31 seconds'` });

async function runWorker() {
  const worker = await startWorker(context);
  onTestFinished(() => worker.stop());
}

/** A PATH whose FFmpeg leaves a partial file and then waits until the test is over. */
async function stallingPath(instead = '') {
  const bin = join(server.env.MEDIA_DIR, 'bin');
  await mkdir(bin);
  await writeFile(
    join(bin, 'ffmpeg'),
    `#!/bin/sh\ntouch partial\n${instead}\nwhile [ -e "$0" ]; do sleep 0.2; done\n`,
    { mode: 0o755 },
  );
  onTestFinished(() => rm(bin, { recursive: true }));
  return `${bin}:${process.env.PATH}`;
}

const stalled = (id) =>
  eventually(async () => String(await editor.filesOf(id))).toContain('partial');

test('a killed worker’s job is done again by another', async () => {
  const id = await editor.upload('audio', recording);
  const doomed = spawn(process.execPath, ['--import', 'tsx', 'server/test/worker.ts'], {
    env: { ...server.env, PATH: await stallingPath() },
  });
  onTestFinished(() => void doomed.kill('SIGKILL'));
  await stalled(id);
  doomed.kill('SIGKILL');
  await once(doomed, 'exit');

  await silence(id);
  await enqueue(db, 'rescue_assets', {});
  await Promise.all([runWorker(), runWorker()]);
  await eventually(statusOf(id)).toBe('ready');
  await eventually(() => editor.filesOf(id)).toEqual(['streams/ID/audio.m4a']);
});

test('a live run is left alone, and hands its job back when its worker stops', async () => {
  const id = await editor.upload('audio', recording);
  vi.stubEnv('PATH', await stallingPath());
  const stopping = new AbortController();
  const running = processAsset(context, id, stopping.signal);
  await stalled(id);

  await rescueAssets(context);
  expect((await editor.process(id)).status).toBe('processing');

  stopping.abort();
  await running;
  expect((await editor.look(id)).status).toBe('queued');
  expect(await editor.filesOf(id)).toEqual(['incoming/ID', 'incoming/ID.json']);
});

test('a run that was given up for dead stops, and spoils nothing of its successor’s', async () => {
  const id = await editor.upload('audio', recording);
  vi.stubEnv('PATH', await stallingPath());
  const late = editor.process(id);
  await stalled(id);
  vi.unstubAllEnvs();

  await change(id, { status: 'queued', runId: null });
  await Promise.all([editor.process(id), late]);
  expect((await editor.look(id)).status).toBe('ready');
  expect(await editor.filesOf(id)).toEqual(['streams/ID/audio.m4a']);
});

test('a run whose FFmpeg is killed is done again', async () => {
  const id = await editor.upload('audio', recording);
  vi.stubEnv('PATH', await stallingPath('kill $$'));
  await editor.process(id);
  vi.unstubAllEnvs();

  await silence(id);
  await rescueAssets(context);
  expect((await editor.process(id)).status).toBe('ready');
});

test('a file that keeps killing workers fails, with Retry', async () => {
  const id = await editor.upload('audio', recording);
  const statuses = [];
  for (let deaths = 0; deaths < 3; deaths++) {
    await change(id, { status: 'processing' });
    await silence(id);
    await rescueAssets(context);
    statuses.push((await editor.look(id)).status);
  }
  expect(statuses).toEqual(['queued', 'queued', 'failed']);
  expect((await editor.look(id)).retryable).toBe(true);
});

test('a queued asset that has lost its job gets another', async () => {
  const id = await editor.upload('audio', recording);
  await db.execute(sql`select graphile_worker.remove_job(${id})`);
  await rescueAssets(context);
  await runWorker();
  await eventually(statusOf(id)).toBe('ready');
});

test('the sweep keeps what is in use, and takes the rest only after three days', async () => {
  const cover = async () => (await editor.convert('cover', await picture().png().toBuffer())).id;
  const audio = async () => (await editor.convert('audio', recording)).id;
  const used = { mediaId: await audio(), pendingMediaId: await cover(), coverId: await cover() };
  const [replaced, photoId] = [await audio(), await cover()];
  const { id: abandoned } = (await editor.offer('video', 1000)).json();
  await server.addItem(used);
  const sweepAfter = async (hours) => {
    await db.update(assets).set({ unusedSince: sql`unused_since - ${hours} * interval '1 hour'` });
    await sweepAssets(db);
  };

  await sweepAfter(0);
  await sweepAfter(71);
  expect((await editor.look(replaced)).status).toBe('ready');

  await db.insert(trainers).values({ name: 'Noor', photoId });
  await sweepAfter(2);
  await runWorker();
  for (const id of [replaced, abandoned]) {
    expect((await editor.look(id)).code).toBe('not_found');
    await eventually(() => editor.filesOf(id)).toEqual([]);
  }
  for (const id of [...Object.values(used), photoId]) {
    await eventually(() => editor.filesOf(id)).not.toEqual([]);
  }
});
