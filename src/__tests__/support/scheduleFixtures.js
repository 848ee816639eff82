import { createFakeTransitFeed } from '../../../dev/fakeTransitFeed';
import { createFakeClock } from '../../../dev/fakeClock';
import { createCannedSource } from '../../../dev/feedSources';
import { DAY_MS } from '../../config/limits';
import bundledNetwork from '../../data/network.generated.json';
import { buildScheduleArchive } from './buildScheduleArchive';

// Relative to the bundled schedule, so that these tests outlive its regeneration.
export const BUNDLED_DATE = bundledNetwork.feedDate;

export function getDateAfterBundled(dayCount) {
  return new Date(Date.parse(BUNDLED_DATE) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Returns an archive of the bundled stations, dated `dayCount` days after the bundled schedule. */
export function buildLaterArchive(dayCount, transformStations = (stations) => stations) {
  const stations = transformStations(bundledNetwork.stations);
  return buildScheduleArchive({ feedDate: getDateAfterBundled(dayCount), stations });
}

/** A fake feed that serves `archive` with an ETag, and answers 304 when that ETag is sent back. */
export function createScheduleFeed(archive) {
  const source = { ...createCannedSource(), getScheduleBytes: () => archive };
  const transitFeed = createFakeTransitFeed({ clock: createFakeClock(), source });
  const etag = `"${archive.length}"`;

  async function fetch(url, options) {
    const response = await transitFeed.fetch(url, options);
    response.headers.set('ETag', etag);
    return options.headers['If-None-Match'] === etag ? { ...response, status: 304 } : response;
  }

  return { ...transitFeed, fetch, etag };
}
