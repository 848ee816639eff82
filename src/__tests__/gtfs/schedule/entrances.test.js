import { appendRows, importFiles, replaceText } from '../../support/scheduleEdits';

async function importEntrance(entranceId, files) {
  const { network } = await importFiles(files);
  return network.entrances.find((entrance) => entrance.id === entranceId);
}

describe('entrances', () => {
  test.each([
    ['ENT_W', false],
    ['ENT_W_EL', true],
    ['ENT_C', null],
  ])('%s has wheelchair access %s', async (entranceId, wheelchair) => {
    expect(await importEntrance(entranceId)).toMatchObject({ wheelchair });
  });

  test('are found by location_type, not by id prefix', async () => {
    const { network } = await importFiles({
      'stops.txt': appendRows([
        'ENT_NODE,Landing,,38.9,-77,3,STN_E,',
        'DOOR,Main St,,38.9,-77,2,STN_E,',
      ]),
    });

    expect(network.entrances.map(({ id }) => id)).toEqual(['ENT_C', 'DOOR', 'ENT_W', 'ENT_W_EL']);
  });

  test.each([
    ['ENT_W', 60, null],
    ['ENT_W_EL', 90, 130],
    ['ENT_C', null, null],
  ])('%s is %s s from the platform, and %s s step-free', async (id, seconds, stepFreeSeconds) => {
    expect(await importEntrance(id)).toMatchObject({
      platformSeconds: seconds,
      stepFreePlatformSeconds: stepFreeSeconds,
    });
  });

  test('have no step-free time if the only elevator is one-way outward', async () => {
    const files = { 'pathways.txt': replaceText('PF_W,NODE_W,5,1', 'PF_W,NODE_W,5,0') };

    expect((await importEntrance('ENT_W_EL', files)).stepFreePlatformSeconds).toBeNull();
  });

  test('count the time to the farthest platform', async () => {
    const files = {
      'pathways.txt': appendRows(['5,ENT_C,PF_C_UPPER,1,1,,50', '6,PF_C_UPPER,PF_C_LOWER,4,0,,30']),
    };

    expect((await importEntrance('ENT_C', files)).platformSeconds).toBe(80);
  });

  test('reach a platform through its boarding area, by length if there is no time', async () => {
    const files = {
      'stops.txt': appendRows(['AREA,,,,,4,PF_C_UPPER,']),
      'pathways.txt': appendRows(['5,ENT_C,AREA,1,1,45,']),
    };

    expect((await importEntrance('ENT_C', files)).platformSeconds).toBe(45);
  });

  test.each([
    ['traversal_time', ',-1'],
    ['length', '-1,'],
  ])('do not use a pathway with a negative %s', async (_, fields) => {
    const files = { 'pathways.txt': appendRows([`5,ENT_W,PF_W,1,1,${fields}`]) };

    expect((await importEntrance('ENT_W', files)).platformSeconds).toBe(60);
  });

  test.each([
    [',', false],
    ['38.9,', false],
    ['N/A,N/A', false],
    ['0,0', false],
    ['38.9091,-77', false],
    ['38.9089,-77', true],
  ])('at "%s", with the station at 38.9,-77, are kept: %s', async (coordinates, isKept) => {
    const files = { 'stops.txt': appendRows([`DOOR,Main St,,${coordinates},2,STN_E,`]) };

    expect((await importEntrance('DOOR', files)) !== undefined).toBe(isKept);
  });

  test('have no time without pathways.txt', async () => {
    expect((await importEntrance('ENT_W', { 'pathways.txt': null })).platformSeconds).toBeNull();
  });
});
