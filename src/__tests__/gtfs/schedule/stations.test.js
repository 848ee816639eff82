import {
  addRedTrips,
  appendRows,
  combineFiles,
  importFiles,
  replaceText,
} from '../../support/scheduleEdits';

async function importStation(stationId, files) {
  const { network } = await importFiles(files);
  return network.stations.find((station) => station.id === stationId);
}

describe('lines', () => {
  test('are in display order, not file order', async () => {
    expect((await importFiles()).network.lines).toEqual([
      { id: 'RED', name: 'Red', letter: 'R', colorHex: '#C80F2D' },
      { id: 'BLUE', name: 'Blue', letter: 'B', colorHex: '#009CDE' },
    ]);
  });

  test('have the same name and letter in an older archive', async () => {
    const files = { 'routes.txt': replaceText('R,Red', 'Red,Metrorail Red Line') };

    expect((await importFiles(files)).network.lines[0]).toMatchObject({ name: 'Red', letter: 'R' });
  });

  test('are gray without a color', async () => {
    const files = { 'routes.txt': replaceText('C80F2D', '') };

    expect((await importFiles(files)).network.lines[0].colorHex).toBe('#808080');
  });

  test.each([
    ['a bus route', 'BUS', 'Bridge', 3],
    ['a shuttle that is typed as rail', 'SHUTTLE', 'Shuttle', 1],
    ['the non-revenue route', 'NR', 'No Passenger', 1],
  ])('exclude %s and its stops', async (_, routeId, name, type) => {
    const schedule = await importFiles({
      'routes.txt': appendRows([`${routeId},,${name},${type},000000`]),
      'stops.txt': appendRows(['CURB,Curb,,38.95,-77.05,0,,']),
      'trips.txt': appendRows([`${routeId},DAILY,OTHER,,`]),
      'stop_times.txt': appendRows([
        'OTHER,09:00:00,09:00:00,CURB,1,0',
        'OTHER,09:09:00,09:09:00,PF_W,2,0',
      ]),
    });

    expect(schedule).toEqual(await importFiles());
  });
});

describe('stations', () => {
  test('are in alphabetical order', async () => {
    const { stations } = (await importFiles()).network;

    expect(stations.map((station) => station.name)).toEqual([
      'Central Sq',
      'East Av',
      'North Park',
      'South Park',
      'West End',
    ]);
  });

  test('have four direction groups when two levels cross', async () => {
    const { directionGroups } = await importStation('STN_C');

    expect(
      directionGroups.map(({ id, label, platformStopIds }) => [id, label, platformStopIds]),
    ).toEqual([
      ['RED:0', 'Toward East Av', ['PF_C_UPPER']],
      ['RED:1', 'Toward West End', ['PF_C_UPPER']],
      ['BLUE:0', 'Toward South Park', ['PF_C_LOWER']],
      ['BLUE:1', 'Toward North Park', ['PF_C_LOWER']],
    ]);
  });

  test('have one group for lines that share a platform', async () => {
    const station = await importStation('STN_C', {
      'stop_times.txt': replaceText(/_LOWER/g, '_UPPER'),
    });

    expect(station.directionGroups.map(({ label, lineIds }) => [label, lineIds])).toEqual([
      ['Toward East Av / South Park', ['RED', 'BLUE']],
      ['Toward West End / North Park', ['RED', 'BLUE']],
    ]);
  });

  test('keep their levels apart when a rare trip uses the other one', async () => {
    const files = combineFiles(
      addRedTrips(5, ['PF_W', 'PF_C_UPPER', 'PF_E']),
      addRedTrips(1, ['PF_W', 'PF_C_LOWER', 'PF_E'], 'REROUTED'),
    );

    expect((await importStation('STN_C', files)).directionGroups).toHaveLength(4);
  });

  test('have no group toward a terminal at that terminal', async () => {
    const { directionGroups } = await importStation('STN_E');

    expect(directionGroups.map((group) => group.label)).toEqual(['Toward West End']);
  });

  test('have no group where riders can only get off', async () => {
    const files = { 'stop_times.txt': replaceText('PF_C_UPPER,2,0', 'PF_C_UPPER,2,1') };

    const { directionGroups } = await importStation('STN_C', files);

    expect(directionGroups.map((group) => group.id)).toEqual(['RED:1', 'BLUE:0', 'BLUE:1']);
  });

  test.each([
    [2, 'Toward East Av'],
    [3, 'Toward East Av / Central Sq'],
  ])('with %i short turns to 7 full trips are headed "%s"', async (shortTurnCount, label) => {
    const files = combineFiles(
      addRedTrips(6, ['PF_W', 'PF_C_UPPER', 'PF_E']),
      addRedTrips(shortTurnCount, ['PF_W', 'PF_C_UPPER'], 'SHORT'),
    );

    expect((await importStation('STN_W', files)).directionGroups[0].label).toBe(label);
  });
});
