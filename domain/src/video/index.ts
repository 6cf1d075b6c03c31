export * from './exercises';
export * from './quality';
