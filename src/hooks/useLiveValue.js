import { useIsFocused } from '@react-navigation/native';
import isDeepEqual from 'fast-deep-equal';
import { useSelector } from 'react-redux';
import { useSyncExternalStoreWithSelector } from 'use-sync-external-store/with-selector';
import { selectClockOffsetMs } from '../store/feeds';
import { useServices } from './useServices';
import { useTicker } from './useTicker';

function skipSubscription() {
  return () => {};
}

/**
 * Returns `computeValue(nowMs)` on the corrected clock. It is evaluated on every render, and every
 * second while the screen is focused; a tick re-renders only when the result differs in depth.
 */
export function useLiveValue(computeValue) {
  const { clock } = useServices();
  const clockOffsetMs = useSelector(selectClockOffsetMs);
  const ticker = useTicker();
  const isFocused = useIsFocused();

  return useSyncExternalStoreWithSelector(
    isFocused ? ticker.subscribe : skipSubscription,
    ticker.getTickCount,
    null,
    () => computeValue(clock.getTimeMs() + clockOffsetMs),
    isDeepEqual,
  );
}
