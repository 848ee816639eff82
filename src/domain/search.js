import { ABBREVIATIONS, STATION_ALIASES } from '../config/searchTerms';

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
    const aliasWords = STATION_ALIASES.filter(([key]) =>
      ` ${phrase} `.includes(` ${key} `),
    ).flatMap(([, aliases]) => aliases.split(' '));
    const words = [...nameWords, ...fullWords, ...aliasWords];
    return { station, phrase, joinedName: nameWords.join(''), words };
  });
}

/** Returns the stations that match `query` and, unless it is null, serve `lineId`. */
export function searchStations(searchIndex, { query, lineId }) {
  const queryWords = splitWords(query);
  const queryPhrase = queryWords.join(' ');
  const joinedQuery = queryWords.join('');

  function matchesQuery({ phrase, joinedName, words }) {
    return (
      phrase.includes(queryPhrase) ||
      joinedName.startsWith(joinedQuery) ||
      queryWords.every((queryWord) => words.some((word) => word.startsWith(queryWord)))
    );
  }

  return searchIndex
    .filter((entry) => lineId === null || entry.station.lineIds.includes(lineId))
    .filter(matchesQuery)
    .map((entry) => entry.station);
}
