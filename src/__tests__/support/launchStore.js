import { createFakeServices } from '../../../dev/createFakeServices';
import { createAppStore } from '../../store/createAppStore';
import { startApp } from '../../store/startApp';

/** Runs pending promises, and the fake timers that are due within `durationMs`. */
export function advanceTime(durationMs = 0) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

/** Starts the app without its screens, on `createFakeServices(options)`. Needs fake timers. */
export async function launchStore(options) {
  const services = createFakeServices(options);
  const { store, persistor } = createAppStore(services);
  const { ready, stop } = startApp({ store, persistor, services });
  await advanceTime();
  await ready;
  await advanceTime();
  return {
    services,
    stop,
    dispatch: store.dispatch,
    select: (selector) => selector(store.getState()),
  };
}
