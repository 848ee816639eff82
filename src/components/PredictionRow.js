import isDeepEqual from 'fast-deep-equal';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../config/theme';
import { describePrediction } from '../domain/accessibilityLabels';
import { useTextColumnStyle } from '../hooks/useTextColumnStyle';
import { AppText } from './AppText';
import { Countdown } from './Countdown';
import { LineDisc } from './LineDisc';

/** One train on one line of a summary card. */
export const PredictionRow = memo(function PredictionRow({ prediction, line }) {
  return (
    <View accessible aria-label={describePrediction(prediction, line)} style={styles.row}>
      <LineDisc line={line} size={24} />
      <AppText variant="row" style={useTextColumnStyle()}>
        {prediction.destination}
      </AppText>
      <Countdown label={prediction.label} minutes={prediction.minutes} />
    </View>
  );
}, isDeepEqual);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACE.md,
    minHeight: 36,
  },
});
