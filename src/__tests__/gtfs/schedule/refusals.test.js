import * as fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';

import { importSchedule } from '../../../gtfs/importSchedule';
import { buildScheduleArchive } from '../../support/buildScheduleArchive';
import {
  addRedTrips,
  appendRows,
  combineFiles,
  importFiles,
  replaceText,
} from '../../support/scheduleEdits';

const MEGABYTE = 1024 * 1024;
const CENTRAL_HEADER_BYTES = 46;
const COMPRESSION_OFFSET = 10;
const ORIGINAL_SIZE_OFFSET = 24;

function declareOriginalSize(zipBytes, fileName, byteCount) {
  const buffer = Buffer.from(zipBytes);
  const headerOffset = buffer.lastIndexOf(fileName) - CENTRAL_HEADER_BYTES;
  buffer.writeUInt32LE(byteCount, headerOffset + ORIGINAL_SIZE_OFFSET);
  return new Uint8Array(buffer);
}

describe('an archive is refused', () => {
  test.each([
    ['an empty body', new Uint8Array(0)],
    ['an HTML page', strToU8('<html><body>Sign in to use this network</body></html>')],
    ['a truncated download', buildScheduleArchive().slice(0, -40)],
  ])('if it is %s', async (_, bytes) => {
    await expect(importSchedule(bytes)).rejects.toThrow('Schedule archive is corrupt');
  });

  test('if a changed byte leaves a plausible time', async () => {
    const buffer = Buffer.from(buildScheduleArchive({ level: 0 }));
    buffer.write('06:03:00,06:03:00', buffer.indexOf('06:02:00,06:02:00'));

    await expect(importSchedule(new Uint8Array(buffer))).rejects.toThrow(
      'stop_times.txt is corrupt: CRC-32 mismatch',
    );
  });

  test('if a file has an unsupported compression method', async () => {
    const buffer = Buffer.from(buildScheduleArchive());
    const headerOffset = buffer.lastIndexOf('routes.txt') - CENTRAL_HEADER_BYTES;
    buffer.writeUInt16LE(12, headerOffset + COMPRESSION_OFFSET);

    await expect(importSchedule(new Uint8Array(buffer))).rejects.toThrow(
      'routes.txt has the unsupported compression method 12',
    );
  });

  test('if it holds two feeds', async () => {
    const bytes = zipSync({ 'rail/stops.txt': strToU8(''), 'bus/stops.txt': strToU8('') });

    await expect(importSchedule(bytes)).rejects.toThrow('several feeds: rail/, bus/');
  });

  test('over 50 MB zipped', async () => {
    await expect(importSchedule(new Uint8Array(50 * MEGABYTE + 1))).rejects.toThrow(
      'Schedule is 52428801 bytes zipped, over the limit of 52428800',
    );
  });

  test('over 400 MB unzipped, before any slice is read', async () => {
    const archive = buildScheduleArchive({ level: 0 });
    const bytes = declareOriginalSize(archive, 'shapes.txt', 400 * MEGABYTE);
    const yieldControl = jest.fn();

    await expect(importSchedule(bytes, { yieldControl })).rejects.toThrow(
      'bytes unzipped, over the limit of 419430400',
    );
    expect(yieldControl).not.toHaveBeenCalled();
  });

  test('as soon as a zip bomb passes its declared size', async () => {
    const archive = buildScheduleArchive({ files: { 'routes.txt': () => 'x'.repeat(MEGABYTE) } });

    await expect(importSchedule(declareOriginalSize(archive, 'routes.txt', 100))).rejects.toThrow(
      'routes.txt is corrupt: size is not the declared 100',
    );
  });

  test.each(['stops.txt', 'routes.txt', 'trips.txt', 'stop_times.txt'])(
    'without %s',
    async (fileName) => {
      await expect(importFiles({ [fileName]: null })).rejects.toThrow(`archive has no ${fileName}`);
    },
  );
});

test.each([
  ['calendar_dates.txt', null, 'no service in calendar.txt or calendar_dates.txt'],
  ['calendar_dates.txt', replaceText(',1\n', ',2\n'), 'no rail trip on any calendar date'],
  [
    'calendar_dates.txt',
    replaceText('20261022', '10/22/2026'),
    'date "10/22/2026" is not YYYYMMDD',
  ],
  ['stops.txt', () => '', 'stops.txt: the header row is missing'],
  ['stops.txt', replaceText('stop_lat', 'latitude'), 'stops.txt: missing column stop_lat'],
  ['stops.txt', replaceText('38.9,', ','), 'stops.txt: lat "" is not a number'],
  ['stops.txt', replaceText('38.9,', '389,'), 'stops.txt: lat "389" is out of range'],
  ['stops.txt', replaceText('West End', '"West End'), 'stops.txt: a quoted field is not closed'],
  ['stops.txt', replaceText('West End', ''), 'station "STN_W" has no stop_name'],
  ['stops.txt', replaceText('0,STN_W', '0,STN_X'), 'unknown parent_station "STN_X"'],
  ['stops.txt', (text) => text + 'x'.repeat(70000), 'stops.txt: a row is over 65536 characters'],
  ['trips.txt', replaceText('RED,', 'PINK,'), 'trips.txt: unknown route_id "PINK"'],
  ['trips.txt', replaceText('DAILY', 'OTHER'), 'trips.txt: unknown service_id "OTHER"'],
  ['trips.txt', replaceText('RED_EAST,0', 'RED_EAST,'), 'direction_id "" is not a valid value'],
  ['stop_times.txt', replaceText(/06:02:00/g, '6.02'), 'time "6.02" is not HH:MM:SS'],
  ['stop_times.txt', replaceText(/06:02:00/g, '05:02:00'), 'trip "RED_EAST" run backwards'],
  ['stop_times.txt', replaceText(/06:00:00/g, ''), 'no time at its first or last stop'],
  ['stop_times.txt', replaceText('PF_E,10', 'PF_E,2'), 'has stop_sequence 2 twice'],
  ['stop_times.txt', replaceText('PF_W', 'PF_X'), 'stop_id "PF_X" is not a platform'],
  ['stop_times.txt', replaceText(/BLUE_NORTH[^]*/, ''), '"BLUE_NORTH" has fewer than 2 stops'],
  ['stop_times.txt', appendRows(['GHOST,09:00:00,09:00:00,PF_W,1,0']), 'unknown trip_id "GHOST"'],
  [
    'frequencies.txt',
    'trip_id,start_time,end_time,headway_secs\nRED_EAST,1:00:00,2:00:00,0',
    'headway_secs 0 is under 30',
  ],
])('a faulty %s is refused with its cause (%#)', async (fileName, content, cause) => {
  await expect(importFiles({ [fileName]: content })).rejects.toThrow(cause);
});

test.each([
  ['a blank direction_id', 'RED,DAILY,FAULTY_0,,'],
  ['an invalid direction_id', 'RED,DAILY,FAULTY_0,2,'],
  ['an unknown service_id', 'RED,OTHER,FAULTY_0,0,'],
])('one trip in a hundred with %s is dropped', async (_, tripRow) => {
  const validFiles = addRedTrips(100, ['PF_W', 'PF_C_UPPER', 'PF_E']);
  const faultyFiles = {
    ...addRedTrips(1, ['PF_W', 'PF_N'], 'FAULTY'),
    'trips.txt': appendRows([tripRow]),
  };

  const schedule = await importFiles(combineFiles(validFiles, faultyFiles));

  expect(schedule).toEqual(await importFiles(validFiles));
});

describe('for any damage', () => {
  const PROPERTY_OPTIONS = { seed: 20261022, numRuns: 200 };
  const archive = buildScheduleArchive();
  const offsets = fc.nat({ max: archive.length - 1 });
  const importOrGetError = (bytes) => importSchedule(bytes).catch((error) => error);

  test('a truncated archive is refused', async () => {
    const property = fc.asyncProperty(offsets, async (length) => {
      await expect(importSchedule(archive.slice(0, length))).rejects.toThrow('is corrupt');
    });

    await fc.assert(property, PROPERTY_OPTIONS);
  });

  test('an archive with a flipped bit is refused or imports the same', async () => {
    const expected = await importFiles();
    const property = fc.asyncProperty(offsets, fc.nat({ max: 7 }), async (offset, bit) => {
      const bytes = archive.slice();
      bytes[offset] ^= 1 << bit;

      const outcome = await importOrGetError(bytes);

      expect([expected, 'Error']).toContainEqual(outcome.name ?? outcome);
    });

    await fc.assert(property, PROPERTY_OPTIONS);
  });

  test('edited CSV text imports as JSON-safe data or is refused with a cause', async () => {
    const edits = fc.record({
      fileName: fc.constantFrom(
        'routes.txt',
        'stops.txt',
        'trips.txt',
        'stop_times.txt',
        'pathways.txt',
        'shapes.txt',
      ),
      position: fc.nat(),
      deletedCount: fc.nat({ max: 12 }),
      insertion: fc.constantFrom('', ',', '"', '\n', '-', '9', ' ', '__proto__', 'Infinity'),
    });
    const property = fc.asyncProperty(
      edits,
      async ({ fileName, position, deletedCount, insertion }) => {
        const editText = (text) => {
          const index = position % text.length;
          return text.slice(0, index) + insertion + text.slice(index + deletedCount);
        };

        const outcome = await importOrGetError(
          buildScheduleArchive({ files: { [fileName]: editText } }),
        );

        const isRefusal = outcome instanceof Error;
        expect(isRefusal ? (outcome.cause ?? outcome).name : outcome).toEqual(
          isRefusal ? 'Error' : JSON.parse(JSON.stringify(outcome)),
        );
      },
    );

    await fc.assert(property, PROPERTY_OPTIONS);
  });
});
