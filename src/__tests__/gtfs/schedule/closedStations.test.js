import { assertScheduleCoversNetwork, importSchedule } from '../../../gtfs/importSchedule';
import { buildScheduleArchive } from '../../support/buildScheduleArchive';
import { importFiles, replaceText } from '../../support/scheduleEdits';

const removeRows = (pattern) => replaceText(new RegExp(`^.*(${pattern}).*\n`, 'gm'), '');
const listStationIds = ({ network }) => network.stations.map((station) => station.id);

let currentNetwork;

beforeAll(async () => {
  currentNetwork = (await importFiles()).network;
});

const importUpdate = (files) => importSchedule(buildScheduleArchive({ files }), { currentNetwork });

test('a station that no trip serves keeps its lines, platforms, groups and entrances', async () => {
  const { network } = await importUpdate({ 'stop_times.txt': removeRows('PF_W') });

  const station = network.stations.find(({ id }) => id === 'STN_W');
  expect(station).toMatchObject({
    lineIds: ['RED'],
    platformStopIds: ['PF_W'],
    directionGroups: [{ label: 'Toward East Av' }],
  });
  expect(network.entrances.map(({ id }) => id)).toEqual(['ENT_C', 'ENT_W', 'ENT_W_EL']);
});

test('a closed station keeps its alphabetical position', async () => {
  const schedule = await importUpdate({ 'stop_times.txt': removeRows('PF_C_') });

  expect(listStationIds(schedule)).toEqual(['STN_C', 'STN_E', 'STN_N', 'STN_S', 'STN_W']);
});

test('a line that is closed with its stations stays, in display order', async () => {
  const { network } = await importUpdate({
    'trips.txt': removeRows('RED_'),
    'stop_times.txt': removeRows('RED_'),
  });

  expect(network.lines.map((line) => line.id)).toEqual(['RED', 'BLUE']);
});

test('a station that leaves stops.txt is removed', async () => {
  const schedule = await importUpdate({
    'stops.txt': removeRows('STN_W'),
    'stop_times.txt': removeRows('PF_W'),
  });

  expect(listStationIds(schedule)).toEqual(['STN_C', 'STN_E', 'STN_N', 'STN_S']);
});

test('a station whose platform moves to a new station id is removed', async () => {
  const schedule = await importUpdate({
    'stops.txt': (text) =>
      `${text.replace('0,STN_W', '0,STN_NEW')}STN_NEW,West End,,38.9,-77.02,1,,`,
  });

  expect(listStationIds(schedule)).toEqual(['STN_C', 'STN_E', 'STN_N', 'STN_S', 'STN_NEW']);
});

test('closed stations do not count toward half of the current network', async () => {
  const schedule = await importUpdate({
    'trips.txt': removeRows('BLUE_'),
    'stop_times.txt': removeRows('BLUE_|PF_W'),
  });

  expect(() => assertScheduleCoversNetwork(schedule, currentNetwork)).toThrow(
    'Schedule has 2 stations, under half of the current 5',
  );
});
