import { isCoordinate, parseChoice, parseCoordinate } from './fields';
import { streamRecords } from './table';

const STOPS_TABLE = {
  fileName: 'stops.txt',
  requiredColumns: ['stop_id', 'stop_name', 'stop_lat', 'stop_lon'],
  optionalColumns: ['stop_desc', 'location_type', 'parent_station', 'wheelchair_boarding'],
};
const LOCATION_TYPES = {
  '': 'platform',
  0: 'platform',
  1: 'station',
  2: 'entrance',
  3: 'node',
  4: 'boardingArea',
};
const WHEELCHAIR_ACCESS = { 1: true, 2: false };

/** Returns the stops by id. A platform's `station` is its parent, or itself if it has none. */
export async function readStops(archive) {
  const stopsById = new Map();
  await streamRecords(archive, STOPS_TABLE, (record) => {
    const type = parseChoice('location_type', record.location_type, LOCATION_TYPES);
    if (type === 'node') return;
    if (type === 'entrance' && !hasCoordinates(record)) return;
    const hasPosition = type !== 'boardingArea';
    stopsById.set(record.stop_id, {
      id: record.stop_id,
      type,
      name: record.stop_name,
      description: record.stop_desc,
      parentId: record.parent_station,
      lat: hasPosition ? parseCoordinate('lat', record.stop_lat) : null,
      lon: hasPosition ? parseCoordinate('lon', record.stop_lon) : null,
      wheelchair: WHEELCHAIR_ACCESS[Number(record.wheelchair_boarding)] ?? null,
    });
  });
  for (const stop of stopsById.values()) {
    if (stop.type !== 'platform') continue;
    stop.station = stopsById.get(stop.parentId || stop.id);
    if (!stop.station) throw new Error(`stops.txt: unknown parent_station "${stop.parentId}"`);
  }
  return stopsById;
}

function hasCoordinates(record) {
  return isCoordinate('lat', record.stop_lat) && isCoordinate('lon', record.stop_lon);
}
