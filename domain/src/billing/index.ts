export * from './notice';
export * from './plans';
export * from './subscriptions';
