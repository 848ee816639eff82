import { unzipSync, Zip, ZipDeflate } from 'fflate';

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
  ['whole numbers with a decimal point', transformFields((field) => field.replace(/^\d$/, '$&.0'))],
  ['single-digit hours', (text) => text.replace(/\b0(\d:\d\d:)/g, '$1')],
])('a schedule with %s imports the same', async (_, transformText) => {
  expect(await importSchedule(buildScheduleArchive({ transformText }))).toEqual(
    await importFiles(),
  );
});

test.each([
  ['a nested directory', { directory: 'export/gtfs/' }],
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

test('an archive that was written as a stream, with data descriptors, imports the same', async () => {
  const chunks = [];
  const zip = new Zip((_, chunk) => chunks.push(...chunk));
  for (const [fileName, bytes] of Object.entries(unzipSync(buildScheduleArchive()))) {
    const entry = new ZipDeflate(fileName);
    zip.add(entry);
    entry.push(bytes, true);
  }
  zip.end();

  expect(await importSchedule(Uint8Array.from(chunks))).toEqual(await importFiles());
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
