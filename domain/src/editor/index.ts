export * from './changes';
export * from './inputs';
