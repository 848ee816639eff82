import { findBestExit } from '../../domain/exits';
import { frameCity, frameEntrance, frameRider, frameStation, frameSystem } from '../../map/camera';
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

export function createCityView(networkIndex) {
  return {
    selection: null,
    computeCamera: ({ withoutCard }) => frameCity(networkIndex, withoutCard),
  };
}

export function createSystemView(networkIndex) {
  return {
    selection: null,
    computeCamera: ({ withoutCard }) => frameSystem(networkIndex, withoutCard),
  };
}

/** Returns the view of the rider's surroundings, or null without a position on the map. */
export function createRiderView(position) {
  if (!position || !isInRegion(position)) return null;
  return { selection: null, computeCamera: ({ withoutCard }) => frameRider(position, withoutCard) };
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
