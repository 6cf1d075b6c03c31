export * from './coverage';
export * from './facets';
export * from './filter';
export * from './suggestions';
export * from './words';
