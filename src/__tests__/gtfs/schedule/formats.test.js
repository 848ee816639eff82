import { unzipSync, Zip, ZipDeflate, ZipPassThrough } from 'fflate';

import { importSchedule } from '../../../gtfs/importSchedule';
import { buildScheduleArchive } from '../../support/buildScheduleArchive';
import { importFiles, replaceText } from '../../support/scheduleEdits';

function transformRows(transform) {
  return (text) => {
    const rows = text
      .trim()
      .split('\n')
      .map((line) => line.split(','));
    return `${transform(rows)
      .map((row) => row.join(','))
      .join('\n')}\n`;
  };
}

const transformFields = (transform) =>
  transformRows((rows) => rows.map((row) => row.map(transform)));
const quoteFields = transformFields((field) => `"${field}"`);
const reverseDataRows = transformRows(([header, ...rows]) => [header, ...rows.reverse()]);
const repeatDataRows = transformRows(([header, ...rows]) => [header, ...rows, ...rows]);

test.each([
  ['a BOM', (text) => `\ufeff${text}`],
  ['a BOM before a quoted header', (text) => `\ufeff${quoteFields(text)}`],
  ['CRLF', (text) => text.replaceAll('\n', '\r\n')],
  ['mixed line endings', (text) => text.replace('\n', '\r\n')],
  ['no final newline', (text) => text.trim()],
  ['blank rows', (text) => `\n${text.replaceAll('\n', '\n\n  \n,,,\n')}`],
  ['spaces around fields', transformFields((field) => ` ${field} `)],
  ['omitted trailing fields', (text) => text.replace(/,+$/gm, '')],
  ['reordered columns', transformRows((rows) => rows.map((row) => row.reverse()))],
  ['an extra column', transformRows((rows) => rows.map((row) => ['extra', ...row]))],
  [
    'an extra column with quoted commas, quotes and newlines',
    transformRows((rows) => rows.map((row) => ['"é, ""b""\nc"', ...row])),
  ],
  [
    'a stray quote in an unquoted field',
    transformRows((rows) => rows.map((row) => ['36" wide', ...row])),
  ],
  [
    'a stray quote before a quoted newline',
    transformRows((rows) => rows.map((row) => ['36" wide', '"a\nb"', ...row])),
  ],
  ['whole numbers with a decimal point', transformFields((field) => field.replace(/^\d$/, '$&.0'))],
  ['single-digit hours', (text) => text.replace(/\b0(\d:\d\d:)/g, '$1')],
])('a schedule with %s imports the same', async (_, transformText) => {
  expect(await importSchedule(buildScheduleArchive({ transformText }))).toEqual(
    await importFiles(),
  );
});

test.each([
  ['a nested directory', { directory: 'export/gtfs/' }],
  ['a nested directory with backslashes', { directory: 'export\\gtfs\\' }],
  ['stored entries', { level: 0 }],
  ['macOS resource forks', { files: { '__MACOSX/._stops.txt': 'binary' } }],
  [
    'an empty optional file',
    { files: { 'calendar.txt': '' }, transformText: (text) => text.trim() },
  ],
  ['unsorted stops', { files: { 'stops.txt': reverseDataRows } }],
  ['unsorted stop times', { files: { 'stop_times.txt': reverseDataRows } }],
  ['repeated stop times', { files: { 'stop_times.txt': repeatDataRows } }],
  ['unsorted shape points', { files: { 'shapes.txt': reverseDataRows } }],
])('an archive with %s imports the same', async (_, options) => {
  expect(await importSchedule(buildScheduleArchive(options))).toEqual(await importFiles());
});

describe.each(['calendar.txt', 'feed_info.txt', 'frequencies.txt', 'pathways.txt', 'shapes.txt'])(
  '%s',
  (fileName) => {
    test.each([
      ['a BOM', '\ufeff'],
      ['blank lines', '\r\n \r\n'],
    ])('with only %s counts as absent', async (_, content) => {
      const transformText = (text, name) => (name === fileName ? content : text);
      const archive = buildScheduleArchive({ files: { [fileName]: '' }, transformText });

      expect(await importSchedule(archive)).toEqual(await importFiles({ [fileName]: null }));
    });
  },
);

// A streamed archive has its sizes in data descriptors, after each entry's data.
function buildStreamedArchive(Entry, extraFiles) {
  const chunks = [];
  const zip = new Zip((_, chunk) => chunks.push(...chunk));
  const files = { ...unzipSync(buildScheduleArchive()), ...extraFiles };
  for (const [fileName, bytes] of Object.entries(files)) {
    const entry = new Entry(fileName);
    zip.add(entry);
    entry.push(bytes, true);
  }
  zip.end();
  return Uint8Array.from(chunks);
}

test.each([
  ['deflated entries', ZipDeflate, {}],
  [
    'a stored older feed',
    ZipPassThrough,
    { 'old.zip': buildScheduleArchive({ feedDate: '2025-06-24' }) },
  ],
])('a streamed archive with %s imports the same', async (_, Entry, extraFiles) => {
  expect(await importSchedule(buildStreamedArchive(Entry, extraFiles))).toEqual(
    await importFiles(),
  );
});

// Moves the sizes and the offset of the last entry, feed_info.txt, to a zip64 extra field.
function convertLastEntryToZip64(zipBytes) {
  const buffer = Buffer.from(zipBytes);
  const headerOffset = buffer.lastIndexOf('PK\x01\x02');
  const endRecordOffset = buffer.lastIndexOf('PK\x05\x06');
  const extraField = Buffer.concat([Buffer.from([1, 0, 24, 0]), Buffer.alloc(24)]);
  const fieldOffsets = { originalSize: 24, size: 20, localHeaderOffset: 42 };
  Object.values(fieldOffsets).forEach((fieldOffset, index) => {
    extraField.writeUInt32LE(buffer.readUInt32LE(headerOffset + fieldOffset), 4 + 8 * index);
    buffer.writeUInt32LE(0xffffffff, headerOffset + fieldOffset);
  });
  const extraLengthOffset = headerOffset + 30;
  buffer.writeUInt16LE(extraField.length, extraLengthOffset);
  return new Uint8Array(
    Buffer.concat([
      buffer.subarray(0, endRecordOffset),
      extraField,
      buffer.subarray(endRecordOffset),
    ]),
  );
}

test('an archive with a zip64 entry imports the same', async () => {
  const archive = convertLastEntryToZip64(buildScheduleArchive());

  expect(await importSchedule(archive)).toEqual(await importFiles());
});

test('quoted newlines and multi-byte characters survive the boundaries between slices', async () => {
  const note = `"${'é,\r\n'.repeat(1500)}"`;
  const transformText = transformRows((rows) => rows.map((row) => [note, ...row]));

  const schedule = await importSchedule(buildScheduleArchive({ transformText, level: 0 }));

  expect(schedule).toEqual(await importFiles());
});

test('a quoted comma and an accent stay in a name', async () => {
  const { network } = await importFiles({ 'stops.txt': replaceText('Central Sq', '"Café, Sq"') });

  expect(network.stations[0].name).toBe('Café, Sq');
});

test('calendar.txt gives the same network as calendar_dates.txt', async () => {
  const { network } = await importFiles({
    'calendar_dates.txt': null,
    'calendar.txt': `
      service_id,monday,tuesday,wednesday,thursday,friday,saturday,sunday,start_date,end_date
      DAILY,1,1,1,1,1,1,1,20261022,20991231`,
  });

  expect(network).toEqual((await importFiles()).network);
});

test('upper-case names with a METRORAIL STATION suffix give the same network', async () => {
  const { network } = await importFiles({
    'stops.txt': (text) =>
      text
        .replace('East Av', 'East Ave')
        .replace(/(West End|Central Sq|East Ave|Park)/g, '$1 METRORAIL STATION')
        .replace(/\n[^]*/, (rows) => rows.toUpperCase()),
  });

  expect(network).toEqual((await importFiles()).network);
});
