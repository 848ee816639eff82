import { useState } from 'react';
import { Card } from '../../components/Card';
import { Section } from '../../components/Section';
import { TrainRowsSkeleton } from '../../components/Skeleton';
import { MAX_PREDICTIONS_PER_DIRECTION } from '../../config/limits';
import { useStationArrivals } from '../../hooks/useStationArrivals';
import { UnavailableCard } from '../shared/FeedNotice';
import { DirectionCard } from './DirectionCard';
import { NoPredictionsCard } from './NoPredictionsCard';
import { getPlatformKey, PlatformFilter } from './PlatformFilter';
import { SavedMinutesSection } from './SavedMinutesSection';

export function StationArrivals({ station }) {
  const { status, directions } = useStationArrivals(station);
  const [platformKey, setPlatformKey] = useState(null);

  if (status === 'unavailable') return <UnavailableCard />;
  if (status === 'empty') return <NoPredictionsCard station={station} />;

  function isShown({ id }) {
    const group = station.directionGroups.find((candidate) => candidate.id === id);
    return platformKey === null || !group || getPlatformKey(group) === platformKey;
  }

  return (
    <>
      <PlatformFilter station={station} platformKey={platformKey} onChange={setPlatformKey} />
      {status === 'loading'
        ? station.directionGroups.filter(isShown).map((group) => (
            <Section key={group.id} title={group.label}>
              <Card>
                <TrainRowsSkeleton isLarge rowCount={MAX_PREDICTIONS_PER_DIRECTION} />
              </Card>
            </Section>
          ))
        : directions
            .filter(isShown)
            .map((direction) => (
              <DirectionCard key={direction.id} station={station} direction={direction} />
            ))}
      <SavedMinutesSection station={station} />
    </>
  );
}
