import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { IconLabel } from '../../components/IconLabel';
import { formatCount } from '../../domain/format';
import { useStationOutages } from '../../hooks/useStationOutages';

/** Accompanies step-free advice, unless the outage feed reports no elevator out at `station`. */
export function ElevatorWarning({ station }) {
  const { status, elevators } = useStationOutages(station);
  if (status === 'known' && elevators.length === 0) return null;

  const text =
    status === 'known'
      ? `${formatCount(elevators.length, 'elevator')} out at this station`
      : 'Elevator status unknown';
  return <IconLabel icon={TriangleAlert} text={text} color="warning" variant="label" />;
}
