export * from './measures';
export * from './times';
export * from './hazards';
