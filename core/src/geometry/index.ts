export * from './bounds';
export * from './lines';
export * from './points';
