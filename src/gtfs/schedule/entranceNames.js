import { ENTRANCE_NAME_CORRECTIONS } from '../../config/names';
import { groupBy } from './collections';
import { parseEntranceName, shortenLocation } from './entranceText';

/**
 * Returns `{ name, shortName, signLetter, isElevator }` for each entrance stop of a station. Names
 * and short names are unique within the station.
 */
export function nameEntrances(stops, station) {
  const entrances = stops.map((stop) => ({ stop, ...parseEntrance(stop, station) }));
  const names = formatUniqueNames(entrances, (entrance) => ({
    text: entrance.isElevator ? appendElevator(entrance.location) : entrance.location || 'Entrance',
    notes: entrance.notes,
  }));
  const shortNames = formatUniqueNames(entrances, (entrance) => ({
    text: entrance.isElevator ? 'Elevator' : shortenLocation(entrance.location) || 'Entrance',
    notes: [],
  }));
  return entrances.map(({ signLetter, isElevator }, index) => ({
    name: names[index],
    shortName: shortNames[index],
    signLetter,
    isElevator,
  }));
}

function parseEntrance(stop, station) {
  const fromName = parseEntranceName(stop.name, station.name);
  const fromDescription = parseEntranceName(stop.description, station.name);
  const correction = ENTRANCE_NAME_CORRECTIONS.get(stop.id);
  const fromFeed = fromName.location === '' ? fromDescription : fromName;
  const { location, notes } = correction ? parseEntranceName(correction, station.name) : fromFeed;
  return {
    location,
    notes,
    signLetter: fromName.signLetter ?? fromDescription.signLetter,
    isElevator: fromName.isElevator || fromDescription.isElevator,
  };
}

function appendElevator(location) {
  return location === '' ? 'Elevator' : `${location} elevator`;
}

// Entrances with one name are told apart by their compass direction, or failing that by a number.
function formatUniqueNames(entrances, getLabel) {
  const labels = entrances.map((entrance) => ({ stop: entrance.stop, ...getLabel(entrance) }));
  for (const describe of [getCompassDirection, (label, group) => group.indexOf(label) + 1]) {
    for (const group of groupBy(labels, formatLabel).values()) {
      if (group.length === 1) continue;
      for (const label of group) label.notes = [...label.notes, describe(label, group)];
    }
  }
  return labels.map(formatLabel);
}

function formatLabel({ text, notes }) {
  return notes.length === 0 ? text : `${text} (${notes.join(', ')})`;
}

function getCompassDirection({ stop }, group) {
  const getOffset = (axis) => group.reduce((sum, other) => sum + stop[axis] - other.stop[axis], 0);
  const northOffset = getOffset('lat');
  const eastOffset = getOffset('lon') * Math.cos((stop.lat * Math.PI) / 180);
  if (Math.abs(northOffset) >= Math.abs(eastOffset)) return northOffset >= 0 ? 'north' : 'south';
  return eastOffset > 0 ? 'east' : 'west';
}
