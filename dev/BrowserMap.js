import { Asset } from 'expo-asset';
import { LngLat, Map as MapLibreMap, setWorkerUrl } from 'maplibre-gl';
import 'maplibre-gl/dist/maplibre-gl.css';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { MARKER_IMAGES } from '../assets/map/manifest.generated';
import { CAMERA_MAX_ZOOM, CAMERA_MIN_ZOOM } from '../src/map/camera';
import { getHitBox, PRESSABLE_LAYER_IDS } from '../src/map/hitTest';
import { REGION_BOUNDS } from '../src/map/region';
import { mergeSources } from './mergeSources';

const LONG_PRESS_MS = 500;
const CONTAINER_STYLE = { position: 'absolute', inset: 0 };

setWorkerUrl('/maplibre-gl-worker.mjs');

function limitValue(value, min, max) {
  return Math.min(max, Math.max(min, value));
}

/** Bounds the center, as the phone does. maplibre-gl's `maxBounds` would bound the whole view. */
function constrainCenter({ lng, lat }, zoom) {
  const [west, south, east, north] = REGION_BOUNDS;
  return {
    center: new LngLat(limitValue(lng, west, east), limitValue(lat, south, north)),
    zoom: limitValue(zoom ?? CAMERA_MIN_ZOOM, CAMERA_MIN_ZOOM, CAMERA_MAX_ZOOM),
  };
}

function createMap(container) {
  const map = new MapLibreMap({
    container,
    style: { version: 8, sources: {}, layers: [] },
    transformConstrain: constrainCenter,
    attributionControl: false,
    // With a fade, labels are placed over many frames, which takes seconds without a GPU.
    fadeDuration: 0,
    dragRotate: false,
    touchPitch: false,
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  // The e2e tests and the screenshot script reach the map through its element.
  container.map = map;
  map.on('movestart', () => container.setAttribute('data-idle', 'false'));
  map.on('render', () => {
    const isIdle = map.getLayer(PRESSABLE_LAYER_IDS[0]) && map.loaded() && !map.isMoving();
    if (isIdle) container.setAttribute('data-idle', 'true');
  });
  return map;
}

async function addMarkerImages(map) {
  const loadImage = async ([name, { source, sdf }]) => {
    const { data } = await map.loadImage(source.uri ?? Asset.fromModule(source).uri);
    map.addImage(name, data, { sdf });
  };
  await map.once('style.load');
  await Promise.all(Object.entries(MARKER_IMAGES).map(loadImage));
}

function subscribeToPresses(map, onPress, onLongPress) {
  let timeoutId;
  let isLongPress = false;
  for (const type of ['mousedown', 'touchstart']) {
    map.on(type, ({ lngLat }) => {
      isLongPress = false;
      clearTimeout(timeoutId);
      timeoutId = setTimeout(() => {
        isLongPress = true;
        onLongPress({ coordinates: lngLat.toArray(), zoom: map.getZoom() });
      }, LONG_PRESS_MS);
    });
  }
  for (const type of ['mouseup', 'touchend', 'touchcancel', 'dragstart', 'zoomstart', 'remove']) {
    map.on(type, () => clearTimeout(timeoutId));
  }
  map.on('click', ({ lngLat, point }) => {
    if (isLongPress) return;
    const layers = PRESSABLE_LAYER_IDS.filter((layerId) => map.getLayer(layerId));
    const features = map.queryRenderedFeatures(getHitBox([point.x, point.y]), { layers });
    onPress({ coordinates: lngLat.toArray(), zoom: map.getZoom(), features });
  });
}

/** The browser's counterpart of src/map/NativeMap.js, with the same props. */
export function BrowserMap({ mapStyle, sources, camera, animationMs, onPress, onLongPress }) {
  const containerRef = useRef(null);
  const [map, setMap] = useState(null);
  const handlePress = useEffectEvent(onPress);
  const handleLongPress = useEffectEvent(onLongPress);
  const getCamera = useEffectEvent(() => camera);

  useEffect(() => {
    const createdMap = createMap(containerRef.current).jumpTo(getCamera());
    subscribeToPresses(
      createdMap,
      (press) => handlePress(press),
      (press) => handleLongPress(press),
    );
    addMarkerImages(createdMap).then(() => setMap(createdMap));
    return () => createdMap.remove();
  }, []);

  // `setStyle` compares with the current style, and updates only the sources that changed.
  useEffect(() => {
    map?.setStyle(mergeSources(mapStyle, sources), { validate: false });
  }, [map, mapStyle, sources]);

  useEffect(() => {
    map?.easeTo({ ...camera, duration: animationMs });
  }, [map, camera, animationMs]);

  return <div ref={containerRef} data-testid="map" style={CONTAINER_STYLE} />;
}
