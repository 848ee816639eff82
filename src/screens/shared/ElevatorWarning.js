import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { IconLabel } from '../../components/IconLabel';
import { formatCount } from '../../domain/format';
import { useStationOutages } from '../../hooks/useStationOutages';

/** Returns the warning's text, or null if the outage feed reports no elevator out at `station`. */
export function useElevatorWarning(station) {
  const { status, elevators } = useStationOutages(station);
  if (status !== 'known') return 'Elevator status unknown';
  return elevators.length > 0
    ? `${formatCount(elevators.length, 'elevator')} out at this station`
    : null;
}

export function ElevatorWarningLabel({ text }) {
  return text && <IconLabel icon={TriangleAlert} text={text} color="warning" variant="label" />;
}

/** Accompanies step-free advice. */
export function ElevatorWarning({ station }) {
  return <ElevatorWarningLabel text={useElevatorWarning(station)} />;
}
