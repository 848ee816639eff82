import { useSelector } from 'react-redux';
import { AppText } from '../../components/AppText';
import { findBestExit } from '../../domain/exits';
import { formatDistanceLabel, formatEntranceDetail } from '../../domain/format';
import { selectNetworkIndex } from '../../store/schedule';
import { selectSettings } from '../../store/settings';
import { ExitDetails } from './ExitDetails';

function describeDistance({ distanceMeters, nextExit }, units) {
  const distance = `${formatDistanceLabel(distanceMeters, units)} from your pin`;
  if (!nextExit) return distance;
  const { signLetter } = nextExit.entrance;
  const extraDistance = formatDistanceLabel(nextExit.extraMeters, units);
  return `${distance} · ${extraDistance} closer than ${signLetter ?? 'the next exit'}`;
}

/** Answers the question that the rider asked at `station` when another station is nearer. */
function OriginExit({ station, pin }) {
  const { units, stepFreeOnly } = useSelector(selectSettings);
  const entrances = useSelector(selectNetworkIndex).entrancesByStationId.get(station.id);
  const exit = findBestExit({ entrances, destination: pin, stepFreeOnly });
  if (exit.status === 'none') return null;

  const distance = formatDistanceLabel(exit.distanceMeters, units);
  return (
    <AppText variant="secondary" color="secondaryText">
      {`${station.name} is farther: ${distance} from ${exit.entrance.name}.`}
    </AppText>
  );
}

export function BestExitAdvice({ selection: { bestExit, station, pin }, originStation }) {
  const { units } = useSelector(selectSettings);
  const { entrance } = bestExit;
  return (
    <>
      <ExitDetails
        station={station}
        entrance={entrance}
        title={`Best exit: ${entrance.name}`}
        detail={`${describeDistance(bestExit, units)}\n${formatEntranceDetail(entrance)}`}
      />
      {originStation && originStation.id !== station.id && (
        <OriginExit station={originStation} pin={pin} />
      )}
    </>
  );
}
