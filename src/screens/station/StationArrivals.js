import { Card } from '../../components/Card';
import { Section } from '../../components/Section';
import { TrainRowsSkeleton } from '../../components/Skeleton';
import { useStationArrivals } from '../../hooks/useStationArrivals';
import { UnavailableCard } from '../shared/FeedNotice';
import { DirectionCard } from './DirectionCard';
import { NoPredictionsCard } from './NoPredictionsCard';

export function StationArrivals({ station }) {
  const { status, directions } = useStationArrivals(station);

  if (status === 'unavailable') return <UnavailableCard />;
  if (status === 'empty') return <NoPredictionsCard station={station} />;
  if (status === 'loading') {
    return station.directionGroups.map((group) => (
      <Section key={group.id} title={group.label}>
        <Card>
          <TrainRowsSkeleton isLarge rowCount={3} />
        </Card>
      </Section>
    ));
  }
  return directions.map((direction) => (
    <DirectionCard key={direction.id} station={station} direction={direction} />
  ));
}
