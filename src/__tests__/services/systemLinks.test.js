import { Linking } from 'react-native';

import { createSystemLinks } from '../../services/systemLinks';

const STATION_URL = 'railcue://station/STN_A02';

test("opens the app's page in system settings", async () => {
  await createSystemLinks().openSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test('opens a URL', async () => {
  await createSystemLinks().openUrl('https://example.com');

  expect(Linking.openURL).toHaveBeenCalledWith('https://example.com');
});

test.each([
  [STATION_URL, STATION_URL],
  [undefined, null],
])('reads the native initial URL %s as %s', async (nativeUrl, expectedUrl) => {
  Linking.getInitialURL.mockResolvedValue(nativeUrl);

  expect(await createSystemLinks().getInitialUrl()).toBe(expectedUrl);
});

test('passes the URL of a link event to the listener', () => {
  const listener = jest.fn();
  createSystemLinks().subscribeToUrls(listener);
  const [eventName, emitEvent] = Linking.addEventListener.mock.lastCall;

  emitEvent({ url: STATION_URL });

  expect(eventName).toBe('url');
  expect(listener).toHaveBeenCalledWith(STATION_URL);
});
