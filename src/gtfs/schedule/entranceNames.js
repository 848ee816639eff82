import { ENTRANCE_NAME_CORRECTIONS } from '../../config/names';
import { areDistinct, findDistinctions } from './entranceDistinctions';
import { parseEntranceName, shortenLocation } from './entranceText';

const DIRECTION_PATTERN = /^((north|south)?(east|west)|north|south)$/i;
const CORNER_PATTERN = / corner$/;
// "elevator" follows the street: "7th St elevator north of Pennsylvania Ave".
const STREET_END_PATTERN = /(?= (?:between|near|(?:north|south|east|west) of) )|$/;

/**
 * Returns `{ name, shortName, signLetter, isElevator }` for each entrance stop of a station. Names
 * and short names are unique within the station.
 */
export function nameEntrances(stops, station) {
  const entrances = stops.map((stop) => parseEntrance(stop, station));
  return entrances.map((entrance) => ({
    name: formatLabel(getText(entrance), listNotes(entrance, entrances)),
    shortName: formatLabel(getShortText(entrance), listShortNotes(entrance, entrances)),
    signLetter: entrance.signLetter,
    isElevator: entrance.isElevator,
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
    shortLocation: shortenLocation(location),
    notes,
    signLetter: fromName.signLetter ?? fromDescription.signLetter,
    isElevator: fromName.isElevator || fromDescription.isElevator,
  };
}

function getText({ location, isElevator }) {
  if (location === '') return isElevator ? 'Elevator' : 'Entrance';
  if (DIRECTION_PATTERN.test(location))
    return `${location} ${isElevator ? 'elevator' : 'entrance'}`;
  return isElevator ? location.replace(STREET_END_PATTERN, ' elevator') : location;
}

function getShortText({ shortLocation, isElevator }) {
  return isElevator ? 'Elevator' : shortLocation || 'Entrance';
}

function formatLabel(text, notes) {
  return notes.length === 0 ? text : `${text} (${notes.join(', ')})`;
}

function listNotes(entrance, entrances) {
  const neighbors = entrances.filter((other) => other.shortLocation === entrance.shortLocation);
  const duplicates = neighbors.filter((other) => other.isElevator === entrance.isElevator);
  if (duplicates.length === 1) {
    const isRelative = (note) => CORNER_PATTERN.test(note) || DIRECTION_PATTERN.test(note);
    return entrance.notes.filter((note) => !isRelative(note) || !isSharedNote(note, neighbors));
  }
  if (areDistinct(duplicates.map(({ notes }) => notes.join()))) return entrance.notes;
  // A shared note such as "south side" would seem to contradict the distinction "north".
  const ownNotes = entrance.notes.filter(
    (note) => !isSharedNote(note, duplicates) && !DIRECTION_PATTERN.test(note),
  );
  return [getDistinction(entrance, duplicates), ...ownNotes];
}

function listShortNotes(entrance, entrances) {
  const duplicates = entrances.filter((other) => getShortText(other) === getShortText(entrance));
  if (duplicates.length === 1) return [];
  // Corners and sides of different streets say nothing about relative position.
  const isOneLocation = duplicates.every((other) => other.shortLocation === entrance.shortLocation);
  return isOneLocation && areDistinct(duplicates.map(getShortNote))
    ? [getShortNote(entrance)]
    : [getDistinction(entrance, duplicates)];
}

function getShortNote({ notes }) {
  return notes[0]?.replace(/ (side|corner)$/, '');
}

function isSharedNote(note, entrances) {
  return entrances.every(({ notes }) => notes.includes(note));
}

function getDistinction(entrance, duplicates) {
  return findDistinctions(duplicates.map(({ stop }) => stop))[duplicates.indexOf(entrance)];
}
