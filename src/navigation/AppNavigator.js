import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { StatusBar } from 'expo-status-bar';
import { useColorScheme } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useDispatch } from 'react-redux';
import { PALETTES } from '../config/theme';
import { SettingsScreen } from '../screens/SettingsScreen';
import { StationScreen } from '../screens/StationScreen';
import { TrainScreen } from '../screens/TrainScreen';
import { setVisibleStation } from '../store/lifecycle';
import { HomeTabs } from './HomeTabs';
import { getInitialState } from './targetRoutes';
import { useExternalNavigation } from './useExternalNavigation';

const Stack = createNativeStackNavigator();

function createNavigationTheme(baseTheme, { background }) {
  return { ...baseTheme, colors: { ...baseTheme.colors, background } };
}

const LIGHT_THEME = createNavigationTheme(DefaultTheme, PALETTES.light);
const DARK_THEME = createNavigationTheme(DarkTheme, PALETTES.dark);

export function AppNavigator({ initialTarget }) {
  const dispatch = useDispatch();
  const navigationRef = useNavigationContainerRef();
  const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
  const animation = useReducedMotion() ? 'fade' : 'default';
  useExternalNavigation(navigationRef);

  // A Train screen counts as the station that it was opened from.
  function reportVisibleStation() {
    const { name, params } = navigationRef.getCurrentRoute();
    const showsStation = name === 'Station' || name === 'Train';
    dispatch(setVisibleStation((showsStation && params.stationId) || null));
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      onReady={reportVisibleStation}
      onStateChange={reportVisibleStation}
      initialState={getInitialState(initialTarget)}
    >
      <StatusBar style="auto" />
      <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
        <Stack.Screen name="Tabs" component={HomeTabs} />
        <Stack.Screen name="Station" component={StationScreen} />
        <Stack.Screen name="Train" component={TrainScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
