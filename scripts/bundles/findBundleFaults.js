const BYTES_PER_MEGABYTE = 1000000;
const MAX_BUNDLE_BYTES = 4200000;
const HERMES_MAGIC = Buffer.from('c61fbc03c103191f', 'hex');

// Source map paths start at the project root.
const ENTRY_SOURCE = '/index.js';
const FORBIDDEN_SOURCE = /^\/dev\/|\/node_modules\/(react-native-web|maplibre-gl)\//;

export function formatMegabytes(byteCount) {
  return `${(byteCount / BYTES_PER_MEGABYTE).toFixed(2)} MB`;
}

/** Returns one message for each release rule that a bundle and its source map's `sources` break. */
export function findBundleFaults({ bytes, sources }) {
  const faults = [];
  if (!bytes.subarray(0, HERMES_MAGIC.length).equals(HERMES_MAGIC)) {
    faults.push('The bundle is not Hermes bytecode.');
  }
  if (bytes.length > MAX_BUNDLE_BYTES) {
    faults.push(`The bundle has ${bytes.length} bytes; the limit is ${MAX_BUNDLE_BYTES}.`);
  }
  // If the path format changed, FORBIDDEN_SOURCE would match nothing and pass every bundle.
  if (!sources.includes(ENTRY_SOURCE)) faults.push(`The source map lacks ${ENTRY_SOURCE}.`);
  for (const source of sources) {
    if (FORBIDDEN_SOURCE.test(source)) faults.push(`The bundle contains ${source}.`);
  }
  return faults;
}
