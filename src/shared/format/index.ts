export * from './measures';
export * from './times';
