export * from './appearance';
export * from './colours';
export * from './scales';
