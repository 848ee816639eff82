import { useNavigation } from '@react-navigation/native';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Navigation from 'lucide-react-native/icons/navigation';
import { useDispatch } from 'react-redux';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { NoticeBar } from '../../components/NoticeBar';
import { StationCardSkeleton } from '../../components/Skeleton';
import { openSystemSettings } from '../../store/lifecycle';
import { requestLocation } from '../../store/location';

const EXPLANATIONS = {
  needsPermission: {
    icon: Navigation,
    title: 'Trains near you',
    message: 'Allow location to see the closest stations. Your position never leaves your phone.',
    actionLabel: 'Continue',
    action: requestLocation,
  },
  denied: {
    icon: MapPinOff,
    title: 'Location access is off',
    message:
      'Railcue uses your location only to find the closest stations. Allow it in your phone’s settings, or pick a station yourself.',
    actionLabel: 'Open system settings',
    action: openSystemSettings,
  },
  failed: {
    icon: MapPinOff,
    title: 'Couldn’t find your location',
    message:
      'Location may be turned off, or out of reach underground. You can still pick a station.',
    actionLabel: 'Try again',
    action: requestLocation,
  },
};

/** What Nearby shows while it has no position. */
export function LocationStatus({ status }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const explanation = EXPLANATIONS[status];

  if (!explanation) {
    return (
      <>
        <NoticeBar tone="accent" icon={LocateFixed} title="Finding stations near you…" />
        <StationCardSkeleton />
        <StationCardSkeleton />
        <StationCardSkeleton />
      </>
    );
  }

  const { icon, title, message, actionLabel, action } = explanation;
  return (
    <EmptyState icon={icon} title={title} message={message}>
      <Button label={actionLabel} onPress={() => dispatch(action())} />
      <Button
        variant="secondary"
        label="Browse all stations"
        onPress={() => navigation.navigate('AllStations')}
      />
    </EmptyState>
  );
}
