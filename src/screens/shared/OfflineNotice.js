import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useSelector } from 'react-redux';
import { NoticeBar } from '../../components/NoticeBar';
import { formatDayAndTime } from '../../domain/format';
import { useClockFormat } from '../../hooks/useClockFormat';
import { useLiveValue } from '../../hooks/useLiveValue';
import { selectTripFeed } from '../../store/feeds';

/** Names the time of the cached trips while the feed cannot be reached. */
export function OfflineNotice() {
  const { connection, dataTimeMs } = useSelector(selectTripFeed);
  const clockFormat = useClockFormat();
  const isOffline = connection === 'offline' && dataTimeMs !== null;
  const time = useLiveValue(
    (nowMs) => isOffline && formatDayAndTime(dataTimeMs, nowMs, clockFormat),
  );

  return isOffline ? <NoticeBar icon={WifiOff} title={`Offline – times from ${time}`} /> : null;
}
