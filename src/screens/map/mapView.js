import { findBestExit } from '../../domain/exits';
import { frameCity, frameEntrance, frameNeighborhood, frameStation } from '../../map/camera';
import { isInRegion } from '../../map/region';

// A view is `{ selection, computeCamera(viewports) }`. A selection is null or one of
//   { type: 'station' | 'bestExitPrompt', stationId }
//   { type: 'entrance', entranceId }
//   { type: 'pin', pin: { lat, lon } }

function findEntrance(networkIndex, entranceId) {
  return networkIndex.entrances.find((entrance) => entrance.id === entranceId);
}

/** Returns the view for the route's `focus` parameter, or null if it names no known station. */
export function createFocusView(focus, networkIndex) {
  const station = networkIndex.stationsById.get(focus?.stationId);
  if (!station) return null;

  const entrance = focus.type === 'entrance' && findEntrance(networkIndex, focus.entranceId);
  if (entrance) {
    return {
      selection: { type: 'entrance', entranceId: entrance.id },
      computeCamera: ({ withCard }) => frameEntrance(entrance, withCard),
    };
  }
  const type = focus.type === 'bestExit' ? 'bestExitPrompt' : 'station';
  return {
    selection: { type, stationId: station.id },
    computeCamera: ({ withCard }) => frameStation(station, networkIndex, withCard),
  };
}

/** Returns the rider's neighborhood, or the city without a position on the map. */
export function createOpeningView(position, networkIndex) {
  return {
    selection: null,
    computeCamera: ({ withoutCard }) =>
      position && isInRegion(position)
        ? frameNeighborhood(position, withoutCard)
        : frameCity(networkIndex, withoutCard),
  };
}

/**
 * Adds the `station`, `entrance` and `bestExit` that `selection` stands for. Returns null if a
 * schedule refresh has removed the selected station or entrance.
 */
export function resolveSelection(selection, networkIndex, stepFreeOnly) {
  if (!selection) return null;
  const { entrances, stationsById } = networkIndex;

  if (selection.type === 'pin') {
    const bestExit = findBestExit({ entrances, destination: selection.pin, stepFreeOnly });
    const { entrance } = bestExit;
    return { ...selection, bestExit, entrance, station: stationsById.get(entrance?.stationId) };
  }
  const entrance = findEntrance(networkIndex, selection.entranceId);
  const station = stationsById.get(entrance?.stationId ?? selection.stationId);
  return station ? { ...selection, entrance, station } : null;
}
