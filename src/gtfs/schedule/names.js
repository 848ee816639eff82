import { STATION_NAME_CORRECTIONS, STATION_SHORT_NAMES, WORD_SPELLINGS } from '../../config/names';

const WORD_PATTERN = /[A-Za-z0-9\u00c0-\u024f']+/g;
const STATION_SUFFIX_PATTERN = / (metrorail|metro) station$/i;

/** Collapses white space, title-cases upper-case text, and applies `WORD_SPELLINGS`. */
export function normalizeWords(text) {
  const isUpperCase = text === text.toUpperCase();
  return collapseSpaces(text).replace(WORD_PATTERN, (word) => {
    const lowerCaseWord = word.toLowerCase();
    if (WORD_SPELLINGS.has(lowerCaseWord)) return WORD_SPELLINGS.get(lowerCaseWord);
    if (/^\d+(st|nd|rd|th)$/.test(lowerCaseWord)) return lowerCaseWord;
    return isUpperCase ? capitalize(lowerCaseWord) : word;
  });
}

export function collapseSpaces(text) {
  return text.replace(/\s+/g, ' ').replaceAll('\u2019', "'").trim();
}

export function capitalize(text) {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function cleanStationName(feedName) {
  const name = normalizeWords(collapseSpaces(feedName).replace(STATION_SUFFIX_PATTERN, ''))
    // Station signs abbreviate Avenue as "Av".
    .replace(/\bAve\b/g, 'Av');
  return STATION_NAME_CORRECTIONS.get(name) ?? name;
}

export function getShortStationName(name) {
  return STATION_SHORT_NAMES.get(name) ?? name;
}

export function cleanLineName(feedName) {
  return normalizeWords(feedName).replace(/^Metrorail | Line$/gi, '');
}
