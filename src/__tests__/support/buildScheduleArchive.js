import { strToU8, zipSync } from 'fflate';

// Red runs West - Central - East on the upper level of Central, and Blue runs North - Central -
// South on the lower. Only West has pathways, and only Red has a shape.
function buildSmallNetworkFiles() {
  return {
    'routes.txt': `
      route_id,route_short_name,route_long_name,route_type,route_color
      BLUE,B,Blue,1,009CDE
      RED,R,Red,1,C80F2D`,
    'stops.txt': `
      stop_id,stop_name,stop_desc,stop_lat,stop_lon,location_type,parent_station,wheelchair_boarding
      STN_W,West End,,38.9,-77.02,1,,1
      STN_C,Central Sq,,38.9,-77.01,1,,1
      STN_E,East Av,,38.9,-77,1,,1
      STN_N,North Park,,38.91,-77.01,1,,1
      STN_S,South Park,,38.89,-77.01,1,,1
      PF_W,West End,,38.9,-77.02,0,STN_W,1
      PF_C_UPPER,Central Sq,,38.9,-77.01,0,STN_C,1
      PF_C_LOWER,Central Sq,,38.9,-77.01,0,STN_C,1
      PF_E,East Av,,38.9,-77,0,STN_E,1
      PF_N,North Park,,38.91,-77.01,0,STN_N,1
      PF_S,South Park,,38.89,-77.01,0,STN_S,1
      NODE_W,West End,,,,3,STN_W,
      ENT_W,West End - 14Th & G Sts. NW,,38.9003,-77.0201,2,STN_W,2
      ENT_W_EL,West End - 14Th & G Sts. NW (Elevator),,38.9004,-77.0202,2,STN_W,1
      ENT_C,Entrance B - 7Th and F Sts.,,38.9002,-77.0102,2,STN_C,0`,
    'pathways.txt': `
      pathway_id,from_stop_id,to_stop_id,pathway_mode,is_bidirectional,length,traversal_time
      1,ENT_W,NODE_W,4,0,20,40
      2,ENT_W_EL,NODE_W,5,1,0,70
      3,NODE_W,PF_W,2,1,10,20
      4,PF_W,NODE_W,5,1,0,60`,
    'trips.txt': `
      route_id,service_id,trip_id,direction_id,shape_id
      RED,DAILY,RED_EAST,0,SHAPE_RED
      RED,DAILY,RED_WEST,1,
      BLUE,DAILY,BLUE_SOUTH,0,
      BLUE,DAILY,BLUE_NORTH,1,`,
    'stop_times.txt': `
      trip_id,arrival_time,departure_time,stop_id,stop_sequence,pickup_type
      RED_EAST,06:00:00,06:00:00,PF_W,1,0
      RED_EAST,06:02:00,06:02:00,PF_C_UPPER,2,0
      RED_EAST,06:06:00,06:06:00,PF_E,10,0
      RED_WEST,07:00:00,07:00:00,PF_E,1,0
      RED_WEST,07:04:00,07:04:00,PF_C_UPPER,2,0
      RED_WEST,07:06:00,07:06:00,PF_W,3,0
      BLUE_SOUTH,08:00:00,08:00:00,PF_N,1,0
      BLUE_SOUTH,08:03:00,08:03:00,PF_C_LOWER,2,0
      BLUE_SOUTH,08:06:00,08:06:00,PF_S,3,0
      BLUE_NORTH,24:20:00,24:20:00,PF_S,1,0
      BLUE_NORTH,24:23:00,24:23:00,PF_C_LOWER,2,0
      BLUE_NORTH,24:26:00,24:26:00,PF_N,3,0`,
    'shapes.txt': `
      shape_id,shape_pt_lat,shape_pt_lon,shape_pt_sequence
      SHAPE_RED,38.9,-77.02,1
      SHAPE_RED,38.902,-77.015,2
      SHAPE_RED,38.9,-77.01,3
      SHAPE_RED,38.9,-77,4`,
  };
}

// One Red trip in each direction calls at every station.
function buildStationListFiles(stations) {
  const stopRows = stations.flatMap(({ id, name, lat, lon, platformStopIds }) => [
    `${id},"${name}",${lat},${lon},1,`,
    ...platformStopIds.map((stopId) => `${stopId},"${name}",${lat},${lon},0,${id}`),
  ]);
  const stopTimeRows = [stations, [...stations].reverse()].flatMap((sequence, directionId) =>
    sequence.map(({ platformStopIds }, index) => {
      const time = new Date(Date.UTC(2000, 0, 1, 6, index)).toISOString().slice(11, 19);
      return `TRIP_${directionId},${time},${time},${platformStopIds[0]},${index}`;
    }),
  );
  return {
    'routes.txt': 'route_id,route_long_name,route_type,route_color\nRED,Red,1,C80F2D',
    'stops.txt': `
      stop_id,stop_name,stop_lat,stop_lon,location_type,parent_station
      ${stopRows.join('\n')}`,
    'trips.txt': `
      route_id,service_id,trip_id,direction_id
      RED,DAILY,TRIP_0,0
      RED,DAILY,TRIP_1,1`,
    'stop_times.txt': `
      trip_id,arrival_time,departure_time,stop_id,stop_sequence
      ${stopTimeRows.join('\n')}`,
  };
}

function removeIndentation(text) {
  return `${text.trim().replace(/^ +/gm, '')}\n`;
}

/**
 * Returns the bytes of a GTFS zip with service on `feedDate`.
 *
 * - `stations`: network stations to publish, such as the bundled ones, instead of the five above.
 * - `files`: by file name, a replacement text, a function of the default text, or null to omit it.
 * - `transformText(text, fileName)`: applied to every file last.
 * - `directory`: a prefix of every path. `level`: the compression level, 0 to store.
 */
export function buildScheduleArchive({
  feedDate = '2026-10-22',
  stations = null,
  files = {},
  transformText = (text) => text,
  directory = '',
  level = 6,
} = {}) {
  const gtfsDate = feedDate.replaceAll('-', '');
  const defaultFiles = {
    ...(stations ? buildStationListFiles(stations) : buildSmallNetworkFiles()),
    'calendar_dates.txt': `service_id,date,exception_type\nDAILY,${gtfsDate},1`,
    'feed_info.txt': `feed_publisher_name,feed_start_date\nAgency,${gtfsDate}`,
  };
  const entries = {};
  for (const [fileName, content] of Object.entries({ ...defaultFiles, ...files })) {
    if (content === null) continue;
    const text =
      typeof content === 'function'
        ? content(removeIndentation(defaultFiles[fileName]))
        : removeIndentation(content);
    entries[directory + fileName] = strToU8(transformText(text, fileName));
  }
  return zipSync(entries, { level, mtime: '2026-01-01T12:00:00' });
}
