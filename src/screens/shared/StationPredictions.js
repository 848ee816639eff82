import { useSelector } from 'react-redux';
import { PredictionList } from '../../components/PredictionList';
import { getSoonestPredictions } from '../../domain/arrivals';
import { useStationPredictions } from '../../hooks/useStationArrivals';
import { selectNetworkIndex } from '../../store/schedule';

/** The `count` soonest trains of `station`, in every feed state. */
export function StationPredictions({ station, count }) {
  const { linesById } = useSelector(selectNetworkIndex);
  const { status, predictions } = useStationPredictions(station, (directions) =>
    getSoonestPredictions(directions, count),
  );
  return <PredictionList status={status} predictions={predictions} linesById={linesById} />;
}
