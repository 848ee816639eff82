import AsyncStorage from '@react-native-async-storage/async-storage';
import { toByteArray } from 'base64-js';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { decodeTripUpdates } from '../../src/gtfs/decodeTripUpdates';
import { createFakeServices } from '../createFakeServices';
import { createFakeStorage } from '../fakeStorage';
import { createCaptureSource, createSimulatorSource } from '../feedSources';
import { loadPreviewMap } from '../loadPreviewMap';
import { PREVIEW_STATES } from '../previewStates';
import { buildStoredItems } from '../storedItems';
import * as page from './page';
import { createClockAt, loadRunningClock, PREVIEW_START_MS } from './previewClock';

const SIMULATED_NOTICE = 'Simulated trains and location, not live data.';

async function fetchCapture() {
  const origin = Platform.OS === 'web' ? '' : `http://${Constants.expoConfig.hostUri}`;
  const response = await fetch(`${origin}/capture.json`);
  return response.json();
}

function createServices(options) {
  return createFakeServices({ loadMapComponent: loadPreviewMap, ...options });
}

async function skipSteps() {}

async function createSimulatorPreview() {
  const clock = await loadRunningClock(AsyncStorage);
  const services = createServices({
    clock,
    source: createSimulatorSource(),
    storage: AsyncStorage,
  });
  return { services, notice: SIMULATED_NOTICE, runSteps: skipSteps };
}

function createCapturePreview({ name, tripsBase64, alertsBase64 }) {
  const tripsBytes = toByteArray(tripsBase64);
  const services = createServices({
    clock: createClockAt(decodeTripUpdates(tripsBytes).timestampMs),
    source: createCaptureSource({ tripsBytes, alertsBytes: toByteArray(alertsBase64) }),
  });
  return { services, notice: `Recorded capture ${name}, not live data.`, runSteps: skipSteps };
}

function createStatePreview(stateName) {
  const state = PREVIEW_STATES[stateName];
  if (!state) throw new Error(`The state parameter "${stateName}" names no preview state.`);

  const { startMs = PREVIEW_START_MS, feed, feedModes = {}, rider, cacheAgeMs, steps } = state;
  const source = createSimulatorSource(feed);
  const cache = cacheAgeMs && { source, fetchedAtMs: startMs - cacheAgeMs };
  const services = createServices({
    clock: createClockAt(startMs),
    source,
    storage: createFakeStorage(buildStoredItems({ rider, cache })),
    ...state.services,
  });
  for (const [kind, mode] of Object.entries(feedModes)) services.transitFeed.setMode(mode, kind);

  return {
    services,
    stateName,
    notice: SIMULATED_NOTICE,
    standaloneScreen: state.standaloneScreen,
    runSteps: async () => steps?.(page, services),
  };
}

/** Resolves to the services for the named state, else a configured capture, else the simulator. */
export async function createPreview(stateName) {
  if (stateName) return createStatePreview(stateName);
  const capture = await fetchCapture();
  return capture ? createCapturePreview(capture) : createSimulatorPreview();
}
