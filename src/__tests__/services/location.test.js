import nativeLocation from 'expo-location/build/ExpoLocation';

import { createLocation } from '../../services/location';

const FIX = { coords: { latitude: 38.9, longitude: -77.03, accuracy: 35 }, timestamp: 1 };

beforeEach(() => jest.resetAllMocks());

test.each([
  [{ status: 'granted', canAskAgain: true }, 'granted'],
  [{ status: 'undetermined', canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', canAskAgain: false }, 'denied'],
  [{ status: 'denied', canAskAgain: true }, 'undetermined'],
])('reads the native permission %j as %s', async (response, expectedPermission) => {
  nativeLocation.getForegroundPermissionsAsync.mockResolvedValue(response);

  expect(await createLocation().getPermission()).toBe(expectedPermission);
});

test('does not ask again in the launch in which the rider declined', async () => {
  const response = { status: 'denied', canAskAgain: true };
  nativeLocation.requestForegroundPermissionsAsync.mockResolvedValue(response);
  nativeLocation.getForegroundPermissionsAsync.mockResolvedValue(response);
  const location = createLocation();

  await location.requestPermission();

  expect(await location.getPermission()).toBe('denied');
});

test('reports that Location Services is off', async () => {
  nativeLocation.hasServicesEnabledAsync.mockResolvedValue(false);

  expect(await createLocation().isEnabled()).toBe(false);
});

test('uses a fix of the last 30 s without waiting for a new one', async () => {
  nativeLocation.getLastKnownPositionAsync.mockResolvedValue(FIX);

  expect(await createLocation().getPosition()).toEqual({
    lat: 38.9,
    lon: -77.03,
    accuracyMeters: 35,
  });
  expect(nativeLocation.getLastKnownPositionAsync).toHaveBeenCalledWith({
    maxAge: 30000,
    requiredAccuracy: 100,
  });
});

test("otherwise reads a new fix, without Android's settings dialog", async () => {
  nativeLocation.getLastKnownPositionAsync.mockResolvedValue(null);
  nativeLocation.getCurrentPositionAsync.mockResolvedValue(FIX);

  expect(await createLocation().getPosition()).toMatchObject({ lat: 38.9 });
  expect(nativeLocation.getCurrentPositionAsync).toHaveBeenCalledWith(
    expect.objectContaining({ mayShowUserSettingsDialog: false }),
  );
});
