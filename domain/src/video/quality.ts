import type { VideoQuality } from '../vocabulary';

/** A manual choice held to a limit. Auto stays Auto: its stream leaves out what is over the limit. */
export const capQuality = (choice: VideoQuality, max: VideoQuality): VideoQuality =>
  choice !== 'auto' && max !== 'auto' && Number(choice) > Number(max) ? max : choice;
