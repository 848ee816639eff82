import { computeDistanceMeters } from './distance';

/** The next exit is not mentioned when it is less than this much farther. */
const MIN_EXTRA_METERS = 20;

function rankExits(entrances, destination, stepFreeOnly) {
  return entrances
    .filter((entrance) => !stepFreeOnly || entrance.wheelchair === true)
    .map((entrance) => ({ entrance, distanceMeters: computeDistanceMeters(entrance, destination) }))
    .sort((first, second) => first.distanceMeters - second.distanceMeters);
}

/** An elevator and an escalator under one sign letter are one exit to a rider on the platform. */
function isAlternative(entrance, bestEntrance) {
  const hasSameSign =
    entrance.signLetter !== null && entrance.signLetter === bestEntrance.signLetter;
  return entrance.stationId === bestEntrance.stationId && !hasSameSign;
}

function findNextExit(bestExit, otherExits) {
  const nextExit = otherExits.find(({ entrance }) => isAlternative(entrance, bestExit.entrance));
  if (!nextExit) return null;
  const extraMeters = nextExit.distanceMeters - bestExit.distanceMeters;
  return extraMeters >= MIN_EXTRA_METERS ? { entrance: nextExit.entrance, extraMeters } : null;
}

/**
 * Finds the exit among `entrances` that is closest to `destination` in a straight line. A station
 * is as near as its closest exit, since its platform can be a block or more from the street.
 *
 * Returns `{ status: 'found', entrance, distanceMeters, nextExit }` or `{ status: 'none' }`.
 * `nextExit` is the same station's next exit as `{ entrance, extraMeters }`, or null.
 */
export function findBestExit({ entrances, destination, stepFreeOnly }) {
  const [bestExit, ...otherExits] = rankExits(entrances, destination, stepFreeOnly);
  if (!bestExit) return { status: 'none' };
  return { status: 'found', ...bestExit, nextExit: findNextExit(bestExit, otherExits) };
}
