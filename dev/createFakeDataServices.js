import { createFeedClient } from '../src/services/feedClient';
import { createScheduleRepository } from '../src/services/scheduleRepository';
import { createFakeConnectivity } from './fakeConnectivity';
import { createFakeFileStore } from './fakeFileStore';
import { createFakeStorage } from './fakeStorage';

/** The real feed client and schedule repository over fakes. Reuse `storage` and `files` to relaunch. */
export function createFakeDataServices({
  clock,
  logger,
  transitFeed,
  storage = createFakeStorage(),
  files = createFakeFileStore(),
}) {
  const connectivity = createFakeConnectivity();

  async function fetch(url, options) {
    if (!connectivity.isConnected()) throw new TypeError('The device is offline');
    return transitFeed.fetch(url, options);
  }

  return {
    feedClient: createFeedClient({ fetch, baseUrl: 'https://feed.invalid', clock, logger }),
    storage,
    files,
    scheduleRepository: createScheduleRepository({ files, logger }),
    connectivity,
  };
}
