import { StyleSheet, View } from 'react-native';
import { SPACE } from '../config/theme';
import { AppText } from './AppText';
import { PredictionRow } from './PredictionRow';
import { TrainRowsSkeleton } from './Skeleton';

export const ARRIVAL_STATUS_MESSAGES = {
  empty: 'No predictions right now',
  unavailable: 'Live times unavailable.',
};

/** The trains of a summary card, for each status of `getStationArrivals`. */
export function PredictionList({ status, predictions, linesById }) {
  if (status === 'loading') return <TrainRowsSkeleton rowCount={2} />;
  if (predictions.length === 0) {
    return (
      <AppText color="secondaryText" style={styles.message}>
        {ARRIVAL_STATUS_MESSAGES[status]}
      </AppText>
    );
  }
  return (
    <View>
      {predictions.map((prediction) => (
        <PredictionRow
          key={prediction.key}
          prediction={prediction}
          line={linesById.get(prediction.lineId)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  message: { paddingVertical: SPACE.xs },
});
