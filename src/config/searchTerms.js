/** The full words behind the abbreviations in station names. */
export const ABBREVIATIONS = new Map([
  ['av', 'avenue'],
  ['blvd', 'boulevard'],
  ['md', 'maryland'],
  ['mt', 'mount'],
  ['rd', 'road'],
  ['sq', 'square'],
  ['st', 'street'],
  ['sw', 'southwest'],
  ['u', 'university'],
]);

/** Airport codes, former names and landmarks, keyed by whole words of the station's name. */
export const STATION_ALIASES = [
  ['national airport', 'dca'],
  ['dulles', 'iad'],
  ['gallery place', 'chinatown'],
  ['woodley park', 'zoo'],
  ['woodley park', 'adams morgan'],
  ['mt vernon', 'convention center'],
  ['archives', 'navy memorial'],
  ['archives', 'penn quarter'],
  ['north bethesda', 'white flint'],
  ['hyattsville crossing', 'prince georges plaza'],
  ['college park', 'umd'],
];
