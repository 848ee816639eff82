import { ENTRANCE_NAME_CORRECTIONS } from '../../config/names';
import { groupBy, listUnique } from './collections';
import { parseEntranceName, shortenLocation } from './entranceText';

const DESCRIBED_DIRECTION_PATTERN =
  /\b((?:north|south)?(?:east|west)|north|south) (?:pavilion )?(?:elevator )?entrance/;
// "elevator" follows the street: "7th St elevator north of Pennsylvania Ave".
const STREET_END_PATTERN = /(?= (?:between|near|(?:north|south|east|west) of) )|$/;

/**
 * Returns `{ name, shortName, signLetter, isElevator }` for each entrance stop of a station. Names
 * and short names are unique within the station.
 */
export function nameEntrances(stops, station) {
  const entrances = stops.map((stop) => parseEntrance(stop, station));
  const names = formatUniqueLabels(
    entrances.map((entrance) => ({ entrance, text: getText(entrance), notes: entrance.notes })),
  );
  const shortNames = formatUniqueLabels(
    entrances.map((entrance) => ({ entrance, text: getShortText(entrance), notes: [] })),
  );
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
    stop,
    location,
    notes,
    signLetter: fromName.signLetter ?? fromDescription.signLetter,
    isElevator: fromName.isElevator || fromDescription.isElevator,
  };
}

function getText({ location, isElevator }) {
  if (location === '') return isElevator ? 'Elevator' : 'Entrance';
  return isElevator ? location.replace(STREET_END_PATTERN, ' elevator') : location;
}

function getShortText({ location, isElevator }) {
  return isElevator ? 'Elevator' : shortenLocation(location) || 'Entrance';
}

function formatUniqueLabels(labels) {
  for (const duplicates of groupBy(labels, formatLabel).values()) {
    if (duplicates.length === 1) continue;
    const distinctions = findDistinctions(duplicates.map((label) => label.entrance));
    duplicates.forEach((label, index) => {
      // A bare "north" would seem to contradict a note such as "south side".
      const note = label.notes.length === 0 ? distinctions[index] : `${distinctions[index]} exit`;
      label.notes = [...label.notes, note];
    });
  }
  return labels.map(formatLabel);
}

function formatLabel({ text, notes }) {
  return notes.length === 0 ? text : `${text} (${notes.join(', ')})`;
}

// Returns the first kind of detail that all of `entrances` have and in which they all differ.
function findDistinctions(entrances) {
  return [
    entrances.map(({ notes }) => notes[0]?.replace(/ (side|corner)$/, '')),
    entrances.map(
      ({ stop }) => DESCRIBED_DIRECTION_PATTERN.exec(stop.description.toLowerCase())?.[1],
    ),
    entrances.map(({ stop }) => getCompassDirection(stop, entrances)),
    entrances.map((_, index) => `no. ${index + 1}`),
  ].find((details) => listUnique(details.filter(Boolean)).length === entrances.length);
}

function getCompassDirection(stop, entrances) {
  const sumOffsets = (axis) =>
    entrances.reduce((sum, other) => sum + stop[axis] - other.stop[axis], 0);
  const northOffset = sumOffsets('lat');
  const eastOffset = sumOffsets('lon') * Math.cos((stop.lat * Math.PI) / 180);
  if (Math.abs(northOffset) >= Math.abs(eastOffset)) return northOffset >= 0 ? 'north' : 'south';
  return eastOffset > 0 ? 'east' : 'west';
}
