import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useSelector } from 'react-redux';
import { NoticeBar } from '../../components/NoticeBar';
import { formatDayAndTime } from '../../domain/format';
import { classifyFeed } from '../../domain/freshness';
import { useClockFormat } from '../../hooks/useClockFormat';
import { useLiveValue } from '../../hooks/useLiveValue';
import { selectTripFeed } from '../../store/feeds';

/** Names the time of the cached trips while the feed cannot be reached. */
export function OfflineNotice() {
  const tripFeed = useSelector(selectTripFeed);
  const clockFormat = useClockFormat();
  const time = useLiveValue((nowMs) => {
    const { connection, dataTimeMs } = tripFeed;
    const isOffline = connection === 'offline' || classifyFeed(tripFeed, nowMs) === 'offline';
    return isOffline && dataTimeMs !== null
      ? formatDayAndTime(dataTimeMs, nowMs, clockFormat)
      : null;
  });

  return time && <NoticeBar icon={WifiOff} title={`Offline – times from ${time}`} />;
}
