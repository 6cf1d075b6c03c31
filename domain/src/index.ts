// Only the schemas' types are exported here, so that the rules load without Zod.
export type * from './schemas';

export * from './access';
export * from './billing';
export * from './breath';
export * from './browse';
export * from './calendar';
export * from './day';
export * from './kitchen';
export * from './labels';
export * from './limits';
export * from './lists';
export * from './playback';
export * from './playlists';
export * from './progress';
export * from './refusals';
export * from './reminders';
export * from './video';
export * from './vocabulary';
