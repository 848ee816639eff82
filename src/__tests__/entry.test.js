import './support/mockDevelopmentBuild';

import * as SplashScreen from 'expo-splash-screen';
import * as TaskManager from 'expo-task-manager';
import { AppRegistry } from 'react-native';

import { createFakeServices } from '../../dev/createFakeServices';
import { createDeviceServices } from '../services/createDeviceServices';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));
jest.mock('expo-constants', () => ({
  __esModule: true,
  default: { expoConfig: { version: '1.2.3' } },
}));

const BACKGROUND_TASK_METHODS = ['pushRelay.checkFeed'];

function listMethods(services) {
  return Object.entries(services).flatMap(([serviceName, service]) => {
    if (typeof service !== 'object' || serviceName === 'storage') return [serviceName];
    return Object.keys(service).map((methodName) => `${serviceName}.${methodName}`);
  });
}

// Without a key, the feed client warns that live feeds are off.
jest.spyOn(console, 'warn').mockImplementation(() => {});
require('../../index');

test('the entry keeps the splash up, defines the background task and registers the app', () => {
  expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalledTimes(1);
  expect(TaskManager.isTaskDefined('check-alerts')).toBe(true);
  expect(AppRegistry.getAppKeys()).toContain('main');
});

test('the fakes have every method that the app can call on the device', () => {
  const fakeMethods = listMethods(createFakeServices());

  const missing = listMethods(createDeviceServices()).filter((name) => !fakeMethods.includes(name));

  expect(missing).toEqual(BACKGROUND_TASK_METHODS);
});

test("the app version is the build configuration's", () => {
  expect(createDeviceServices().appVersion).toBe('1.2.3');
});

test('the logger writes to the console', () => {
  createDeviceServices().logger.warn('Message');

  expect(console.warn).toHaveBeenLastCalledWith('[Railcue]', 'Message');
});
