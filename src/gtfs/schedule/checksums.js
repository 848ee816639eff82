const CENTRAL_HEADER_SIGNATURE = 0x02014b50;
const CENTRAL_HEADER_BYTES = 46;
const CRC_OFFSET = 16;

/**
 * Returns the CRC-32 of each entry, in the order of the central directory that ends the zip.
 * fflate neither verifies nor exposes it, and a flipped bit can inflate to a plausible, wrong time.
 */
export function readChecksums(zipBytes, entryCount) {
  const view = new DataView(zipBytes.buffer, zipBytes.byteOffset, zipBytes.byteLength);
  const checksums = [];
  let offset = zipBytes.length - CENTRAL_HEADER_BYTES;
  for (; offset >= 0 && checksums.length < entryCount; offset--) {
    if (view.getUint32(offset, true) === CENTRAL_HEADER_SIGNATURE) {
      checksums.unshift(view.getInt32(offset + CRC_OFFSET, true));
    }
  }
  return checksums;
}
