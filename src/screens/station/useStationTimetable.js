import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { MINUTE_MS } from '../../config/limits';
import { getStationTimetable } from '../../domain/timetable';
import { useLiveValue } from '../../hooks/useLiveValue';
import { useTimetable } from '../../hooks/useScheduleData';
import { selectNetworkIndex } from '../../store/schedule';

/** Scheduled times are whole minutes, so the timetable is evaluated once a minute. */
export function useStationTimetable(station) {
  const timetable = useTimetable();
  const networkIndex = useSelector(selectNetworkIndex);
  const minuteStartMs = useLiveValue((nowMs) => nowMs - (nowMs % MINUTE_MS));
  return useMemo(
    () => getStationTimetable({ timetable, networkIndex, station, nowMs: minuteStartMs }),
    [timetable, networkIndex, station, minuteStartMs],
  );
}
