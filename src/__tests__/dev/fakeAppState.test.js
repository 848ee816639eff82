import { Platform } from 'react-native';

import { createFakeAppState } from '../../../dev/fakeAppState';

test.each([
  [
    'goToBackground',
    { ios: ['inactive', 'background', 'active'], android: ['background', 'active'] },
  ],
  ['showDialog', { ios: ['inactive', 'active'], android: ['background', 'active'] }],
  ['showControlCenter', { ios: ['inactive', 'active'], android: [] }],
])("%s and a return emit the preset's own sequence", (controlName, expectedStates) => {
  const appState = createFakeAppState();
  const states = [];
  appState.subscribe((state) => states.push(state));

  appState[controlName]();
  appState.returnToForeground();

  expect(states).toEqual(Platform.select(expectedStates));
});
