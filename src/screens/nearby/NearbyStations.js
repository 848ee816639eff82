import Footprints from 'lucide-react-native/icons/footprints';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { IconLabel } from '../../components/IconLabel';
import { NoticeBar } from '../../components/NoticeBar';
import { NEARBY_RADIUS_METERS } from '../../config/limits';
import { RADIUS, SPACE } from '../../config/theme';
import { getSoonestPredictions } from '../../domain/arrivals';
import { isApproximate } from '../../domain/distance';
import { formatApproximateDistance, formatDistanceLabel, formatRadius } from '../../domain/format';
import { findNearbyStations } from '../../domain/nearby';
import { usePalette } from '../../hooks/usePalette';
import { openSystemSettings } from '../../store/lifecycle';
import { selectNetworkIndex } from '../../store/schedule';
import { selectSettings } from '../../store/settings';
import { FeedNotice } from '../shared/FeedNotice';
import { StationCard } from '../shared/StationCard';

function selectTwoSoonest(directions) {
  return getSoonestPredictions(directions, 2);
}

export function NearbyStations({ position }) {
  const dispatch = useDispatch();
  const palette = usePalette();
  const { stations } = useSelector(selectNetworkIndex);
  const { units } = useSelector(selectSettings);
  const { status, entries } = findNearbyStations(stations, position);
  const formatLabel = isApproximate(position) ? formatApproximateDistance : formatDistanceLabel;

  return (
    <>
      <FeedNotice />
      {isApproximate(position) && (
        <NoticeBar
          tone="accent"
          icon={LocateFixed}
          title="Approximate location"
          detail="Turn on precise location for exact distances and leave times."
          onPress={() => dispatch(openSystemSettings())}
        />
      )}
      {status === 'outOfRange' && (
        <NoticeBar
          icon={MapPin}
          title={`No stations within ${formatRadius(NEARBY_RADIUS_METERS, units)}`}
          detail="These are the three closest."
        />
      )}
      {entries.map(({ station, distanceMeters }) => {
        const distance = formatLabel(distanceMeters, units);
        return (
          <StationCard
            key={station.id}
            station={station}
            selectPredictions={selectTwoSoonest}
            accessoryLabel={distance}
            accessory={
              <IconLabel
                icon={status === 'inRange' ? Footprints : MapPin}
                text={distance}
                color="accent"
                variant="label"
                style={[styles.distance, { backgroundColor: palette.accentTint }]}
              />
            }
          />
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({
  distance: {
    paddingHorizontal: 10,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.pill,
  },
});
