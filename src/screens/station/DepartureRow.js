import { useNavigation } from '@react-navigation/native';
import isDeepEqual from 'fast-deep-equal';
import { memo } from 'react';
import { useSelector } from 'react-redux';
import { Countdown } from '../../components/Countdown';
import { LineDisc } from '../../components/LineDisc';
import { Row, RowText } from '../../components/Row';
import { describePrediction } from '../../domain/accessibilityLabels';
import { formatClockTime } from '../../domain/format';
import { useClockFormat } from '../../hooks/useClockFormat';
import { selectNetworkIndex } from '../../store/schedule';

export const DepartureRow = memo(function DepartureRow({ prediction }) {
  const navigation = useNavigation();
  const clockFormat = useClockFormat();
  const { tripKey, stationId, lineId, destination, arrivalMs, cars, label, minutes } = prediction;
  const line = useSelector(selectNetworkIndex).linesById.get(lineId);
  const time = formatClockTime(arrivalMs, { ...clockFormat, omitsPeriod: true });

  return (
    <Row
      canWrap
      aria-label={describePrediction(prediction, line)}
      accessibilityHint="Shows this train’s stops"
      onPress={() => navigation.push('Train', { tripKey, stationId })}
    >
      <LineDisc line={line} size={32} />
      <RowText title={destination} detail={cars ? `${time} · ${cars} cars` : time} />
      <Countdown isLarge label={label} minutes={minutes} />
    </Row>
  );
}, isDeepEqual);
