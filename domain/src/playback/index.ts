export * from './address';
export * from './clock';
export * from './queue';
export * from './resume';
export * from './sleep';
