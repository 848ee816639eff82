import { Camera, GeoJSONSource, Images, Layer, Map } from '@maplibre/maplibre-react-native';
import { memo, useEffect, useRef, useState } from 'react';
import { MARKER_IMAGES } from '../../assets/map/manifest.generated';
import { CAMERA_MAX_ZOOM, CAMERA_MIN_ZOOM } from './camera';
import { getHitBox, PRESSABLE_LAYER_IDS } from './hitTest';
import { REGION_BOUNDS } from './region';

// GeoJSONSource serializes its data on every render, and the trains re-render the map each second.
const MapSource = memo(function MapSource({ source }) {
  return (
    <GeoJSONSource id={source.id} data={source.data}>
      {source.layers.map((layer) => (
        <Layer key={layer.id} {...layer} />
      ))}
    </GeoJSONSource>
  );
});

/**
 * Draws `sources` in order over `mapStyle`, and moves whenever `camera` is a new object.
 * `onPress` receives `{ coordinates, zoom, features }`, and `onLongPress` the first two.
 */
export function NativeMap({ mapStyle, sources, camera, animationMs, onPress, onLongPress }) {
  const mapRef = useRef(null);
  const cameraRef = useRef(null);
  const appliedCameraRef = useRef(camera);
  const [loadedStyle, setLoadedStyle] = useState(null);
  const [settledView, setSettledView] = useState(null);
  const isLoaded = loadedStyle === mapStyle;

  // Android discards a camera command that arrives before the style has loaded.
  useEffect(() => {
    if (!isLoaded || camera === appliedCameraRef.current) return;
    appliedCameraRef.current = camera;
    cameraRef.current.easeTo({ ...camera, duration: animationMs });
  }, [isLoaded, camera, animationMs]);

  function handleRegionChange({ nativeEvent: { center, zoom } }) {
    if (isLoaded) setSettledView({ center, zoom });
  }

  async function handlePress({ nativeEvent: { lngLat, point } }) {
    const features = await mapRef.current.queryRenderedFeatures(getHitBox(point), {
      layers: PRESSABLE_LAYER_IDS,
    });
    onPress({ coordinates: lngLat, zoom: await mapRef.current.getZoom(), features });
  }

  async function handleLongPress({ nativeEvent: { lngLat } }) {
    onLongPress({ coordinates: lngLat, zoom: await mapRef.current.getZoom() });
  }

  return (
    <Map
      // After a style change Android adds the sources back in hash order, so remount instead.
      key={mapStyle.name}
      ref={mapRef}
      testID="map"
      mapStyle={mapStyle}
      attribution={false}
      logo={false}
      compass={false}
      touchRotate={false}
      touchPitch={false}
      onDidFinishLoadingStyle={() => setLoadedStyle(mapStyle)}
      onRegionDidChange={handleRegionChange}
      onPress={handlePress}
      onLongPress={handleLongPress}
    >
      <Camera
        ref={cameraRef}
        testID="map-camera"
        initialViewState={{ ...camera, ...settledView }}
        minZoom={CAMERA_MIN_ZOOM}
        maxZoom={CAMERA_MAX_ZOOM}
        maxBounds={REGION_BOUNDS}
      />
      <Images images={MARKER_IMAGES} />
      {sources.map((source) => (
        <MapSource key={source.id} source={source} />
      ))}
    </Map>
  );
}
