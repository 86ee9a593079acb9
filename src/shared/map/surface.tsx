import Mapbox, {
  Camera,
  Images,
  LineLayer,
  MapView,
  MarkerView,
  ShapeSource,
  SymbolLayer,
} from '@rnmapbox/maps';
import { FIRST_LABEL_LAYER } from '@truck-nav/core';
import { useEffect, useImperativeHandle, useMemo, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { environment } from '../device/environment';
import { position } from './geoJson';
import markerImages from './markerImages.json';
import { MARKER_SCALE } from './markerShapes';
import {
  NO_PADDING,
  type MarkerProps,
  type OverlayLayer,
  type OverlayProps,
  type SurfaceProps,
} from './types';

/** Mapbox's SDK needs a token even for our own tiles, and on Android it throws without one. */
export const canDrawMap = environment.mapboxToken !== '';

const tokenSet = canDrawMap ? Mapbox.setAccessToken(environment.mapboxToken) : undefined;

export function setMapTelemetry(enabled: boolean): void {
  void Promise.resolve(tokenSet).then(() => canDrawMap && Mapbox.setTelemetryEnabled(enabled));
}

const IMAGES = Object.fromEntries(
  Object.entries(markerImages).map(([name, uri]) => [
    name,
    { image: { uri }, scale: MARKER_SCALE },
  ]),
);
const ORNAMENT_GAP = 8;

export function Surface({
  ref,
  mapStyle,
  clearance,
  onReady,
  onCamera,
  onHold,
  onLongPress,
  children,
}: SurfaceProps) {
  const camera = useRef<Camera>(null);
  const styleJSON = useMemo(() => JSON.stringify(mapStyle), [mapStyle]);
  useImperativeHandle(ref, () => ({
    move(target, { padding = NO_PADDING, durationMs = 0, linear } = {}) {
      const view =
        'bounds' in target
          ? {
              bounds: {
                ne: [target.bounds.east, target.bounds.north],
                sw: [target.bounds.west, target.bounds.south],
              },
              heading: 0,
              pitch: 0,
            }
          : {
              centerCoordinate: position(target.centre),
              zoomLevel: target.zoom,
              heading: target.headingDeg,
              pitch: target.pitchDeg,
            };
      camera.current?.setCamera({
        ...view,
        padding: {
          paddingTop: padding.top,
          paddingRight: padding.right,
          paddingBottom: padding.bottom,
          paddingLeft: padding.left,
        },
        animationDuration: durationMs,
        animationMode: durationMs === 0 ? 'none' : linear ? 'linearTo' : 'easeTo',
      });
    },
  }));
  const bottom = clearance.bottom + ORNAMENT_GAP;
  return (
    <MapView
      style={StyleSheet.absoluteFill}
      styleJSON={styleJSON}
      projection="mercator"
      scaleBarEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      logoPosition={{ bottom: bottom + 16, left: clearance.left + ORNAMENT_GAP }}
      attributionPosition={{ bottom: bottom + 16, left: clearance.left + 96 }}
      onDidFinishLoadingStyle={onReady}
      onMapIdle={() => onHold(false)}
      onLongPress={({ geometry: { coordinates } }) =>
        onLongPress?.({ lng: coordinates[0], lat: coordinates[1] })
      }
      onCameraChanged={({ properties: { center, zoom, bounds }, gestures }) => {
        const [[east, north], [west, south]] = [bounds.ne, bounds.sw];
        onHold(gestures.isGestureActive);
        onCamera(
          {
            centre: { lng: center[0], lat: center[1] },
            zoom,
            bounds: { west, south, east, north },
          },
          gestures.isGestureActive,
        );
      }}
    >
      <Camera ref={camera} />
      <Images images={IMAGES} />
      {children}
    </MapView>
  );
}

/** This SDK takes layout and paint as one object, with camel-case names. */
function nativeLayer({
  id,
  type,
  filter,
  minzoom,
  maxzoom,
  layout,
  paint,
  underLabels,
}: OverlayLayer) {
  const camel = (name: string) =>
    name.replace(/-(.)/g, (_, letter: string) => letter.toUpperCase());
  const style = Object.fromEntries(
    Object.entries({ ...layout, ...paint }).map(([name, value]) => [camel(name), value]),
  );
  const Layer = (type === 'line' ? LineLayer : SymbolLayer) as typeof SymbolLayer;
  const below = underLabels ? FIRST_LABEL_LAYER : undefined;
  return (
    <Layer
      key={id}
      id={id}
      filter={filter as never}
      minZoomLevel={minzoom}
      maxZoomLevel={maxzoom}
      belowLayerID={below}
      style={style}
    />
  );
}

export function Overlay({ id, data, layers, onPress }: OverlayProps) {
  const latestOnPress = useRef(onPress);
  useEffect(() => void (latestOnPress.current = onPress));
  const isPressable = onPress !== undefined;
  // A source serialises its data each time that it renders, so it renders only when that changes.
  return useMemo(
    () => (
      <ShapeSource
        id={id}
        shape={data}
        onPress={
          isPressable
            ? ({ features }) =>
                latestOnPress.current?.(features.map(feature => feature.properties ?? {}))
            : undefined
        }
      >
        {layers.map(nativeLayer)}
      </ShapeSource>
    ),
    [id, data, layers, isPressable],
  );
}

export function Marker({ at, children }: MarkerProps) {
  return (
    <MarkerView coordinate={position(at)} allowOverlap allowOverlapWithPuck>
      {children}
    </MarkerView>
  );
}
