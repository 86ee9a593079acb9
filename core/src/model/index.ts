export * from './api';
export * from './device';
export * from './dock';
export * from './hazard';
export * from './hours';
export * from './place';
export * from './route';
export * from './truck';
