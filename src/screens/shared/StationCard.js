import { useNavigation } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText } from '../../components/AppText';
import { Card, Divider } from '../../components/Card';
import { IconLabel } from '../../components/IconLabel';
import { LineDiscs } from '../../components/LineDisc';
import { ARRIVAL_STATUS_MESSAGES, PredictionList } from '../../components/PredictionList';
import { Touchable } from '../../components/Touchable';
import { SPACE } from '../../config/theme';
import { describeLines, describePrediction } from '../../domain/accessibilityLabels';
import { useStationAlerts } from '../../hooks/useAlertList';
import { useLines } from '../../hooks/useLines';
import { useStationPredictions } from '../../hooks/useStationArrivals';
import { useTextColumnStyle } from '../../hooks/useTextColumnStyle';
import { selectNetworkIndex } from '../../store/schedule';

function getAlertMarker(alerts) {
  if (alerts.length === 0) return null;
  return alerts.every((alert) => alert.effect === 'DELAY') ? 'Delays' : 'Alert';
}

/**
 * A station with the trains that `selectPredictions(directions)` returns. `accessory` is drawn
 * beside the name, and `accessoryLabel` is what a screen reader says for it.
 */
export function StationCard({
  station,
  selectPredictions,
  accessory,
  accessoryLabel,
  ...touchableProps
}) {
  const navigation = useNavigation();
  const { linesById } = useSelector(selectNetworkIndex);
  const lines = useLines(station.lineIds);
  const alertMarker = getAlertMarker(useStationAlerts(station));
  const { status, predictions } = useStationPredictions(station, selectPredictions);

  const sentences = [
    station.name,
    accessoryLabel,
    describeLines(lines),
    alertMarker,
    ARRIVAL_STATUS_MESSAGES[status],
    ...predictions.map((train) => describePrediction(train, linesById.get(train.lineId))),
  ];

  return (
    <Touchable
      aria-label={sentences.filter(Boolean).join('. ')}
      onPress={() => navigation.navigate('Station', { stationId: station.id })}
      {...touchableProps}
    >
      <Card importantForAccessibility="no-hide-descendants" style={styles.card}>
        <View style={styles.titleRow}>
          <AppText variant="cardTitle" style={useTextColumnStyle()}>
            {station.name}
          </AppText>
          {accessory}
        </View>
        <View style={styles.lineRow}>
          <LineDiscs lines={lines} />
          {alertMarker && (
            <IconLabel icon={TriangleAlert} text={alertMarker} color="warning" variant="label" />
          )}
        </View>
        {status !== 'unavailable' && (
          <View style={styles.predictions}>
            <Divider />
            <PredictionList status={status} predictions={predictions} linesById={linesById} />
          </View>
        )}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACE.lg, paddingTop: 14, paddingBottom: 10 },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.sm },
  lineRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingVertical: SPACE.xs,
  },
  predictions: { gap: 6, paddingTop: SPACE.sm },
});
