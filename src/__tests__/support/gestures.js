import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';
import { advanceTime } from './renderApp';

function findAncestor(element, isMatch) {
  return isMatch(element) ? element : findAncestor(element.parent, isMatch);
}

export async function swipeLeft(name, distance) {
  const card = screen.getByRole('button', { name });
  const { gesture } = findAncestor(
    card,
    ({ props }) => props.gesture?.handlerName === 'PanGestureHandler',
  ).props;
  fireEvent(card, 'layout', { nativeEvent: { layout: { width: 390, height: 160 } } });
  await act(async () =>
    fireGestureHandler(gesture, [
      { state: State.BEGAN },
      { state: State.ACTIVE, translationX: -20 },
      { translationX: -distance },
      { state: State.END, translationX: -distance, velocityX: 0 },
    ]),
  );
  await advanceTime(2000);
}

/** Pulls down the first refreshable list of the screen that shows `element`. */
export async function pullToRefresh(element) {
  const { refreshControl } = findAncestor(element, ({ props }) => props.refreshControl).props;
  await act(async () => refreshControl.props.onRefresh());
}

export async function setSwitch(name, value) {
  fireEvent(screen.getByRole('switch', { name }), 'valueChange', value);
  await advanceTime(50);
}

export async function typeSearch(query) {
  fireEvent.changeText(screen.getByLabelText('Search stations'), query);
  await advanceTime(50);
}
