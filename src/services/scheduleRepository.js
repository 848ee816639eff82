import { indexNetwork } from '../domain/networkIndex';
import {
  deleteOtherGenerations,
  findLatestGeneration,
  invalidateGeneration,
  readSchedulePart,
  writeSchedule,
} from './scheduleFiles';

// Required on demand, so that a launch evaluates only the network.
const BUNDLED_LOADERS = {
  network: () => require('../data/network.generated.json'),
  geometry: () => require('../data/geometry.generated.json'),
  timetable: () => require('../data/timetable.generated.json'),
};

// Stand in for an invalid stored part. The bundled one has the ids of another network.
const EMPTY_PARTS = {
  geometry: { segments: [] },
  timetable: { startDate: '', endDate: '', patterns: [], services: [] },
};

function isOlderThanBundled(network) {
  return network.feedDate < BUNDLED_LOADERS.network().feedDate;
}

/** Serves the newer of the bundled and the stored schedule. No read throws. */
export function createScheduleRepository({ files, logger }) {
  // { generation (0 for the bundled schedule), networkIndex, geometry?, timetable? }
  let current = null;

  function runOrWarn(description, operation) {
    try {
      return operation();
    } catch (error) {
      logger.warn(`Could not ${description}: ${error.message}`);
      return null;
    }
  }

  function openStored() {
    const generation = findLatestGeneration(files);
    if (generation === 0) return null;
    const network = readSchedulePart(files, generation, 'network');
    return isOlderThanBundled(network) ? null : { generation, networkIndex: indexNetwork(network) };
  }

  function getCurrent() {
    current ??= runOrWarn('read the stored network', openStored) ?? {
      generation: 0,
      networkIndex: indexNetwork(BUNDLED_LOADERS.network()),
    };
    return current;
  }

  function readStoredPart(generation, part) {
    const data = runOrWarn(`read the stored ${part}`, () =>
      readSchedulePart(files, generation, part),
    );
    // The next launch then starts from the bundled schedule and downloads a new one.
    if (!data) runOrWarn('discard the schedule', () => invalidateGeneration(files, generation));
    return data ?? EMPTY_PARTS[part];
  }

  function getPart(part) {
    const { generation } = getCurrent();
    current[part] ??= generation === 0 ? BUNDLED_LOADERS[part]() : readStoredPart(generation, part);
    return current[part];
  }

  return {
    getNetworkIndex: () => getCurrent().networkIndex,
    getGeometry: () => getPart('geometry'),
    getTimetable: () => getPart('timetable'),

    /** Stores `schedule` and serves it, unless the bundled one is newer. Throws if it cannot. */
    replaceSchedule(schedule) {
      const { network, geometry, timetable } = schedule;
      if (isOlderThanBundled(network)) return;
      const networkIndex = indexNetwork(network);
      const generation = writeSchedule(files, schedule);
      current = { generation, networkIndex, geometry, timetable };
      runOrWarn('delete older schedules', () => deleteOtherGenerations(files, generation));
    },
  };
}
