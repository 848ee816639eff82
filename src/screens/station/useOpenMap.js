import { useNavigation } from '@react-navigation/native';

/** Returns `openMap({ type, entranceId })`, which shows a part of `station` on the Map tab. */
export function useOpenMap(station) {
  const navigation = useNavigation();
  return (focus) =>
    navigation.popTo('Tabs', {
      screen: 'Map',
      params: { focus: { ...focus, stationId: station.id } },
    });
}
