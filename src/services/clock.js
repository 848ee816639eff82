import { getCalendars } from 'expo-localization';

export function createClock({ appState }) {
  // Every row asks for the format, and `getCalendars` is a native call. The setting can change
  // only while the rider is in system settings.
  let uses24HourClock = null;
  appState.subscribe(() => {
    uses24HourClock = null;
  });

  return {
    getTimeMs: () => Date.now(),
    uses24HourClock() {
      uses24HourClock ??= getCalendars()[0].uses24hourClock === true;
      return uses24HourClock;
    },
  };
}
