import CRC32 from 'crc-32';
import { Inflate } from 'fflate';

import { MAX_SCHEDULE_UNZIPPED_BYTES, MAX_SCHEDULE_ZIPPED_BYTES } from '../../config/limits';
import { readEntries } from './centralDirectory';

// About 40 KB of text, which Hermes inflates and parses in under 10 ms.
const SLICE_BYTES = 4096;
const STORE_METHOD = 0;
const DEFLATE_METHOD = 8;

/**
 * Opens a GTFS zip without inflating it. `streamFile(fileName, onBytes)` passes a file to
 * `onBytes` in small pieces, awaits `yieldControl` after each, and verifies its size and checksum.
 */
export function openArchive(zipBytes, yieldControl) {
  assertSize('zipped', zipBytes.length, MAX_SCHEDULE_ZIPPED_BYTES);
  const entries = runZipOperation('Schedule archive', () => readEntries(zipBytes));
  const unzippedByteCount = entries.reduce((sum, entry) => sum + entry.originalSize, 0);
  assertSize('unzipped', unzippedByteCount, MAX_SCHEDULE_UNZIPPED_BYTES);

  const directory = findFeedDirectory(entries);
  const findEntry = (fileName) => entries.find((entry) => entry.name === directory + fileName);

  return {
    hasFile: (fileName) => findEntry(fileName) !== undefined,
    async streamFile(fileName, onBytes) {
      const entry = findEntry(fileName);
      if (!entry) throw new Error(`Schedule archive has no ${fileName}`);
      await streamEntry(entry, onBytes, yieldControl);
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
    return operation();
  } catch (error) {
    throw new Error(`${subject} is corrupt: ${error.message}`, { cause: error });
  }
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

async function streamEntry(entry, onBytes, yieldControl) {
  const { data, compression } = entry;
  if (compression !== STORE_METHOD && compression !== DEFLATE_METHOD) {
    throw new Error(`${entry.name} has the unsupported compression method ${compression}`);
  }
  let bytes;
  let byteCount = 0;
  let checksum = 0;
  const inflate = new Inflate((inflatedBytes) => {
    bytes = inflatedBytes;
  });
  for (let start = 0; start < data.length; start += SLICE_BYTES) {
    const end = start + SLICE_BYTES;
    bytes = data.subarray(start, end);
    if (compression === DEFLATE_METHOD) {
      runZipOperation(entry.name, () => inflate.push(bytes, end >= data.length));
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
