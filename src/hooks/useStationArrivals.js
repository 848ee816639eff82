import { useSelector } from 'react-redux';
import { getStationArrivals } from '../domain/arrivals';
import { selectTripFeed } from '../store/feeds';
import { useLiveValue } from './useLiveValue';

export function useStationArrivals(station) {
  const tripFeed = useSelector(selectTripFeed);
  return useLiveValue((nowMs) => getStationArrivals({ station, tripFeed, nowMs }));
}
