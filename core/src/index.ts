export * from './geometry';
export * from './hazards';
export * from './hours';
export * from './model';
export * from './random';
