export * from './account';
export * from './billing';
export * from './catalogue';
export * from './common';
export * from './library';
export * from './session';
