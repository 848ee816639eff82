import TrainFront from 'lucide-react-native/icons/train-front';
import { RefreshControl } from 'react-native';
import { useSelector } from 'react-redux';
import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { EmptyState } from '../components/EmptyState';
import { TrainRowsSkeleton } from '../components/Skeleton';
import { getTrain } from '../domain/train';
import { useLiveValue } from '../hooks/useLiveValue';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import { selectTripFeed } from '../store/feeds';
import { FeedAgeFooter } from './shared/FeedAge';
import { UnavailableCard } from './shared/FeedNotice';
import { OfflineNotice } from './shared/OfflineNotice';
import { StackLayout } from './shared/StackLayout';
import { TrainDetail } from './train/TrainDetail';

export function TrainScreen({ route, navigation }) {
  const { tripKey, stationId } = route.params;
  const tripFeed = useSelector(selectTripFeed);
  const train = useLiveValue((nowMs) => getTrain({ tripKey, tripFeed, nowMs }));
  const refreshProps = usePullToRefresh();

  return (
    <StackLayout
      title="Train"
      refreshControl={<RefreshControl {...refreshProps} />}
      footer={<FeedAgeFooter />}
    >
      <OfflineNotice />
      {train.status === 'loading' && (
        <Card>
          <TrainRowsSkeleton isLarge rowCount={3} />
        </Card>
      )}
      {train.status === 'unavailable' && <UnavailableCard />}
      {train.status === 'untracked' && (
        <EmptyState
          icon={TrainFront}
          title="This train is no longer tracked"
          message="It has finished its trip, or Metro has stopped reporting it."
        >
          <Button label="Go back" onPress={navigation.goBack} />
        </EmptyState>
      )}
      {train.stops && <TrainDetail train={train} riderStationId={stationId} />}
    </StackLayout>
  );
}
