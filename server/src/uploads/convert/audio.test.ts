import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../../test/harness';
import { addUploader, generate, run } from '../../../test/media';

const server = await startTestServer();
const editor = await addUploader(server);
afterAll(() => server.stop());

const RATE = 48_000;
const inputOf = ({ id }) => ['-i', join(server.env.MEDIA_DIR, 'streams', id, 'audio.m4a')];

async function levelsOf(asset) {
  const { stderr } = await run('ffmpeg', [
    ...inputOf(asset),
    '-af',
    'ebur128=peak=true',
    '-f',
    'null',
    '-',
  ]);
  const summary = stderr.slice(stderr.lastIndexOf('Summary'));
  return {
    log: stderr,
    lufs: Number(/I:\s+(\S+)/.exec(summary)[1]),
    peak: Number(/Peak:\s+(\S+)/.exec(summary)[1]),
  };
}

async function samplesOf(asset) {
  const args = [...inputOf(asset), '-af', 'pan=mono|c0=c0', '-f', 'f32le', '-'];
  const { stdout } = await run('ffmpeg', args, { encoding: 'buffer', maxBuffer: 1e8 });
  return new Float32Array(new Uint8Array(stdout).buffer);
}

const rms = (samples) => Math.sqrt(samples.reduce((sum, x) => sum + x * x, 0) / samples.length);

test.each([
  ['quiet.mp3', '-20dB'],
  ['loud.flac', '17dB'],
])('%s comes out at the library’s loudness, without its tags', async (name, gain) => {
  const file = await generate(
    name,
    `-f lavfi -i sine=d=5 -af volume=${gain} -metadata comment=private-note`,
  );
  const asset = await editor.convert('audio', file);
  expect(asset).toMatchObject({ status: 'ready', durationSec: 5 });

  const { lufs, peak, log } = await levelsOf(asset);
  expect(lufs).toBeCloseTo(-16, 0);
  expect(peak).toBeLessThan(-1);
  expect(log).toContain('Audio: aac');
  expect(log).not.toContain('private-note');
});

test('the silence in a meditation stays silent', async () => {
  const file = await generate('a.wav', '-f lavfi -i sine=d=2 -af apad=pad_dur=4');
  const samples = await samplesOf(await editor.convert('audio', file));
  expect(rms(samples.subarray(0, RATE))).toBeGreaterThan(0.05);
  expect(rms(samples.subarray(3 * RATE))).toBeLessThan(0.0001);
});

test.each([
  [30, 24],
  [16, 8],
  [3.3, 8],
])('a sound of %d s becomes a loop of %d s with no gap or click', async (sourceSec, loopSec) => {
  // The wave does not end where it began, so a plain cut would click.
  const file = await generate('a.wav', `-f lavfi -i sine=f=100.135:d=${sourceSec}`);
  const asset = await editor.convert('loop', file);
  expect(asset.durationSec).toBe(loopSec);

  const samples = await samplesOf(asset);
  expect(samples).toHaveLength(loopSec * RATE);
  const seam = [...samples.subarray(-480), ...samples.subarray(0, 480)];
  const steps = seam.slice(1).map((sample, at) => Math.abs(sample - seam[at]));
  expect(Math.max(...steps)).toBeLessThan(rms(samples) / 20);
  expect(rms(seam) / rms(samples)).toBeGreaterThan(0.7);
});

test('a film without sound is refused as a recording', async () => {
  const file = await generate('a.mp4', '-f lavfi -i color=s=64x64:r=1:d=2');
  expect((await editor.convert('audio', file)).problem).toMatch(/no sound/);
});
