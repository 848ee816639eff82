import { useSelector } from 'react-redux';
import { getTimeToPlatform } from '../../domain/leaveTime';
import { useLiveValue } from '../../hooks/useLiveValue';
import { useServices } from '../../hooks/useServices';
import { selectLocation } from '../../store/location';
import { selectNetworkIndex } from '../../store/schedule';
import { selectSettings } from '../../store/settings';

export function useTimeToPlatform(station) {
  const { clock } = useServices();
  const { entrancesByStationId } = useSelector(selectNetworkIndex);
  const { position } = useSelector(selectLocation);
  const { savedMinutesByStationId, stepFreeOnly } = useSelector(selectSettings);

  return useLiveValue(() =>
    getTimeToPlatform({
      station,
      entrances: entrancesByStationId.get(station.id),
      position,
      savedMinutes: savedMinutesByStationId[station.id] ?? null,
      stepFreeOnly,
      // The position is stamped with device time, so its age must not include the clock offset.
      nowMs: clock.getTimeMs(),
    }),
  );
}
