import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText } from '../../components/AppText';
import { Divider } from '../../components/Card';
import { SPACE } from '../../config/theme';
import { formatDistanceLabel, formatSeconds } from '../../domain/format';
import { selectSettings } from '../../store/settings';
import { SavedMinutesEditor } from './SavedMinutesEditor';

// The parts are estimates, and single seconds would claim more precision than they have.
const ROUNDING_SECONDS = 10;

function getTravelParts(timeToPlatform, units) {
  if (timeToPlatform.source === 'saved') {
    return [{ label: 'Your time to the platform', seconds: timeToPlatform.totalSeconds }];
  }
  const { entrance, walkMeters, walkSeconds, platformSeconds } = timeToPlatform;
  const distance = formatDistanceLabel(walkMeters, units);
  return [
    { label: `Walk about ${distance} to ${entrance.name}`, seconds: walkSeconds },
    { label: 'Entrance to platform', seconds: platformSeconds },
  ];
}

export function LeaveBreakdown({ station, timeToPlatform, marginSeconds }) {
  const { units } = useSelector(selectSettings);
  const parts = [
    ...getTravelParts(timeToPlatform, units),
    { label: 'In case the train is early', seconds: marginSeconds },
  ].map((part) => ({
    ...part,
    seconds: Math.round(part.seconds / ROUNDING_SECONDS) * ROUNDING_SECONDS,
  }));

  const totalSeconds = parts.reduce((sum, part) => sum + part.seconds, 0);

  return (
    <>
      <View style={styles.parts}>
        {parts.map(({ label, seconds }) => (
          <View key={label} accessible style={styles.part}>
            <AppText color="secondaryText" style={styles.label}>
              {label}
            </AppText>
            <AppText>{formatSeconds(seconds)}</AppText>
          </View>
        ))}
        <View accessible style={styles.part}>
          <AppText variant="label" style={styles.label}>
            Leave this long before the train
          </AppText>
          <AppText variant="label">{formatSeconds(totalSeconds)}</AppText>
        </View>
      </View>
      <Divider />
      <SavedMinutesEditor station={station} />
    </>
  );
}

const styles = StyleSheet.create({
  parts: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
  part: { flexDirection: 'row', alignItems: 'baseline', gap: SPACE.lg },
  label: { flex: 1 },
});
