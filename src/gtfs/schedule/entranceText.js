import { STREET_WORD_SPELLINGS } from '../../config/names';
import { capitalize, collapseSpaces, normalizeWords } from './names';

const SIGN_LETTER_PATTERN = /\bEntrance ([A-Z])\b(?: Elevator)? - /i;
const SIDE_PATTERN = /^(\w+ (?:corner|side))(?: of)? /i;
const PLATFORM_PATTERN = / for \w+ Line (to .+)$/i;
const PARENTHESES_PATTERN = / ?\(([^()]*)\)/g;
const RELATION_PATTERN = / (?:&|at|near|opposite|(?:north|south|east|west) of) /;
const QUADRANT_PATTERN = / [NS][EW]$/;

// The feed's habits, in order: "9St", "Ave Ave", "K St, NW", "East Side", "13 & U St".
const UNSPACED_STREET_PATTERN = /\b([2-9])St\b/i;
const REPEATED_WORD_PATTERN = /\b(\w+) \1\b/g;
const REDUNDANT_COMMA_PATTERN = /,(?= ([NS][EW]|between|(north|south|east|west) of)\b)/gi;
const COMPASS_WORD_PATTERN = /\b(north|south|east|west)(?= (of|side|entrance|elevator)\b|\))/gi;
const STREET_NUMBER_PATTERN = /^\d{1,2}(?= St\b| & )/;
const ORDINAL_SUFFIXES = { 1: 'st', 2: 'nd', 3: 'rd' };

/**
 * Splits the feed's name or description of an entrance into its parts. For example,
 * "Farragut West - NW Corner 18Th & I Sts., NW (Elevator)" has the `location` "18th & I St NW" and
 * the `notes` ["NW corner"].
 */
export function parseEntranceName(feedText, stationName) {
  const text = collapseSpaces(feedText);
  const notes = [];
  const takeNote = (_, note) => {
    const cleanNote = note.replace(/ ?\b(elevator|entrance)\b/gi, '');
    if (cleanNote !== '') notes.push(cleanNote);
    return '';
  };
  const location = cleanStreetWords(removeStationName(text, stationName))
    .replace(SIDE_PATTERN, takeNote)
    .replace(PARENTHESES_PATTERN, takeNote)
    .replace(PLATFORM_PATTERN, takeNote)
    .replace(/^(station )?(entrance )?(from|to) (the )?/i, '')
    .replace(/( ?\b(station|elevator|entrance))+$/i, '');
  return {
    location: capitalize(location),
    notes,
    signLetter: SIGN_LETTER_PATTERN.exec(text)?.[1].toUpperCase() ?? null,
    isElevator: /\belevator\b/i.test(text),
  };
}

/** Shortens a location for a map label: "12th & G St NW" becomes "12th & G". */
export function shortenLocation(location) {
  const streets = location.split(/,| between /)[0].split(RELATION_PATTERN);
  if (streets.length === 1) return streets[0].replace(QUADRANT_PATTERN, '');
  return streets.slice(0, 2).map(shortenStreet).join(' & ');
}

function shortenStreet(street) {
  return street
    .replace(QUADRANT_PATTERN, '')
    .replace(/^[NS] (?=\w{3})/, '')
    .replace(/^(?!(?:North|South|East|West) )(.+) (?:St|Ave|Rd|Dr|Blvd|Ln|Pkwy|Hwy|Pl|Ter)$/, '$1');
}

// The text before " - " is a sign letter or the station's name, in any of several spellings.
function removeStationName(text, stationName) {
  const separatorIndex = text.indexOf(' - ');
  const rest = (separatorIndex === -1 ? text : text.slice(separatorIndex + ' - '.length))
    .replace(/, [^,]* metrorail station$/i, '')
    .replace(/^.* metrorail station ?/i, '');
  const lowerCaseRest = rest.toLowerCase();
  const lowerCaseName = stationName.toLowerCase();
  if (lowerCaseRest.endsWith(`, ${lowerCaseName}`)) return rest.slice(0, -stationName.length - 2);
  // In "Naylor Rd & Branch Ave", the station's name is the street.
  const hasNamePrefix =
    separatorIndex === -1 &&
    lowerCaseRest.startsWith(lowerCaseName) &&
    /\bentrance$/.test(lowerCaseRest);
  return hasNamePrefix || lowerCaseRest === lowerCaseName ? rest.slice(stationName.length) : rest;
}

function cleanStreetWords(text) {
  return normalizeWords(text.replaceAll('.', '').replace(UNSPACED_STREET_PATTERN, '$1 St'))
    .replace(/[A-Za-z]+/g, (word) => STREET_WORD_SPELLINGS.get(word.toLowerCase()) ?? word)
    .replace(REPEATED_WORD_PATTERN, '$1')
    .replace(REDUNDANT_COMMA_PATTERN, '')
    .replace(COMPASS_WORD_PATTERN, (word) => word.toLowerCase())
    .replace(STREET_NUMBER_PATTERN, (number) => formatOrdinal(Number(number)));
}

function formatOrdinal(number) {
  const isTeen = number >= 11 && number <= 13;
  const suffix = isTeen ? 'th' : (ORDINAL_SUFFIXES[number % 10] ?? 'th');
  return `${number}${suffix}`;
}
