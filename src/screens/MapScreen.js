import MapMinus from 'lucide-react-native/icons/map-minus';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { playHaptic } from '../components/haptics';
import { NoticeBar } from '../components/NoticeBar';
import { SPACE } from '../config/theme';
import { usePalette } from '../hooks/usePalette';
import { useServices } from '../hooks/useServices';
import { toPoint } from '../map/geojson';
import { findPressedMarker } from '../map/hitTest';
import { selectNetworkIndex } from '../store/schedule';
import { MapAttribution } from './map/MapAttribution';
import { MapCanvas } from './map/MapCanvas';
import { MapControls } from './map/MapControls';
import { SelectionCard } from './map/SelectionCard';
import { StatusBarScrim } from './map/StatusBarScrim';
import { useLocateRider } from './map/useLocateRider';
import { useMapView } from './map/useMapView';
import { useViewports } from './map/useViewports';

export function MapScreen({ navigation, route }) {
  const focus = route.params?.focus;
  const { logger } = useServices();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const { viewports, handleLayout } = useViewports();
  const view = useMapView(focus, viewports);
  const locateRider = useLocateRider(view.showRider);
  const originStation = useSelector(selectNetworkIndex).stationsById.get(focus?.stationId);
  const [hasBasemapFailed, setHasBasemapFailed] = useState(false);

  // A rider who returns later by the tab bar has no station to go back to.
  useEffect(
    () => navigation.addListener('blur', () => navigation.setParams({ focus: undefined })),
    [navigation],
  );

  function openStation(station) {
    navigation.navigate('Station', { stationId: station.id });
  }

  function handlePress(press) {
    const marker = findPressedMarker(press);
    if (!marker) {
      view.clearSelection();
    } else if (marker.kind === 'train') {
      navigation.navigate('Train', { tripKey: marker.id });
    } else if (marker.kind === 'station') {
      view.selectTarget({ type: 'station', stationId: marker.id }, press.zoom);
    } else {
      view.selectTarget({ type: 'entrance', entranceId: marker.id }, press.zoom);
    }
  }

  function handleLongPress({ coordinates, zoom }) {
    playHaptic('medium');
    view.selectTarget({ type: 'pin', pin: toPoint(coordinates) }, zoom);
  }

  function handleBasemapError(error) {
    logger.warn(`Loading the basemap failed: ${error.message}`);
    setHasBasemapFailed(true);
  }

  return (
    <View onLayout={handleLayout} style={[styles.screen, { backgroundColor: palette.background }]}>
      <MapCanvas
        selection={view.selection}
        camera={view.camera}
        onPress={handlePress}
        onLongPress={handleLongPress}
        onBasemapError={handleBasemapError}
      />
      <StatusBarScrim height={insets.top * 1.3} />
      <View style={[styles.overlay, { paddingTop: insets.top + SPACE.sm }]}>
        <MapControls
          originStation={originStation}
          onBack={() => openStation(originStation)}
          onLocate={locateRider}
          onShowSystem={view.showSystem}
        />
        <View style={styles.footer}>
          {view.selection && (
            <SelectionCard
              selection={view.selection}
              originStation={originStation}
              maxHeight={viewports.maxCardHeight}
              onOpenStation={openStation}
              onShowExits={view.showExits}
              onClose={view.clearSelection}
            />
          )}
          {hasBasemapFailed && !view.selection && (
            <NoticeBar
              icon={MapMinus}
              tone="warning"
              title="Part of the map didn’t load"
              detail="You can still tap stations and exits."
            />
          )}
          <MapAttribution />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  overlay: {
    flex: 1,
    justifyContent: 'space-between',
    paddingHorizontal: SPACE.md,
    pointerEvents: 'box-none',
  },
  footer: { pointerEvents: 'box-none' },
});
