import { unzipSync } from 'fflate';

const MAX_ENTRY_COUNT = 1000;
// Byte offsets of header fields, from sections 4.3.7 and 4.3.12 of PKWARE's APPNOTE.TXT.
const LOCAL_HEADER = { nameLength: 26, extraLength: 28, name: 30 };
const CENTRAL_HEADER = {
  checksum: 16,
  size: 20,
  originalSize: 24,
  nameLength: 28,
  localHeaderOffset: 42,
  name: 46,
};
const CENTRAL_HEADER_SIGNATURE = 0x02014b50;
const ZIP64_SENTINEL = 0xffffffff;
const ZIP64_EXTRA_ID = 1;

/**
 * Returns each entry's `{ name, compression, originalSize, checksum, data }`, where `data` is its
 * compressed bytes. fflate exposes neither the data's offset nor its CRC-32, without which a
 * flipped bit can inflate to a plausible, wrong time.
 */
export function readEntries(zipBytes) {
  const entries = [];
  const recordEntry = (entry) => {
    if (entries.push(entry) > MAX_ENTRY_COUNT) throw new Error(`over ${MAX_ENTRY_COUNT} entries`);
    return false;
  };
  unzipSync(zipBytes, { filter: recordEntry });

  const view = new DataView(zipBytes.buffer, zipBytes.byteOffset, zipBytes.byteLength);
  const headerOffsets = findCentralHeaders(view, entries.length);
  return entries.map(({ name, compression, size, originalSize }, index) => {
    const dataOffset = readDataOffset(view, headerOffsets[index]);
    return {
      // Some Windows tools separate directories with backslashes.
      name: name.replaceAll('\\', '/'),
      compression,
      originalSize,
      checksum: view.getInt32(headerOffsets[index] + CENTRAL_HEADER.checksum, true),
      data: zipBytes.subarray(dataOffset, dataOffset + size),
    };
  });
}

// The central directory follows all data, so a search from the end never enters a nested zip.
function findCentralHeaders(view, entryCount) {
  const offsets = [];
  let offset = view.byteLength - CENTRAL_HEADER.name;
  for (; offsets.length < entryCount; offset--) {
    if (offset < 0) throw new Error('a central directory header is missing');
    if (view.getUint32(offset, true) === CENTRAL_HEADER_SIGNATURE) offsets.unshift(offset);
  }
  return offsets;
}

function readDataOffset(view, headerOffset) {
  const offset = readLocalHeaderOffset(view, headerOffset);
  const nameLength = view.getUint16(offset + LOCAL_HEADER.nameLength, true);
  const extraLength = view.getUint16(offset + LOCAL_HEADER.extraLength, true);
  const nameOffset = offset + LOCAL_HEADER.name;
  // No checksum covers names, and a damaged one would silently hide an optional file.
  for (let index = 0; index < nameLength; index++) {
    const centralByte = view.getUint8(headerOffset + CENTRAL_HEADER.name + index);
    if (view.getUint8(nameOffset + index) !== centralByte) {
      throw new Error('the local and central headers of an entry have different names');
    }
  }
  return nameOffset + nameLength + extraLength;
}

function readLocalHeaderOffset(view, headerOffset) {
  const readField = (name) => view.getUint32(headerOffset + CENTRAL_HEADER[name], true);
  const isZip64 = (name) => readField(name) === ZIP64_SENTINEL;
  if (!isZip64('localHeaderOffset')) return readField('localHeaderOffset');

  // An extra field is a 2-byte id, a 2-byte length and data. Zip64's has 8 bytes per value.
  const nameLength = view.getUint16(headerOffset + CENTRAL_HEADER.nameLength, true);
  let extraOffset = headerOffset + CENTRAL_HEADER.name + nameLength;
  while (view.getUint16(extraOffset, true) !== ZIP64_EXTRA_ID) {
    extraOffset += 4 + view.getUint16(extraOffset + 2, true);
  }
  const valueIndex = ['originalSize', 'size'].filter(isZip64).length;
  return view.getUint32(extraOffset + 4 + 8 * valueIndex, true);
}
