import { useFocusEffect } from '@react-navigation/native';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { EmptyState } from '../components/EmptyState';
import { useIsAfterFirstFrame } from '../hooks/useIsAfterFirstFrame';
import { recordStationView } from '../store/lastViewed';
import { refreshLocation } from '../store/location';
import { selectNetworkIndex } from '../store/schedule';
import { OfflineNotice } from './shared/OfflineNotice';
import { StackLayout } from './shared/StackLayout';
import { ExitSection } from './station/ExitSection';
import { OutageSection } from './station/OutageSection';
import { StationAlerts } from './station/StationAlerts';
import { StationArrivals } from './station/StationArrivals';
import { StationLayout } from './station/StationLayout';
import { TimetableSection } from './station/TimetableSection';

function StationDetail({ station }) {
  const dispatch = useDispatch();
  // The times come first; everything below them can wait one frame.
  const isAfterFirstFrame = useIsAfterFirstFrame();

  useFocusEffect(
    useCallback(() => {
      dispatch(recordStationView(station.id));
      dispatch(refreshLocation());
    }, [dispatch, station.id]),
  );

  return (
    <StationLayout station={station}>
      <StationAlerts station={station} />
      <OfflineNotice />
      <StationArrivals station={station} />
      {isAfterFirstFrame && (
        <>
          <ExitSection station={station} />
          <OutageSection station={station} />
          <TimetableSection station={station} />
        </>
      )}
    </StationLayout>
  );
}

export function StationScreen({ route }) {
  const station = useSelector(selectNetworkIndex).stationsById.get(route.params.stationId);
  if (station) return <StationDetail station={station} />;

  // A schedule refresh can remove a station while it is on the stack.
  return (
    <StackLayout title="Station">
      <EmptyState
        icon={MapPinOff}
        title="Station unavailable"
        message="It isn’t in Metro’s current schedule. Go back to pick another."
      />
    </StackLayout>
  );
}
