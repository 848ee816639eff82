// How the schedule import turns WMATA's names into the ones that riders read (docs/schedule.md).

/** Lines that are not listed follow in alphabetical order. */
export const LINE_DISPLAY_ORDER = ['Red', 'Blue', 'Green', 'Orange', 'Silver', 'Yellow'];

export const STATION_NAME_CORRECTIONS = toMap({
  'Potomac Yard/VT': 'Potomac Yard',
  'Potomac Yard-VT': 'Potomac Yard',
});

/** For direction headings and map labels. */
export const STATION_SHORT_NAMES = toMap({
  'Downtown Largo': 'Largo',
  'Franconia-Springfield': 'Franconia',
  'Ronald Reagan Washington National Airport': 'National Airport',
  'Washington Dulles International Airport': 'Dulles Airport',
});

/** Words that title case gets wrong, by their lower-case form. */
export const WORD_SPELLINGS = indexByLowerCase(`
  AU CUA DC DOT GMU GWU MARC MU UDC VRE VT NE NW SE SW
  L'Enfant McCormack McLean McPherson NoMa
  and at between for from near of opposite to
`);

/** Abbreviations, common nouns and the feed's typos in entrance names, by their lower-case form. */
export const STREET_WORD_SPELLINGS = new Map([
  ...indexByLowerCase(`
    area baggage bay bridge bus claim connection corner courtyard garage island main parking
    pavilion pedestrian side terminal train tunnel
  `),
  ...toMap({
    and: '&',
    av: 'Ave',
    avenue: 'Ave',
    avenues: 'Ave',
    aves: 'Ave',
    betw: 'between',
    busbay: 'bus bay',
    drive: 'Dr',
    entracne: 'Entrance',
    first: '1st',
    freeway: 'Fwy',
    garret: 'Garrett',
    highway: 'Hwy',
    lane: 'Ln',
    parkway: 'Pkwy',
    place: 'Pl',
    street: 'St',
    sts: 'St',
    stuard: 'Stuart',
    terrace: 'Ter',
    veazy: 'Veazey',
    xing: 'Crossing',
  }),
]);

/** Replacements for names that no rule can repair, by `stop_id`. Notes go in parentheses. */
export const ENTRANCE_NAME_CORRECTIONS = toMap({});

function toMap(object) {
  return new Map(Object.entries(object));
}

function indexByLowerCase(words) {
  return new Map(words.match(/\S+/g).map((word) => [word.toLowerCase(), word]));
}
