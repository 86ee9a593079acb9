export * from './geometry';
export * from './hazards';
export * from './hours';
export * from './model';
export * from './random';
export * from './routing';
export * from './search';
export * from './basemap';
