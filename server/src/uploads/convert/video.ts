import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { writeMasters, type Rung } from '../../media/masters';
import { BadFile, unreadable } from '../problems';
import { AAC, ffmpeg, inputArgs, NO_METADATA, TO_STEREO, type Conversion } from './ffmpeg';
import { ladderFor, type Size } from './ladder';
import { measureRendition } from './playlist';
import { probe, refuseIfCutShort, refuseIfLonger, type Stream } from './probe';

const MAX_SEC = 3 * 3600;
const MAX_FPS = 30;

const H264: Record<Rung, { maxKbps: number; level: number }> = {
  480: { maxKbps: 1400, level: 31 },
  720: { maxKbps: 3000, level: 31 },
  1080: { maxKbps: 6000, level: 40 },
};

// Phones film in HDR by default, which looks washed out unless it is mapped to ordinary colour.
const HDR = /^(arib-std-b67|smpte2084)$/;
const TONE_MAP =
  'zscale=t=linear:npl=100,format=gbrpf32le,zscale=p=bt709,tonemap=hable:desat=0,zscale=t=bt709:m=bt709:r=tv';

/** A faster film keeps every second or third frame, so that motion stays even: 50 becomes 25. */
const frameRate = (fps = MAX_FPS) => Math.min(MAX_FPS, fps / Math.ceil(fps / (MAX_FPS + 1)));

function filterGraph(video: Stream, ladder: Size[], hasSound: boolean): string {
  const pads = (name: string) => ladder.map((_, at) => `[${name}${at}]`).join('');
  const deinterlace = /^[tb]{2}$/.test(video.field_order ?? '') ? 'yadif,' : '';
  const toneMap = HDR.test(video.color_transfer ?? '') ? `${TONE_MAP},` : '';
  return [
    `[0:${video.index}]${deinterlace}fps=${frameRate(video.avg_frame_rate)}:start_time=0,split=${ladder.length}${pads('in')}`,
    ...ladder.map(
      ({ width, height }, at) =>
        `[in${at}]scale=${width}:${height}:out_range=tv,setsar=1,${toneMap}format=yuv420p[v${at}]`,
    ),
    ...(hasSound ? [`[0:a:0]${TO_STEREO},asplit=${ladder.length}${pads('a')}`] : []),
  ].join(';');
}

/** One decode feeds every rung. Keyframes fall together, so that players can change between them. */
function encodeArgs(video: Stream, ladder: Size[], hasSound: boolean): string[] {
  const variants = ladder.map(
    ({ rung }, at) => `v:${at},${hasSound ? `a:${at},` : ''}name:${rung}`,
  );
  return [
    ...['-filter_complex', filterGraph(video, ladder, hasSound)],
    ...ladder.flatMap(({ rung }, at) => [
      ...['-map', `[v${at}]`, ...(hasSound ? ['-map', `[a${at}]`] : [])],
      ...[`-maxrate:v:${at}`, `${H264[rung].maxKbps}k`],
      ...[`-bufsize:v:${at}`, `${2 * H264[rung].maxKbps}k`],
      ...[`-level:v:${at}`, String(H264[rung].level)],
    ]),
    ...['-c:v', 'libx264', '-profile:v', 'high', '-preset', 'veryfast', '-crf', '22'],
    ...['-force_key_frames:v', 'expr:gte(t,n_forced*2)', '-sc_threshold', '0'],
    ...[...AAC, ...NO_METADATA, '-t', String(MAX_SEC + 1)],
    ...['-f', 'hls', '-hls_time', '6', '-hls_playlist_type', 'vod', '-hls_segment_type', 'fmp4'],
    ...['-hls_flags', 'independent_segments', '-var_stream_map', variants.join(' ')],
    ...['-hls_segment_filename', '%v/%d.m4s', '%v/index.m3u8'],
  ];
}

/** Makes an HLS stream at every quality that the picture is large enough for, and gives its length. */
export async function convertVideo(conversion: Conversion): Promise<number> {
  const { source, outDir, onProgress } = conversion;
  const file = await probe(conversion);
  if (!file.video) throw new BadFile('This file has no moving picture in it. Upload a video.');
  if (!file.video.width || !file.video.height) throw unreadable('video');
  refuseIfLonger(file.seconds, MAX_SEC);

  const ladder = ladderFor(file.video);
  await Promise.all(ladder.map(({ rung }) => mkdir(join(outDir, rung))));
  const written = await ffmpeg(
    [...inputArgs(source), ...encodeArgs(file.video, ladder, Boolean(file.audio))],
    conversion,
    (done) => onProgress(done / (file.seconds || MAX_SEC)),
  );

  const renditions = await Promise.all(
    ladder.map(async (size) => ({
      ...size,
      ...(await measureRendition(join(outDir, size.rung))),
      codecs: `avc1.6400${H264[size.rung].level.toString(16)}${file.audio ? ',mp4a.40.2' : ''}`,
    })),
  );
  const seconds = Math.min(...renditions.map((rendition) => rendition.seconds));
  refuseIfLonger(seconds, MAX_SEC);
  refuseIfCutShort(Math.max(seconds, written.seconds), file);
  if (Math.round(seconds) < 1) throw new BadFile('This file is shorter than 1 second.');
  await writeMasters(outDir, renditions);
  return Math.round(seconds);
}
