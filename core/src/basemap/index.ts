export * from './palettes';
export * from './style';
