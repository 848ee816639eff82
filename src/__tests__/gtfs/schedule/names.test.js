import { nameEntrances } from '../../../gtfs/schedule/entranceNames';
import { cleanStationName } from '../../../gtfs/schedule/names';

function nameStops(stops, stationName = 'Federal Sq') {
  const defaults = { id: 'ENT', description: '', lat: 38.9, lon: -77 };
  return nameEntrances(
    stops.map((stop) => ({ ...defaults, ...stop })),
    { name: stationName },
  );
}

test.each([
  ['FOGGY BOTTOM-GWU METRORAIL STATION', 'Foggy Bottom-GWU'],
  ['MCPHERSON SQ  METRORAIL STATION', 'McPherson Sq'],
  ['GEORGIA AVE-PETWORTH METRORAIL STATION', 'Georgia Av-Petworth'],
  ['COLLEGE PARK-U OF MD METRORAIL STATION', 'College Park-U of Md'],
  ['UNION STATION METRORAIL STATION', 'Union Station'],
  ['POTOMAC YARD/VT METRORAIL STATION', 'Potomac Yard'],
  ["L'ENFANT PLAZA", "L'Enfant Plaza"],
  ['Union Station', 'Union Station'],
  ['Fairfax-NOVA', 'Fairfax-NOVA'],
])('the station "%s" is named "%s"', (feedName, name) => {
  expect(cleanStationName(feedName)).toBe(name);
});

test.each([
  ['Entrance B - 11Th and G Sts.', '11th & G St', '11th & G'],
  ['Entrance A - 12Th and G Sts. NW (Elevator)', '12th & G St NW elevator', 'Elevator'],
  ['Entrance B - 9St & G St, Federal Sq', '9th & G St', '9th & G'],
  ['Entrance A - 13 & U St', '13th & U St', '13th & U'],
  ['Federal Square - NW Corner 18Th & I Sts., NW', '18th & I St NW', '18th & I'],
  [
    'Federal Sq - Rhode Island Ave Ave., NE, West of 8Th St.',
    'Rhode Island Ave NE west of 8th St',
    'Rhode Island & 8th',
  ],
  [
    'Federal Sq - 7Th St. North of Oak Ave (Elevator)',
    '7th St elevator north of Oak Ave',
    'Elevator',
  ],
  ['Federal Sq - F St., Between 4Th & 5Th Sts. NW', 'F St between 4th & 5th St NW', 'F St'],
  [
    'Federal Sq - Memorial Drive For Blue Line to Largo (Elevator)',
    'Memorial Dr elevator (to Largo)',
    'Elevator',
  ],
  [
    'Federal Sq - Toll Rd Exit 13 & Wiehle Ave',
    'Toll Rd Exit 13 & Wiehle Ave',
    'Toll Rd Exit 13 & Wiehle',
  ],
  ['Federal Sq North Pavilion Entrance', 'North pavilion', 'North pavilion'],
  ['Federal Sq & Main St', 'Federal Sq & Main St', 'Federal Sq & Main'],
  [
    'FEDERAL SQ METRORAIL STATION - EAST SIDE OF OAK AVE. AT 1ST ST.',
    'Oak Ave at 1st St (east side)',
    'Oak & 1st',
  ],
  ['Federal Sq', 'Entrance', 'Entrance'],
  ['Federal Sq - North Entrance', 'North entrance', 'North'],
  ['Wisconsin Ave & Elm St - North Entrance', 'Wisconsin Ave & Elm St', 'Wisconsin & Elm'],
  ['Federal Sq - Elm St - North Entrance (Elevator)', 'Elm St elevator', 'Elevator'],
  ['Elm Street - Bus Bay', 'Elm St (bus bay)', 'Elm St'],
  ['Entrance A \u2013 Wilson Blvd', 'Wilson Blvd', 'Wilson Blvd'],
  ['Federal Sq - Oak Rd (North)', 'Oak Rd', 'Oak Rd'],
  ['Federal Sq - Tysons One Pl & Tysons Blvd', 'Tysons One Pl & Tysons Blvd', 'Tysons One Pl'],
  [
    'Federal Sq - 14Th St. & Oak Ave., SE, North of Elm Ave. (Elevator)',
    '14th St & Oak Ave SE elevator',
    'Elevator',
  ],
])('the entrance "%s" is named "%s", and "%s" on the map', (feedName, name, shortName) => {
  expect(nameStops([{ name: feedName }])[0]).toMatchObject({ name, shortName });
});

test.each([
  ['Entrance  B - 6 St', 'B'],
  ['Entrance A \u2013 Wilson Blvd', 'A'],
  ['Entrance A\u2014Wilson Blvd', 'A'],
  ['Exit A: Wilson Blvd', 'A'],
  ['Federal Sq - Entrance from B St', null],
])('the entrance "%s" has the sign letter %s', (name, signLetter) => {
  expect(nameStops([{ name }])[0].signLetter).toBe(signLetter);
});

test.each([
  ['Oak St (escalator only, no elevator)', 'Oak St (escalator only, no elevator)', false],
  ['Oak St, without an elevator', 'Oak St, without an elevator', false],
  ['Oak St (Elevators)', 'Oak St elevator', true],
  ['Oak St (Elevator Only)', 'Oak St elevator', true],
  ['Oak St Elevators', 'Oak St elevator', true],
])('the entrance "%s" is named "%s", with isElevator %s', (feedName, name, isElevator) => {
  expect(nameStops([{ name: feedName }])[0]).toMatchObject({ name, isElevator });
});

test("an entrance with only the station's name is named from its description", () => {
  const description = 'Federal South Pavilion Elevator Entrance - From South Bus Bay';

  expect(nameStops([{ name: 'Federal Sq', description }])[0]).toMatchObject({
    name: 'South bus bay elevator',
    isElevator: true,
  });
});

test("a correction replaces the feed's name", () => {
  const stop = { id: 'ENT_N11_N_PAV', name: 'Loudoun Gateway - South Busbay' };

  expect(nameStops([stop], 'Loudoun Gateway')[0].name).toBe('North bus bay');
});

test.each([
  [
    'description',
    [{ description: 'West Entrance - Oak St' }, { description: 'East Entrance - Oak St' }],
    ['Oak St (west)', 'Oak St (east)'],
  ],
  ['position', [{ lat: 38.901 }, { lat: 38.899 }], ['Oak St (north)', 'Oak St (south)']],
  [
    'position if the described directions mix axes',
    [
      { description: 'South Entrance', lat: 38.8999, lon: -76.999 },
      { description: 'East Entrance' },
    ],
    ['Oak St (east)', 'Oak St (west)'],
  ],
  [
    'position if it contradicts the description',
    [{ description: 'South Entrance', lat: 38.901 }, { description: 'North Entrance' }],
    ['Oak St (north)', 'Oak St (south)'],
  ],
  [
    'position if only one has a note',
    [{ name: 'Oak St (Busbay)', lat: 38.901 }, {}],
    ['Oak St (north, bus bay)', 'Oak St (south)'],
  ],
  [
    'position, without the side that they share',
    [{ name: 'South Side of Oak St', lat: 38.901 }, { name: 'South Side of Oak St' }],
    ['Oak St (north)', 'Oak St (south)'],
  ],
  ['a number', [{}, {}], ['Oak St (no. 1)', 'Oak St (no. 2)']],
])('entrances with one name are told apart by %s', (_, stops, names) => {
  const entrances = nameStops(stops.map((stop) => ({ name: 'Oak St', ...stop })));

  expect(entrances.map((entrance) => entrance.name)).toEqual(names);
});

test('map labels of one intersection are told apart by corner', () => {
  const entrances = nameStops([{ name: 'NE Corner 7Th & L St' }, { name: 'SW Corner 7Th & L St' }]);

  expect(entrances.map((entrance) => entrance.shortName)).toEqual(['7th & L (NE)', '7th & L (SW)']);
});

test.each([
  ['SW', ['7th & L St (NE corner)', '7th & L St elevator (SW corner)']],
  ['NE', ['7th & L St', '7th & L St elevator']],
])('an entrance on the NE corner and an elevator on the %s are named %j', (corner, names) => {
  const entrances = nameStops([
    { name: 'NE Corner 7Th & L St' },
    { name: `${corner} Corner 7Th & L St (Elevator)` },
  ]);

  expect(entrances.map((entrance) => entrance.name)).toEqual(names);
});

test('map labels of elevators on different streets are told apart by position', () => {
  const entrances = nameStops([
    { name: 'SW Corner Oak St & Elm Ave (Elevator)', lat: 38.901 },
    { name: 'East Side of Main St (Elevator)' },
  ]);

  expect(entrances.map(({ shortName }) => shortName)).toEqual([
    'Elevator (north)',
    'Elevator (south)',
  ]);
});
