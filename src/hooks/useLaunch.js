import { loadAsync } from 'expo-font';
import { useEffect, useState } from 'react';
import { FONT_FILES } from '../config/fonts';
import { resolveLaunchTarget } from '../navigation/resolveLaunchTarget';
import { createAppStore } from '../store/createAppStore';
import { startApp } from '../store/startApp';

function loadFonts(logger) {
  // After a failure the app renders in the system font.
  return loadAsync(FONT_FILES).catch((error) =>
    logger.warn(`Loading the fonts failed: ${error.message}`),
  );
}

/** Starts the store, and returns `{ store, target }` once the first screen can render. */
export function useLaunch(services) {
  const [launch, setLaunch] = useState(null);

  useEffect(() => {
    const { store, persistor } = createAppStore(services);
    const app = startApp({ store, persistor, services });
    const ready = Promise.all([app.ready, loadFonts(services.logger)]);
    resolveLaunchTarget({ store, services, ready }).then((target) => setLaunch({ store, target }));
    return app.stop;
  }, [services]);

  return launch;
}
