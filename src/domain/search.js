import { ABBREVIATIONS, STATION_ALIASES } from '../config/searchTerms';

// An alias is not on screen, so a match on its first letters would look like a fault.
const MIN_ALIAS_QUERY_LENGTH = 3;

function splitWords(text) {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'‘’`´]/g, '')
    .split(/[\s\-–—/.,&()]+/)
    .filter(Boolean);
}

export function buildSearchIndex(stations) {
  return stations.map((station) => {
    const nameWords = splitWords(station.name);
    const phrase = nameWords.join(' ');
    const fullWords = nameWords.flatMap((word) => ABBREVIATIONS.get(word) ?? []);
    const aliases = STATION_ALIASES.filter(([key]) => ` ${phrase} `.includes(` ${key} `)).map(
      ([, alias]) => alias,
    );
    return {
      station,
      phrase,
      joinedName: nameWords.join(''),
      words: [...nameWords, ...fullWords],
      aliases,
    };
  });
}

/** Returns the stations that match `query` and, unless it is null, serve `lineId`. */
export function searchStations(searchIndex, { query, lineId }) {
  const queryWords = splitWords(query);
  const queryPhrase = queryWords.join(' ');
  const joinedQuery = queryWords.join('');

  function matchesQuery({ phrase, joinedName, words, aliases }) {
    return (
      phrase.includes(queryPhrase) ||
      joinedName.startsWith(joinedQuery) ||
      (queryPhrase.length >= MIN_ALIAS_QUERY_LENGTH &&
        aliases.some((alias) => alias.startsWith(queryPhrase))) ||
      queryWords.every((queryWord) => words.some((word) => word.startsWith(queryWord)))
    );
  }

  return searchIndex
    .filter((entry) => lineId === null || entry.station.lineIds.includes(lineId))
    .filter(matchesQuery)
    .map((entry) => entry.station);
}
