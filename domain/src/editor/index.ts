export * from './changes';
export * from './inputs';
export * from './publishing';
export * from './records';
export * from './rows';
