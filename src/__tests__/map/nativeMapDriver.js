import { featureFilter } from '@maplibre/maplibre-gl-style-spec';
import { fireEvent, screen } from '@testing-library/react-native';
import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';
import { NativeModules } from 'react-native';
import { loadMapComponent } from '../../services/loadMapComponent';
import { advanceTime, renderApp } from '../support/renderApp';

const UNUSED_MODULE_NAMES = [
  'GeoJSONSource',
  'Images',
  'Location',
  'Network',
  'Offline',
  'StaticMap',
  'TransformRequest',
  'VectorSource',
];
const CURRENT_ZOOM = 16.5;

const mapViewModule = {
  queryRenderedFeaturesWithBounds: jest.fn(),
  getZoom: async () => CURRENT_ZOOM,
};
const cameraModule = { setStop: jest.fn() };

// Only MapLibre's native side is replaced: NativeMap and the library's components are real.
Object.assign(NativeModules, {
  ...Object.fromEntries(UNUSED_MODULE_NAMES.map((name) => [`MLRN${name}Module`, {}])),
  MLRNLogModule: { onLog: () => ({ remove() {} }), setLogLevel() {} },
  MLRNMapViewModule: mapViewModule,
  MLRNCameraModule: cameraModule,
});

const ALL_ELEMENTS = { includeHiddenElements: true };

beforeEach(() => {
  cameraModule.setStop.mockClear();
  const assetFile = new File(Paths.cache, 'asset');
  assetFile.create({ overwrite: true });
  jest.spyOn(Asset.prototype, 'downloadAsync').mockResolvedValue({ localUri: assetFile.uri });
});

export function renderAppWithMap(options) {
  return renderApp({ loadMapComponent, ...options });
}

async function fireMapEvent(eventName, nativeEvent) {
  fireEvent(screen.getByTestId('map'), eventName, { nativeEvent });
  await advanceTime(50);
  await advanceTime(50);
}

/** Sends what the native view sends when it first appears. */
export async function layOutMap() {
  await advanceTime(50);
  fireEvent(screen.getByTestId('map-view'), 'layout', { nativeEvent: { layout: {} } });
}

export async function finishLoadingMap() {
  await layOutMap();
  await finishLoadingStyle();
}

export function finishLoadingStyle() {
  return fireMapEvent('didFinishLoadingStyle', null);
}

export function settleMapAt(view) {
  return fireMapEvent('regionDidChange', view);
}

export function getCameraProps() {
  return screen.getByTestId('map-camera', ALL_ELEMENTS).props;
}

export function getCameraCommands() {
  return cameraModule.setStop.mock.calls.map(([, stop]) => stop);
}

/** Returns the style and the sources that the library's components received. */
export function getMapContent() {
  const { GeoJSONSource, Layer } = require('@maplibre/maplibre-react-native');
  const sources = screen.UNSAFE_getAllByType(GeoJSONSource.type).map((source) => ({
    id: source.props.id,
    data: source.props.data,
    layers: source.findAllByType(Layer).map((layer) => layer.props),
  }));
  return { mapStyle: JSON.parse(screen.getByTestId('map', ALL_ELEMENTS).props.mapStyle), sources };
}

/** Returns the features that pass the layer's zoom range and filter at `zoom`. */
export function getLayerFeatures(layerId, zoom = CURRENT_ZOOM) {
  const hasLayerId = (layer) => layer.id === layerId;
  const source = getMapContent().sources.find(({ layers }) => layers.some(hasLayerId));
  const { minzoom = 0, maxzoom = Infinity, filter } = source.layers.find(hasLayerId);
  if (zoom < minzoom || zoom >= maxzoom) return [];
  const compiledFilter = featureFilter(filter, layerId);
  return source.data.features.filter((feature) => compiledFilter.filter({ zoom }, feature));
}

/** Presses the layer's feature with this id, or its first feature. */
export function pressFeature(layerId, featureId) {
  const feature = getLayerFeatures(layerId).find(
    ({ properties }) => !featureId || properties.id === featureId,
  );
  mapViewModule.queryRenderedFeaturesWithBounds.mockImplementation(async (tag, bounds, layerIds) =>
    layerIds.includes(layerId) ? [feature] : [],
  );
  return fireMapEvent('press', { lngLat: feature.geometry.coordinates, point: [100, 100] });
}

export function pressBackground() {
  mapViewModule.queryRenderedFeaturesWithBounds.mockResolvedValue([]);
  return fireMapEvent('press', { lngLat: [-77, 38.95], point: [100, 100] });
}

export function longPressMap(lngLat) {
  return fireMapEvent('longPress', { lngLat, point: [100, 100] });
}
