import type { LatLng } from '@truck-nav/core';
import type { Feature, FeatureCollection, GeoJsonProperties } from 'geojson';

export const position = ({ lat, lng }: LatLng): [number, number] => [lng, lat];

export const pointFeature = (at: LatLng, properties: GeoJsonProperties): Feature => ({
  type: 'Feature',
  geometry: { type: 'Point', coordinates: position(at) },
  properties,
});

export const lineFeature = (line: LatLng[], properties: GeoJsonProperties): Feature => ({
  type: 'Feature',
  geometry: { type: 'LineString', coordinates: line.map(position) },
  properties,
});

export const collection = (features: Feature[]): FeatureCollection => ({
  type: 'FeatureCollection',
  features,
});
