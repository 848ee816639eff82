import { useSelector } from 'react-redux';
import { getAlertList, getStationAlerts } from '../domain/alerts';
import { selectAlertFeed } from '../store/feeds';
import { useLiveValue } from './useLiveValue';

export function useAlertList() {
  const alertFeed = useSelector(selectAlertFeed);
  return useLiveValue((nowMs) => getAlertList({ alertFeed, nowMs }));
}

export function useStationAlerts(station) {
  return getStationAlerts(useAlertList().active, station);
}
