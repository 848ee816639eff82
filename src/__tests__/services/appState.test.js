import { AppState } from 'react-native';

import { createAppState } from '../../services/appState';

test.each([
  ['active', 'active'],
  ['inactive', 'inactive'],
  ['background', 'background'],
  ['unknown', 'active'],
  [null, 'active'],
])('reads the native state %s as %s', (nativeState, expectedState) => {
  AppState.currentState = nativeState;

  expect(createAppState().getState()).toBe(expectedState);
});

test('listens to changes until unsubscribed', () => {
  const remove = jest.fn();
  const listener = jest.fn();
  AppState.addEventListener.mockReturnValue({ remove });

  createAppState().subscribe(listener)();

  expect(AppState.addEventListener).toHaveBeenCalledWith('change', listener);
  expect(remove).toHaveBeenCalledTimes(1);
});
