import AsyncStorage from '@react-native-async-storage/async-storage';
import { fetch } from 'expo/fetch';
import { createConnectivity } from './connectivity';
import { createFeedClient } from './feedClient';
import { createFileStore } from './fileStore';
import { createScheduleRepository } from './scheduleRepository';

/** Creates the device's network and storage services. None does I/O until it is used. */
export function createDataServices({ clock, logger }) {
  return {
    feedClient: createFeedClient({
      fetch,
      baseUrl: process.env.EXPO_PUBLIC_FEED_BASE_URL,
      apiKey: process.env.EXPO_PUBLIC_WMATA_API_KEY,
      clock,
      logger,
    }),
    storage: AsyncStorage,
    scheduleRepository: createScheduleRepository({ files: createFileStore('schedule'), logger }),
    connectivity: createConnectivity(),
  };
}
