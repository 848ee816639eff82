import { useEffect } from 'react';
import { useDispatch, useStore } from 'react-redux';
import { useToast } from '../../hooks/useToast';
import { isInRegion } from '../../map/region';
import { openSystemSettings } from '../../store/lifecycle';
import { refreshLocation, requestLocation, selectLocation } from '../../store/location';

/** Returns a function that reads the position and passes it on, or tells the rider why not. */
export function useLocateRider(onLocate) {
  const dispatch = useDispatch();
  const store = useStore();
  const showToast = useToast();

  useEffect(() => {
    if (selectLocation(store.getState()).status === 'unknown') dispatch(refreshLocation());
  }, [dispatch, store]);

  return async function locateRider() {
    await dispatch(requestLocation());
    const { status, position } = selectLocation(store.getState());

    if (status === 'denied') {
      showToast({
        message: 'Allow location access to see yourself on the map.',
        actionLabel: 'Settings',
        onAction: () => dispatch(openSystemSettings()),
      });
    } else if (status === 'failed') {
      showToast({ message: 'We couldn’t find you. Check that location is turned on.' });
    } else if (position && !isInRegion(position)) {
      showToast({ message: 'You’re outside the area that this map covers.' });
    } else if (position) {
      onLocate(position);
    }
  };
}
