import nativeLocalization from 'expo-localization/build/ExpoLocalization';

import { createFakeAppState } from '../../../dev/fakeAppState';
import { createClock } from '../../services/clock';

function setNativeSetting(uses24hourClock) {
  nativeLocalization.getCalendars.mockReturnValue([{ uses24hourClock }]);
}

test.each([
  [true, true],
  [false, false],
  [null, false],
])('reads the native 24-hour setting %s as %s', (nativeSetting, expected) => {
  setNativeSetting(nativeSetting);

  expect(createClock({ appState: createFakeAppState() }).uses24HourClock()).toBe(expected);
});

test('rereads the setting only after the rider has left the app', () => {
  const appState = createFakeAppState();
  const clock = createClock({ appState });
  setNativeSetting(false);
  clock.uses24HourClock();
  setNativeSetting(true);
  expect(clock.uses24HourClock()).toBe(false);

  appState.goToBackground();
  appState.returnToForeground();

  expect(clock.uses24HourClock()).toBe(true);
});
