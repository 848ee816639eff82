import { useServices } from './useServices';

/** Returns the options of `formatClockTime` that follow the phone's 12 or 24-hour setting. */
export function useClockFormat() {
  return { uses24HourClock: useServices().clock.uses24HourClock() };
}
