import { createFakeStorage } from '../../../dev/fakeStorage';
import { buildTrip } from '../../../dev/feedFixtures';
import { createCannedSource } from '../../../dev/feedSources';
import { buildStoredItems } from '../../../dev/storedItems';

export const METRO_CENTER = 'STN_A01_C01';
export const FOGGY_BOTTOM = 'STN_C04';
export const BETHESDA = 'STN_A09';

export const METRO_CENTER_LINK = `railcue://station/${METRO_CENTER}`;

/** A Red line train that reaches Metro Center in `seconds`, and then runs to Glenmont. */
export function buildGlenmontTrip(seconds, overrides) {
  return buildTrip({
    id: `glenmont-${seconds}`,
    stops: [
      ['PF_A03_1', -100],
      ['PF_A01_1', seconds],
      ['PF_B01_1', seconds + 120],
      ['PF_B11_C', seconds + 1800],
    ],
    ...overrides,
  });
}

/** An Orange line train that reaches Metro Center in `seconds`, and then runs to Vienna. */
export function buildViennaTrip(seconds) {
  return buildTrip({
    id: `vienna-${seconds}`,
    lineId: 'ORANGE',
    directionId: 1,
    cars: 6,
    stops: [
      ['PF_D01_C', -100],
      ['PF_C01_C', seconds],
      ['PF_K08_C', seconds + 1800],
    ],
  });
}

export function createTripSource(...trips) {
  return createCannedSource({ trips });
}

export function createRiderStorage(rider) {
  return createFakeStorage(buildStoredItems({ rider }));
}

export function createFavoritesStorage(stationIds) {
  return createRiderStorage({ favorites: stationIds.map((stationId) => ({ stationId })) });
}
