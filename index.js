import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';

import { App } from './src/App';
import { defineAlertTask } from './src/services/alertTask';
import { createDeviceServices } from './src/services/createDeviceServices';

// App hides the splash screen once its fonts and the stored state are ready.
SplashScreen.preventAutoHideAsync();

const services = createDeviceServices();
defineAlertTask(services);

function DeviceApp() {
  return <App services={services} />;
}

registerRootComponent(DeviceApp);
