import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconLabel } from '../../components/IconLabel';
import { Touchable } from '../../components/Touchable';
import { SPACE } from '../../config/theme';

export function UnavailableStationCard({ name, ...touchableProps }) {
  return (
    <Touchable {...touchableProps}>
      <Card style={styles.card}>
        <AppText variant="cardTitle" color="secondaryText">
          {name}
        </AppText>
        <IconLabel icon={MapPinOff} text="Station unavailable" variant="label" color="warning" />
        <AppText variant="secondary" color="secondaryText">
          It isn’t in Metro’s current schedule. Tap to find another station, or swipe to remove it.
        </AppText>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.xs, padding: SPACE.lg },
});
