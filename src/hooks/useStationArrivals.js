import { useSelector } from 'react-redux';
import { getStationArrivals } from '../domain/arrivals';
import { selectTripFeed } from '../store/feeds';
import { useLiveValue } from './useLiveValue';

export function useStationArrivals(station) {
  const tripFeed = useSelector(selectTripFeed);
  return useLiveValue((nowMs) => getStationArrivals({ station, tripFeed, nowMs }));
}

/** Returns `{ status, predictions }`. Trains that `selectPredictions` omits cause no render. */
export function useStationPredictions(station, selectPredictions) {
  const tripFeed = useSelector(selectTripFeed);
  return useLiveValue((nowMs) => {
    const { status, directions = [] } = getStationArrivals({ station, tripFeed, nowMs });
    return { status, predictions: selectPredictions(directions) };
  });
}
