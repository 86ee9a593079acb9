export * from './checkRoute';
export * from './MeasuredRoute';
export * from './scanRoute';
