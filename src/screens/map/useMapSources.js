import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { indexTrack } from '../../domain/track';
import { getTrainPositions } from '../../domain/trainPositions';
import { useLiveValue } from '../../hooks/useLiveValue';
import { useGeometry } from '../../hooks/useScheduleData';
import { createEntranceSource } from '../../map/sources/entranceSource';
import { createLabelSource } from '../../map/sources/labelSource';
import { createRiderSource } from '../../map/sources/riderSource';
import { createHighlightSource, createPinSource } from '../../map/sources/selectionSources';
import { classifyStations, createStationSource } from '../../map/sources/stationSource';
import { createTrackSource } from '../../map/sources/trackSource';
import { createTrainLayers, createTrainSource } from '../../map/sources/trainSource';
import { selectTripFeed } from '../../store/feeds';
import { selectLocation } from '../../store/location';
import { selectNetworkIndex } from '../../store/schedule';

function useTrainSource(networkIndex, geometry, scheme) {
  const tripFeed = useSelector(selectTripFeed);
  const trackIndex = useMemo(() => indexTrack(geometry), [geometry]);
  const layers = useMemo(() => createTrainLayers(scheme), [scheme]);
  const trains = useLiveValue((nowMs) => getTrainPositions({ tripFeed, trackIndex, nowMs }));
  return useMemo(
    () => createTrainSource({ trains, networkIndex, layers }),
    [trains, networkIndex, layers],
  );
}

/** Returns the GeoJSON sources from the bottom up. Each keeps its identity until it changes. */
export function useMapSources(selection, scheme) {
  const networkIndex = useSelector(selectNetworkIndex);
  const { position } = useSelector(selectLocation);
  const geometry = useGeometry();
  const { station, entrance, pin } = selection ?? {};

  const networkSources = useMemo(() => {
    const stations = classifyStations(networkIndex, geometry);
    return {
      tracks: createTrackSource({ geometry, networkIndex, scheme }),
      stations: createStationSource({ stations, networkIndex, scheme }),
      labels: createLabelSource({ stations, geometry, networkIndex, scheme }),
    };
  }, [networkIndex, geometry, scheme]);

  const selectionSources = useMemo(
    () => ({
      highlight: createHighlightSource({ point: entrance ?? station, pin, scheme }),
      entrances: createEntranceSource({ networkIndex, selectedEntranceId: entrance?.id, scheme }),
      pin: createPinSource({ pin, entrance, scheme }),
    }),
    [networkIndex, station, entrance, pin, scheme],
  );

  const riderSource = useMemo(() => createRiderSource({ position, scheme }), [position, scheme]);
  const trainSource = useTrainSource(networkIndex, geometry, scheme);

  // Labels lie under the markers, because MapLibre keeps a label clear of the icons above it.
  return [
    networkSources.tracks,
    selectionSources.highlight,
    networkSources.labels,
    trainSource,
    networkSources.stations,
    riderSource,
    selectionSources.entrances,
    selectionSources.pin,
  ];
}
