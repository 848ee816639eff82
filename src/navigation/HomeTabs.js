import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import List from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import Navigation from 'lucide-react-native/icons/navigation';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StarIcon } from '../components/StarIcon';
import { useAlertList } from '../hooks/useAlertList';
import { AlertsScreen } from '../screens/AlertsScreen';
import { AllStationsScreen } from '../screens/AllStationsScreen';
import { FavoritesScreen } from '../screens/FavoritesScreen';
import { NearbyScreen } from '../screens/NearbyScreen';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();

// Required on first use, so that launch evaluates nothing of the map.
function loadMapScreen() {
  return require('../screens/MapScreen').MapScreen;
}

export function HomeTabs() {
  const alertCount = useAlertList().active.length;
  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tab.Screen
        name="Nearby"
        component={NearbyScreen}
        options={{ title: 'Nearby', tabBarIcon: Navigation }}
      />
      <Tab.Screen
        name="Favorites"
        component={FavoritesScreen}
        options={{ title: 'Favorites', tabBarIcon: StarIcon }}
      />
      <Tab.Screen
        name="AllStations"
        component={AllStationsScreen}
        options={{ title: 'All Stations', tabBarIcon: List }}
      />
      <Tab.Screen
        name="Map"
        getComponent={loadMapScreen}
        options={{ title: 'Map', tabBarIcon: MapIcon }}
      />
      <Tab.Screen
        name="Alerts"
        component={AlertsScreen}
        options={{ title: 'Alerts', tabBarIcon: TriangleAlert, tabBarBadge: alertCount }}
      />
    </Tab.Navigator>
  );
}
