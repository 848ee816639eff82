import CRC32 from 'crc-32';
import { Inflate, Unzip, UnzipPassThrough, unzipSync } from 'fflate';

import { MAX_SCHEDULE_UNZIPPED_BYTES, MAX_SCHEDULE_ZIPPED_BYTES } from '../../config/limits';
import { readChecksums } from './checksums';

// About 40 KB of text, which Hermes inflates and parses in under 10 ms.
const SLICE_BYTES = 4096;
const MAX_ENTRY_COUNT = 1000;
const DEFLATE_METHOD = 8;

// Hands over deflated bytes as they are, so that files can be inflated later and in any order.
class DeflatePassThrough extends UnzipPassThrough {
  static compression = DEFLATE_METHOD;
}

/**
 * Opens a GTFS zip without inflating it. `streamFile(fileName, onBytes)` passes a file to
 * `onBytes` in small pieces, awaits `yieldControl` after each, and verifies its size and checksum.
 */
export async function openArchive(zipBytes, yieldControl) {
  assertSize('zipped', zipBytes.length, MAX_SCHEDULE_ZIPPED_BYTES);
  const entries = listEntries(zipBytes);
  const unzippedByteCount = entries.reduce((sum, entry) => sum + entry.originalSize, 0);
  assertSize('unzipped', unzippedByteCount, MAX_SCHEDULE_UNZIPPED_BYTES);

  const directory = findFeedDirectory(entries);
  const slicesByPath = await collectSlices(zipBytes, yieldControl);
  const lostEntry = entries.find((entry) => !slicesByPath.has(entry.name));
  if (lostEntry) throw new Error(`Schedule archive is corrupt: ${lostEntry.name} has no data`);
  const findEntry = (fileName) => entries.find((entry) => entry.name === directory + fileName);

  return {
    // Some exports write an optional file that has no rows as zero bytes.
    hasFile: (fileName) => findEntry(fileName)?.originalSize > 0,
    async streamFile(fileName, onBytes) {
      const entry = findEntry(fileName);
      if (!entry) throw new Error(`Schedule archive has no ${fileName}`);
      await streamEntry(entry, slicesByPath.get(entry.name), onBytes, yieldControl);
    },
  };
}

function assertSize(form, byteCount, maxByteCount) {
  if (byteCount > maxByteCount) {
    throw new Error(`Schedule is ${byteCount} bytes ${form}, over the limit of ${maxByteCount}`);
  }
}

function runZipOperation(subject, operation) {
  try {
    operation();
  } catch (error) {
    throw new Error(`${subject} is corrupt: ${error.message}`, { cause: error });
  }
}

function listEntries(zipBytes) {
  const entries = [];
  const recordEntry = (entry) => {
    if (entries.push(entry) > MAX_ENTRY_COUNT) throw new Error(`over ${MAX_ENTRY_COUNT} entries`);
    return false;
  };
  runZipOperation('Schedule archive', () => unzipSync(zipBytes, { filter: recordEntry }));
  const checksums = readChecksums(zipBytes, entries.length);
  return entries.map((entry, index) => ({ ...entry, checksum: checksums[index] }));
}

function findFeedDirectory(entries) {
  const directories = entries
    .filter((entry) => `/${entry.name}`.endsWith('/stops.txt'))
    .map((entry) => entry.name.slice(0, -'stops.txt'.length));
  if (directories.length === 0) throw new Error('Schedule archive has no stops.txt');
  if (directories.includes('')) return '';
  if (directories.length > 1) {
    throw new Error(`Schedule archive has several feeds: ${directories.join(', ')}`);
  }
  return directories[0];
}

async function collectSlices(zipBytes, yieldControl) {
  const slicesByPath = new Map();
  const unzip = new Unzip((file) => {
    const slices = [];
    slicesByPath.set(file.name, slices);
    file.ondata = (error, slice) => {
      if (error) throw error;
      slices.push(slice);
    };
    file.start();
  });
  unzip.register(DeflatePassThrough);
  for (let start = 0; start < zipBytes.length; start += SLICE_BYTES) {
    const slice = zipBytes.subarray(start, start + SLICE_BYTES);
    runZipOperation('Schedule archive', () => unzip.push(slice));
    await yieldControl();
  }
  return slicesByPath;
}

async function streamEntry(entry, slices, onBytes, yieldControl) {
  let bytes;
  let byteCount = 0;
  let checksum = 0;
  const inflate = new Inflate((inflatedBytes) => {
    bytes = inflatedBytes;
  });
  for (let index = 0; index < slices.length; index++) {
    bytes = slices[index];
    if (entry.compression === DEFLATE_METHOD) {
      runZipOperation(entry.name, () => inflate.push(slices[index], index === slices.length - 1));
    }
    byteCount += bytes.length;
    // The size limit was checked against declared sizes, which a zip bomb understates.
    if (byteCount > entry.originalSize) break;
    checksum = CRC32.buf(bytes, checksum);
    onBytes(bytes);
    await yieldControl();
  }
  if (byteCount !== entry.originalSize) {
    throw new Error(`${entry.name} is corrupt: size is not the declared ${entry.originalSize}`);
  }
  if (checksum !== entry.checksum) throw new Error(`${entry.name} is corrupt: CRC-32 mismatch`);
}
