import { readFile } from 'node:fs/promises';
import path from 'node:path';

import bundledNetwork from '../src/data/network.generated.json';
import { indexNetwork } from '../src/domain/networkIndex';
import { decodeAlerts } from '../src/gtfs/decodeAlerts';
import { decodeTripUpdates } from '../src/gtfs/decodeTripUpdates';
import { importSchedule } from '../src/gtfs/importSchedule';
import { buildReport } from './arrivals/buildReport';
import { formatReport } from './arrivals/formatReport';
import { parseOptions } from './arrivals/parseOptions';

// npm runs a script in the project root; INIT_CWD is the directory of the command.
const WORKING_DIRECTORY = process.env.INIT_CWD ?? '.';

async function decodeFile(filePath, decodeBytes) {
  try {
    const buffer = await readFile(path.resolve(WORKING_DIRECTORY, filePath));
    return await decodeBytes(new Uint8Array(buffer));
  } catch (error) {
    throw new Error(`${filePath}: ${error.message}`, { cause: error });
  }
}

function selectStations(networkIndex, stationId) {
  if (stationId === undefined) return networkIndex.stations;
  const station = networkIndex.stationsById.get(stationId);
  if (!station) {
    const exampleId = networkIndex.stations[0].id;
    throw new Error(`--station is "${stationId}"; expected a station id such as ${exampleId}.`);
  }
  return [station];
}

async function printArrivals() {
  const options = parseOptions(process.argv.slice(2));
  const decodedTrips = await decodeFile(options.tripsPath, decodeTripUpdates);
  const decodedAlerts = options.alertsPath
    ? await decodeFile(options.alertsPath, decodeAlerts)
    : { alerts: [] };
  const network = options.schedulePath
    ? (await decodeFile(options.schedulePath, importSchedule)).network
    : bundledNetwork;

  const nowMs = options.timeMs ?? decodedTrips.timestampMs;
  if (nowMs === null) {
    throw new Error(`${options.tripsPath}: The feed has no timestamp; pass --time.`);
  }

  const networkIndex = indexNetwork(network);
  const report = buildReport({
    decodedTrips,
    decodedAlerts,
    networkIndex,
    stations: selectStations(networkIndex, options.stationId),
    secondsToPlatform: options.secondsToPlatform,
    nowMs,
  });
  console.log(options.isJson ? JSON.stringify(report, null, 2) : formatReport(report));
}

printArrivals().catch((error) => {
  console.error(error.message.replace(/\s+/g, ' '));
  process.exitCode = 1;
});
