import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { getStationOutages } from '../domain/outages';
import { refreshOutagesIfDue } from '../store/feedRefresh';
import { selectOutageFeed, selectTripFeed } from '../store/feeds';
import { selectIsForeground } from '../store/lifecycle';
import { useLiveValue } from './useLiveValue';

export function useStationOutages(station) {
  const dispatch = useDispatch();
  const outageFeed = useSelector(selectOutageFeed);
  const tripFeed = useSelector(selectTripFeed);
  const isForeground = useSelector(selectIsForeground);
  const isVisible = useIsFocused() && isForeground;

  // `tripFeed` changes with each poll, which repeats the check while the screen stays open.
  useEffect(() => {
    if (isVisible) dispatch(refreshOutagesIfDue());
  }, [dispatch, isVisible, tripFeed]);

  return useLiveValue((nowMs) => getStationOutages({ outageFeed, station, nowMs }));
}
