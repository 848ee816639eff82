import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../dev/createFakeServices';
import { App } from '../../App';

/** Thursday, 22 October 2026, 5 PM in Washington: inside the bundled calendar. */
export const TEST_START_MS = Date.parse('2026-10-22T21:00:00Z');

// Imported for its effect too: a test file that renders the app runs on fake timers.
beforeEach(() => jest.useFakeTimers({ now: TEST_START_MS }));
afterEach(() => jest.clearAllTimers());

export function advanceTime(durationMs = 0) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Moves the clock without running timers, as happens while the app is suspended or not running. */
export function skipTime(durationMs) {
  jest.setSystemTime(Date.now() + durationMs);
}

export async function renderWithServices(services) {
  render(<App services={services} />);
  await advanceTime();
  await advanceTime(50);
  return { services };
}

/** Launches the whole app on fakes, and settles its first requests. */
export function renderApp(fakeServiceOptions) {
  return renderWithServices(createFakeServices(fakeServiceOptions));
}

/** Performs `action` on a fake service and settles what follows from it. */
export async function runAction(action) {
  await act(async () => action());
  await advanceTime(50);
}

export async function killApp({ appState }) {
  await runAction(appState.goToBackground);
  screen.unmount();
}

export async function press(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(50);
  await advanceTime(50);
}

export function openTab(title) {
  return press(new RegExp(`^${title}(, \\d+ active)?$`), /button|tab/);
}

export function queryHeading(name) {
  return screen.queryByRole('heading', { name });
}

/** Returns the accessible names of the visible buttons that match `name`, in screen order. */
export function getButtonLabels(name) {
  return screen.queryAllByRole('button', { name }).map(({ props }) => props.accessibilityLabel);
}
