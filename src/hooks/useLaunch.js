import { useEffect, useState } from 'react';
import { getLaunchTarget } from '../domain/launchTarget';
import { createAppStore } from '../store/createAppStore';
import { selectLastViewed } from '../store/lastViewed';
import { selectNetworkIndex } from '../store/schedule';
import { startApp } from '../store/startApp';

async function resolveLaunchTarget({ store, services, ready }) {
  const [url, alertId] = await Promise.all([
    services.systemLinks.getInitialUrl(),
    services.notifications.getInitialAlertId(),
    ready,
  ]);
  const state = store.getState();
  return getLaunchTarget({
    url,
    alertId,
    lastViewed: selectLastViewed(state),
    networkIndex: selectNetworkIndex(state),
    deviceTimeMs: services.clock.getTimeMs(),
  });
}

/** Starts the store, and returns `{ store, target }` once the first screen is known. */
export function useLaunch(services) {
  const [launch, setLaunch] = useState(null);

  useEffect(() => {
    const { store, persistor } = createAppStore(services);
    const { ready, stop } = startApp({ store, persistor, services });
    resolveLaunchTarget({ store, services, ready }).then((target) => setLaunch({ store, target }));
    return stop;
  }, [services]);

  return launch;
}
