import Clock from 'lucide-react-native/icons/clock';
import { useSelector } from 'react-redux';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { NoticeBar } from '../../components/NoticeBar';
import { ARRIVAL_STATUS_MESSAGES } from '../../components/PredictionList';
import { classifyFeed } from '../../domain/freshness';
import { useLiveValue } from '../../hooks/useLiveValue';
import { selectTripFeed } from '../../store/feeds';
import { OfflineNotice } from './OfflineNotice';

const RETRY_MESSAGE = 'We’ll keep trying. Pull down to try now.';

export function UnavailableCard() {
  return (
    <Card>
      <EmptyState
        icon={Clock}
        title={ARRIVAL_STATUS_MESSAGES.unavailable}
        message={RETRY_MESSAGE}
      />
    </Card>
  );
}

/** The one notice above a list of station cards, which do not repeat it. */
export function FeedNotice() {
  const tripFeed = useSelector(selectTripFeed);
  const status = useLiveValue((nowMs) => classifyFeed(tripFeed, nowMs));
  if (status !== 'unavailable') return <OfflineNotice />;
  return (
    <NoticeBar icon={Clock} title={ARRIVAL_STATUS_MESSAGES.unavailable} detail={RETRY_MESSAGE} />
  );
}
