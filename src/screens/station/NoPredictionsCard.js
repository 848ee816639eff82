import Moon from 'lucide-react-native/icons/moon';
import TrainFront from 'lucide-react-native/icons/train-front';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ARRIVAL_STATUS_MESSAGES } from '../../components/PredictionList';
import { formatDayAndTime } from '../../domain/format';
import { useClockFormat } from '../../hooks/useClockFormat';
import { useLiveValue } from '../../hooks/useLiveValue';
import { useStationTimetable } from './useStationTimetable';

export function NoPredictionsCard({ station }) {
  const clockFormat = useClockFormat();
  const { isClosed, nextDepartureMs } = useStationTimetable(station);
  const firstTrainTime = useLiveValue(
    (nowMs) => isClosed && nextDepartureMs && formatDayAndTime(nextDepartureMs, nowMs, clockFormat),
  );
  const message = firstTrainTime
    ? `Closed for now. The first train is scheduled for ${firstTrainTime}.`
    : 'Metro isn’t reporting trains for this station. Pull down to check again.';

  return (
    <Card>
      <EmptyState
        icon={isClosed ? Moon : TrainFront}
        title={ARRIVAL_STATUS_MESSAGES.empty}
        message={message}
      />
    </Card>
  );
}
