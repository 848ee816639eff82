import { createFakeFileStore } from '../../../dev/fakeFileStore';
import { createFakeLogger } from '../../../dev/fakeLogger';
import { importSchedule } from '../../gtfs/importSchedule';
import { writeSchedule } from '../../services/scheduleFiles';
import { createScheduleRepository } from '../../services/scheduleRepository';
import { BUNDLED_DATE, buildLaterArchive, getDateAfterBundled } from '../support/scheduleFixtures';

function openRepository(files) {
  return createScheduleRepository({ files, logger: createFakeLogger() });
}

async function createStoredSchedule(dayCount) {
  const files = createFakeFileStore();
  writeSchedule(files, await importSchedule(buildLaterArchive(dayCount)));
  return files;
}

test.each([
  [-1, BUNDLED_DATE],
  [1, getDateAfterBundled(1)],
])('with a stored schedule %i days after the bundled one, %s is used', async (days, expected) => {
  const repository = openRepository(await createStoredSchedule(days));

  expect(repository.getNetworkIndex().feedDate).toBe(expected);
});

test('a download older than the bundled schedule is not stored', async () => {
  const files = createFakeFileStore();
  const repository = openRepository(files);

  repository.replaceSchedule(await importSchedule(buildLaterArchive(-1)));

  expect([repository.getNetworkIndex().feedDate, files.listNames()]).toEqual([BUNDLED_DATE, []]);
});

test('each part is read once, and only when it is asked for', async () => {
  const files = await createStoredSchedule(7);
  const readText = jest.spyOn(files, 'readText');
  const repository = openRepository(files);

  repository.getNetworkIndex();
  repository.getTimetable();
  repository.getTimetable();

  expect(readText.mock.calls).toEqual([['1.network.json'], ['1.timetable.json']]);
});

test.each([
  ['truncated', (text) => text.slice(0, -1)],
  ['of another version', (text) => text.replace('"version":1', '"version":2')],
  ['without coordinates', (text) => text.replace('"lat"', '"x"')],
])('a stored network that is %s is replaced by the bundled one', async (name, corruptText) => {
  const files = await createStoredSchedule(7);
  files.writeText('1.network.json', corruptText(files.readText('1.network.json')));

  expect(openRepository(files).getNetworkIndex().feedDate).toBe(BUNDLED_DATE);
});

describe.each(['', '{"version":1,"data":{}}'])('a stored timetable with the text %j', (text) => {
  let files;

  beforeEach(async () => {
    files = await createStoredSchedule(7);
    files.writeText('1.timetable.json', text);
  });

  test('counts as empty, and is not replaced by that of another network', () => {
    expect(openRepository(files).getTimetable()).toMatchObject({ patterns: [], services: [] });
  });

  test('makes the next launch use the bundled schedule', () => {
    openRepository(files).getTimetable();

    expect(openRepository(files).getNetworkIndex().feedDate).toBe(BUNDLED_DATE);
  });
});
