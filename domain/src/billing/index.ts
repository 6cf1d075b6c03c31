export * from './plans';
export * from './subscriptions';
