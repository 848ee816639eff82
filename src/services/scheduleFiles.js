import * as v from 'valibot';

// Increase it when the output of importSchedule changes shape: older files are then ignored.
const FORMAT_VERSION = 1;
const NETWORK_FILE_PATTERN = /^(\d+)\.network\.json$/;

const ids = v.array(v.string());
const namedPoint = { id: v.string(), name: v.string(), lat: v.number(), lon: v.number() };
const directionGroup = v.object({ id: v.string(), lineIds: ids, platformStopIds: ids });
const station = v.object({
  ...namedPoint,
  lineIds: ids,
  platformStopIds: ids,
  directionGroups: v.array(directionGroup),
});

// Long arrays are not checked item by item, which would cost a frame.
const longArray = v.custom(Array.isArray);
const segment = v.object({
  fromStationId: v.string(),
  toStationId: v.string(),
  lineIds: ids,
  coordinates: longArray,
});
const pattern = v.object({
  lineId: v.string(),
  stopIds: longArray,
  offsetSeconds: longArray,
  noPickupIndexes: longArray,
});
const service = v.object({ addedDates: longArray, removedDates: longArray, runs: longArray });

const SCHEMAS_BY_PART = {
  network: v.object({
    feedDate: v.pipe(v.string(), v.isoDate()),
    lines: v.array(v.object({ id: v.string(), name: v.string(), colorHex: v.string() })),
    stations: v.pipe(v.array(station), v.nonEmpty()),
    entrances: v.array(v.object({ ...namedPoint, stationId: v.string() })),
  }),
  geometry: v.object({ segments: v.array(segment) }),
  timetable: v.object({
    startDate: v.string(),
    endDate: v.string(),
    patterns: v.array(pattern),
    services: v.array(service),
  }),
};

function getFileName(generation, part) {
  return `${generation}.${part}.json`;
}

/** Returns the number of the last schedule that was written completely, or 0. */
export function findLatestGeneration(files) {
  const generations = files.listNames().map((name) => NETWORK_FILE_PATTERN.exec(name)?.[1] ?? 0);
  return Math.max(0, ...generations.map(Number));
}

export function readSchedulePart(files, generation, part) {
  const schema = v.object({ version: v.literal(FORMAT_VERSION), data: SCHEMAS_BY_PART[part] });
  const content = JSON.parse(files.readText(getFileName(generation, part)));
  v.assert(schema, content);
  return content.data;
}

/**
 * Writes `schedule` beside the stored one and returns its generation. The final move commits it:
 * until the network file has its name, no reader looks at the other files.
 */
export function writeSchedule(files, schedule) {
  const generation = findLatestGeneration(files) + 1;
  const serialize = (part) => JSON.stringify({ version: FORMAT_VERSION, data: schedule[part] });
  const networkName = getFileName(generation, 'network');

  v.assert(SCHEMAS_BY_PART.network, schedule.network);
  files.writeText(getFileName(generation, 'geometry'), serialize('geometry'));
  files.writeText(getFileName(generation, 'timetable'), serialize('timetable'));
  files.writeText(`${networkName}.tmp`, serialize('network'));
  files.moveFile(`${networkName}.tmp`, networkName);
  return generation;
}

export function deleteOtherGenerations(files, generation) {
  for (const name of files.listNames()) {
    if (!name.startsWith(`${generation}.`)) files.deleteFile(name);
  }
}

export function invalidateGeneration(files, generation) {
  files.deleteFile(getFileName(generation, 'network'));
}
