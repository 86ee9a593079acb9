export * from './geoJson';
export * from './MapCanvas';
export * from './markerShapes';
export { Marker, Overlay, canDrawMap, setMapTelemetry } from './surface';
export * from './types';
