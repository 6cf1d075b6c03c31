export * from './changes';
export * from './files';
export * from './health';
export * from './inputs';
export * from './publishing';
export * from './records';
export * from './rows';
