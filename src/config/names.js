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
    area baggage bay bus claim connection corner courtyard garage parking
    pavilion pedestrian side train tunnel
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
export const ENTRANCE_NAME_CORRECTIONS = toMap({
  // Too long or too vague to read at a glance.
  ENT_A06_W_EL: 'Connecticut Ave south of Veazey St (west side)',
  ENT_A11_E: 'Parking lot, Tuckerman Ln',
  ENT_A13_W: 'Chapman Ave between Halpine Rd & Twinbrook Pkwy',
  ENT_B03_AMTRAK: 'Amtrak terminal (1st St NE)',
  ENT_B03_S: 'Massachusetts Ave NE (upper concourse, buses, shops)',
  ENT_B10_E: 'Georgia Ave & Reedie Dr',
  ENT_D03_F03_N: '7th St & Maryland Ave',
  ENT_D13_NW: 'Ellin Rd & Harkins Rd',
  ENT_F07_S: 'Alabama Ave & 13th St SE',
  ENT_F09_M: 'Naylor Rd & Branch Ave',
  ENT_F10_B: 'Pedestrian bridge',
  ENT_K06_N: 'North bus bay',
  ENT_K06_S: 'Leesburg Pike & I-66',
  ENT_K08_N: 'I-66 (north side)',
  ENT_K08_S: 'I-66 (south side)',
  ENT_N07_N_PAV: 'Sunset Hills Rd (north bus bay)',
  ENT_N07_N_PAV_EL: 'Sunset Hills Rd (north bus bay)',
  'ENT_N10_AIRPORT_GATE_1-2': 'Baggage claim 12-13',
  'ENT_N10_AIRPORT_GATE_3-4': 'Baggage claim 4-5',
  // Contradicted by the entrance's own coordinates, in one archive or in all.
  ENT_E02_N: '7th & S St NW (NE corner)',
  ENT_E02_S: 'R St between 7th & 8th St (north side)',
  ENT_E04_W: '14th & Irving St NW (SW corner)',
  ENT_E04_W_EL: '14th & Irving St NW (SW corner)',
  ENT_N08_S_PAV: 'South bus bay',
  ENT_N08_S_PAV_EL: 'South bus bay',
  ENT_N11_N_PAV: 'North bus bay',
});

function toMap(object) {
  return new Map(Object.entries(object));
}

function indexByLowerCase(words) {
  return new Map(words.match(/\S+/g).map((word) => [word.toLowerCase(), word]));
}
