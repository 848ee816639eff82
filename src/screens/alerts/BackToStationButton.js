import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { SPACE } from '../../config/theme';
import { selectNetworkIndex } from '../../store/schedule';

export function BackToStationButton({ stationId }) {
  const navigation = useNavigation();
  const station = useSelector(selectNetworkIndex).stationsById.get(stationId);
  if (!station) return null;

  return (
    <Button
      label={`Back to ${station.shortName}`}
      onPress={() => navigation.navigate('Station', { stationId })}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { marginHorizontal: SPACE.lg, marginVertical: SPACE.md },
});
