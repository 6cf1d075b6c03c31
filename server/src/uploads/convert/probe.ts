import { formatClock } from '@fernhour/domain';
import * as z from 'zod';
import { BadFile, unreadable } from '../problems';
import { inputArgs, runTool, type Conversion } from './ffmpeg';

/** A ratio such as "30000/1001" or "4:3". FFprobe writes zeros for one that it does not know. */
const ratioSchema = z
  .string()
  .transform((text) => {
    const [top = 0, bottom = 0] = text.split(/[/:]/).map(Number);
    return top > 0 && bottom > 0 ? top / bottom : undefined;
  })
  .optional();

const streamSchema = z.object({
  index: z.int(),
  codec_type: z.string().optional(),
  width: z.int().default(0),
  height: z.int().default(0),
  sample_aspect_ratio: ratioSchema,
  avg_frame_rate: ratioSchema,
  field_order: z.string().optional(),
  color_transfer: z.string().optional(),
  disposition: z.object({ attached_pic: z.int() }),
  side_data_list: z.array(z.object({ rotation: z.number().default(0) })).default([]),
});
export type Stream = z.infer<typeof streamSchema>;

const reportSchema = z.object({
  streams: z.array(streamSchema),
  format: z.object({ duration: z.coerce.number().default(0) }),
});

export interface Probe {
  video?: Stream;
  audio?: Stream;
  /** The length that the file claims, or 0. */
  seconds: number;
  /** The length is a guess from the bit rate. */
  estimated: boolean;
}

export async function probe(conversion: Conversion): Promise<Probe> {
  const lines: string[] = [];
  const { ok, log } = await runTool(
    'ffprobe',
    [
      '-v',
      'warning',
      '-of',
      'json',
      '-show_format',
      '-show_streams',
      ...inputArgs(conversion.source),
    ],
    conversion,
    (line) => lines.push(line),
  );
  if (!ok) throw unreadable(conversion.kind, log);
  const { streams, format } = reportSchema.parse(JSON.parse(lines.join('')));
  return {
    // Album art counts as a video stream.
    video: streams.find((s) => s.codec_type === 'video' && !s.disposition.attached_pic),
    audio: streams.find((s) => s.codec_type === 'audio'),
    seconds: format.duration,
    estimated: log.includes('Estimating duration from bitrate'),
  };
}

export function refuseIfLonger(seconds: number, maxSec: number): void {
  if (seconds > maxSec)
    throw new BadFile(`The limit is ${maxSec / 3600} hours. Upload a shorter file.`);
}

/** FFmpeg reports success for a file that breaks off, so what it read is held to the file's claim. */
export function refuseIfCutShort(readSec: number, { seconds, estimated }: Probe): void {
  if (estimated || seconds - readSec < 1 + seconds / 200) return;
  throw new BadFile(
    `This file breaks off at ${formatClock(readSec)} of ${formatClock(seconds)}. Copy or export it again and upload that.`,
  );
}
