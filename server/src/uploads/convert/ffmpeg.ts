import { spawn } from 'node:child_process';
import { createInterface } from 'node:readline';
import type { AssetKind } from '@fernhour/domain';
import { DISK_FULL } from '@fernhour/domain/ingest';
import { Interrupted, ServerTrouble, unreadable } from '../problems';

/** One uploaded file on its way to becoming an asset's files. */
export interface Conversion {
  kind: AssetKind;
  source: string;
  outDir: string;
  signal: AbortSignal;
  onProgress: (fraction: number) => void;
}

// Containers that hold their own data. Playlists and scripts, which name other files, are left out.
const FORMATS = 'mov,matroska,mp3,wav,w64,flac,ogg,aac,aiff,caf,avi,asf,mpegts,mxf';

/** How FFmpeg exits on a signal that it catches. */
const SIGNALLED = 255;
const STALL_MS = 15 * 60_000;
const LOG_TAIL = 8000;
const DAMAGE =
  /Invalid data|Error while decoding|error rate|codec parameters|[Dd]ecoder.* not found|no decoder/;

export const RATE = 48_000;
export const TO_STEREO = `aresample=${RATE}:async=1:first_pts=0,aformat=channel_layouts=stereo`;
export const AAC = ['-c:a', 'aac', '-b:a', '128k'];
export const NO_METADATA = ['-map_metadata', '-1', '-map_chapters', '-1'];

export const inputArgs = (source: string): string[] => [
  ...['-protocol_whitelist', 'file', '-format_whitelist', FORMATS],
  ...['-i', `file:${source}`],
];

/** Runs FFmpeg or FFprobe until it has exited. Only faults of the server's own are thrown. */
export async function runTool(
  program: 'ffmpeg' | 'ffprobe',
  args: string[],
  { outDir, signal }: Conversion,
  onLine: (line: string) => void,
): Promise<{ ok: boolean; log: string }> {
  const child = spawn(program, ['-hide_banner', ...args], {
    cwd: outDir,
    signal,
    killSignal: 'SIGKILL',
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  let log = '';
  let diskFull = false;
  let failure: NodeJS.ErrnoException | undefined;
  const stall = setTimeout(() => child.kill('SIGKILL'), STALL_MS);
  child.stdout.on('data', () => stall.refresh());
  child.on('error', (error) => (failure = error));
  createInterface(child.stdout).on('line', onLine);
  createInterface(child.stderr).on('line', (line) => {
    diskFull ||= line.includes('No space left on device');
    log = `${log}${line}\n`.slice(-LOG_TAIL);
  });
  const code = await new Promise((resolve) => child.on('close', resolve));
  clearTimeout(stall);

  if (failure?.code === 'ENOENT') {
    throw new ServerTrouble(
      'FFmpeg is not installed on the server. Have it installed, then retry.',
    );
  }
  if (failure) throw failure;
  if (diskFull) throw new ServerTrouble(DISK_FULL);
  if (code === null || code === SIGNALLED) throw new Interrupted(log);
  return { ok: code === 0, log };
}

/** Gives FFmpeg's log and the seconds that it wrote. Output paths are relative to `outDir`. */
export async function ffmpeg(
  args: string[],
  conversion: Conversion,
  onSeconds: (seconds: number) => void,
): Promise<{ log: string; seconds: number }> {
  let seconds = 0;
  const general = ['-nostdin', '-y', '-nostats', '-progress', 'pipe:1', '-max_error_rate', '0.02'];
  const { ok, log } = await runTool('ffmpeg', [...general, ...args], conversion, (line) => {
    const micros = /^out_time_us=(\d+)$/.exec(line)?.[1];
    if (micros) onSeconds((seconds = Number(micros) / 1e6));
  });
  if (ok) return { log, seconds };
  // The upload is given up only when the log blames it.
  throw DAMAGE.test(log) ? unreadable(conversion.kind, log) : new Error(`FFmpeg failed:\n${log}`);
}
