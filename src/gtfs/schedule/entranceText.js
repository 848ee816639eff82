import { STREET_WORD_SPELLINGS } from '../../config/names';
import { capitalize, collapseSpaces, normalizeWords } from './names';

const SEPARATOR_PATTERN = / [-\u2013] | ?\u2014 ?|: /g;
const SIGN_LETTER_PATTERN = /\b(?:Entrance|Exit) ([A-Z])\b(?: Elevator)? - /i;
const ELEVATOR_PATTERN = /\belevators?\b/i;
const NO_ELEVATOR_PATTERN = /\b(no|not|non|without)[ -](an )?elevators?\b/i;
// "Elevator" and "North Entrance" as notes. The first group is the direction, if there is one.
const ENTRANCE_TYPE_PATTERN =
  /^(north\w*|south\w*|east|west)?(?: ?(?:elevators?|entrance|only))+$/i;
const TYPE_SUFFIX_PATTERN = /( ?\b(station|elevators?|entrance))+$/i;
const SIDE_PATTERN = /^(\w+ (?:corner|side))(?: of)? /i;
const PLATFORM_PATTERN = / for \w+ Line (to .+)$/i;
const PARENTHESES_PATTERN = / ?\(([^()]*)\)/g;
const RELATION_PATTERN = / (?:&|at|near|opposite|(?:north|south|east|west) of) /;
const QUADRANT_PATTERN = / [NS][EW]$/;
const STREET_PATTERN = /^(.+) (?:St|Ave|Rd|Dr|Blvd|Ln|Pkwy|Hwy|Pl|Ter)$/;
const COMPASS_STREET_PATTERN = /^(?:North|South|East|West) /;

// Irregular forms in the feed, in order: "9St", "Ave Ave", "K St, NW", "East Side", "13 & U St",
// "9th St & G St", and an intersection that is followed by "north of" a third street.
const UNSPACED_STREET_PATTERN = /\b([2-9])St\b/i;
const REPEATED_WORD_PATTERN = /\b(\w+) \1\b/g;
const REDUNDANT_COMMA_PATTERN = /,(?= ([NS][EW]|between|(north|south|east|west) of)\b)/gi;
const COMPASS_WORD_PATTERN = /\b(north|south|east|west)(?= (of|side|entrance|elevator)\b|\))/gi;
const STREET_NUMBER_PATTERN = /^\d{1,2}(?= St\b| & )/;
const REPEATED_SUFFIX_PATTERN = /(?<=\d\w\w) St(?= & \w+ St\b)/;
const THIRD_STREET_PATTERN = /( & [^(]+) (?:north|south|east|west) of .+$/;
const ORDINAL_SUFFIXES = { 1: 'st', 2: 'nd', 3: 'rd' };

/**
 * Splits the feed's name or description of an entrance into its parts. For example,
 * "Farragut West - NW Corner 18Th & I Sts., NW (Elevator)" has the `location` "18th & I St NW" and
 * the `notes` ["NW corner"].
 */
export function parseEntranceName(feedText, stationName) {
  const text = collapseSpaces(feedText).replace(SEPARATOR_PATTERN, ' - ');
  const notes = [];
  const extractNote = (_, noteText) => {
    const note = noteText.replace(ENTRANCE_TYPE_PATTERN, '$1');
    if (note !== '') notes.push(note);
    return '';
  };
  const location = cleanStreetWords(extractLocationText(text, stationName))
    .replace(SIDE_PATTERN, extractNote)
    .replace(PARENTHESES_PATTERN, extractNote)
    .replace(PLATFORM_PATTERN, extractNote)
    .replace(THIRD_STREET_PATTERN, '$1')
    .replace(/^(station )?(entrance )?(from|to) (the )?/i, '');
  return {
    location: capitalize(
      NO_ELEVATOR_PATTERN.test(location) ? location : location.replace(TYPE_SUFFIX_PATTERN, ''),
    ),
    notes,
    signLetter: SIGN_LETTER_PATTERN.exec(text)?.[1].toUpperCase() ?? null,
    isElevator: ELEVATOR_PATTERN.test(text) && !NO_ELEVATOR_PATTERN.test(text),
  };
}

/** Shortens a location for a map label: "12th & G St NW" becomes "12th & G". */
export function shortenLocation(location) {
  const streets = location.split(/,| between /)[0].split(RELATION_PATTERN);
  // "Tysons One & Tysons" would read as a typo.
  if (
    streets.length === 1 ||
    shortenStreet(streets[0]).startsWith(`${shortenStreet(streets[1])} `)
  ) {
    return streets[0].replace(QUADRANT_PATTERN, '');
  }
  return streets.slice(0, 2).map(shortenStreet).join(' & ');
}

function shortenStreet(street) {
  const name = street.replace(QUADRANT_PATTERN, '').replace(/^[NS] (?=\w{3})/, '');
  return COMPASS_STREET_PATTERN.test(name) ? name : name.replace(STREET_PATTERN, '$1');
}

// The text before " - " is a sign letter or the station's name in any spelling, unless it is a
// street. Parts after the location become notes in parentheses.
function extractLocationText(text, stationName) {
  const parts = text.split(' - ');
  const hasPrefix = parts.length > 1 && !isStreetLocation(parts[0], stationName);
  const [location, ...details] = hasPrefix ? parts.slice(1) : parts;
  const notes = details.map((detail) => detail.replace(/^[^(]*[^( ]/, '($&)'));
  return [removeStationName(location, stationName, hasPrefix), ...notes].join(' ');
}

function isStreetLocation(text, stationName) {
  const cleanText = cleanStreetWords(text).replace(QUADRANT_PATTERN, '');
  const isStationName = stationName.toLowerCase().includes(cleanText.split(' ')[0].toLowerCase());
  return RELATION_PATTERN.test(cleanText) || (STREET_PATTERN.test(cleanText) && !isStationName);
}

function removeStationName(text, stationName, isPrefixRemoved) {
  const rest = text
    .replace(/, [^,]* metrorail station$/i, '')
    .replace(/^.* metrorail station ?/i, '');
  const lowerCaseRest = rest.toLowerCase();
  const lowerCaseName = stationName.toLowerCase();
  if (lowerCaseRest.endsWith(`, ${lowerCaseName}`)) return rest.slice(0, -stationName.length - 2);
  // In "Naylor Rd & Branch Ave", the station's name is the street.
  const hasNamePrefix =
    !isPrefixRemoved &&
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
    .replace(STREET_NUMBER_PATTERN, (number) => formatOrdinal(Number(number)))
    .replace(REPEATED_SUFFIX_PATTERN, '');
}

function formatOrdinal(number) {
  const isTeen = number >= 11 && number <= 13;
  const suffix = isTeen ? 'th' : (ORDINAL_SUFFIXES[number % 10] ?? 'th');
  return `${number}${suffix}`;
}
