import { useNavigation } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useSelector } from 'react-redux';
import { NoticeBar } from '../../components/NoticeBar';
import { getAlertTitle } from '../../domain/alerts';
import { useStationAlerts } from '../../hooks/useAlertList';
import { getAlertTabParams } from '../../navigation/targetRoutes';
import { selectNetworkIndex } from '../../store/schedule';

/** One banner for the newest alert, so that several alerts never push the times off the screen. */
export function StationAlerts({ station }) {
  const navigation = useNavigation();
  const networkIndex = useSelector(selectNetworkIndex);
  const [alert, ...otherAlerts] = useStationAlerts(station);
  if (!alert) return null;

  const otherTitles = otherAlerts.map((other) => getAlertTitle(other, networkIndex)).join(', ');
  return (
    <NoticeBar
      tone="warning"
      icon={TriangleAlert}
      title={getAlertTitle(alert, networkIndex)}
      detail={alert.description}
      footnote={otherTitles && `Also: ${otherTitles}`}
      numberOfLines={2}
      onPress={() => navigation.popTo('Tabs', getAlertTabParams(alert.id, station.id))}
    />
  );
}
