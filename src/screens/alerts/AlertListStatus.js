import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { NoticeBar } from '../../components/NoticeBar';
import { AlertCardSkeleton } from '../../components/Skeleton';
import { selectAlertFeed } from '../../store/feeds';
import { selectSettings } from '../../store/settings';

const UNCHECKED_TITLE = 'Couldn’t check for alerts';
const NO_ALERTS_TITLE = 'No reported disruptions.';

function NoAlerts() {
  const navigation = useNavigation();
  const { pushEnabled } = useSelector(selectSettings);
  return (
    <EmptyState
      icon={CircleCheck}
      title={NO_ALERTS_TITLE}
      message="Delays, closures and single-tracking show up here when Metro reports them."
    >
      <Button
        variant="secondary"
        label={pushEnabled ? 'Choose your lines' : 'Get alerts for your lines'}
        onPress={() => navigation.navigate('Settings')}
      />
    </EmptyState>
  );
}

/** What precedes the alert cards, or replaces them when there are none. */
export function AlertListStatus({
  status,
  activeCount,
  upcomingCount,
  isRequestedAlertMissing,
  onRetry,
}) {
  const { connection } = useSelector(selectAlertFeed);
  const isEmpty = activeCount + upcomingCount === 0;

  // A notification can name an alert that is newer than the cached list.
  const isAwaitingAlert = isRequestedAlertMissing && connection === 'pending';

  if (isEmpty && (status === 'loading' || isAwaitingAlert)) {
    return (
      <>
        <AlertCardSkeleton />
        <AlertCardSkeleton />
      </>
    );
  }
  if (status === 'loading' || isAwaitingAlert) return null;
  if (status === 'unchecked' && isEmpty) {
    return (
      <EmptyState
        icon={CloudOff}
        tone="warning"
        title={UNCHECKED_TITLE}
        message="There may be disruptions that we can’t see. We’ll keep trying."
      >
        <Button label="Try again" onPress={onRetry} />
      </EmptyState>
    );
  }
  if (status === 'unchecked') {
    return <NoticeBar icon={CloudOff} title={UNCHECKED_TITLE} detail="These may be out of date." />;
  }
  if (isEmpty) return <NoAlerts />;
  if (activeCount === 0)
    return <NoticeBar tone="accent" icon={CircleCheck} title={NO_ALERTS_TITLE} />;
  if (isRequestedAlertMissing) {
    return <NoticeBar icon={CircleCheck} title="The alert that you opened has ended." />;
  }
  return null;
}
