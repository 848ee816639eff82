import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText } from '../../components/AppText';
import { Divider } from '../../components/Card';
import { SPACE } from '../../config/theme';
import { formatDistanceLabel, formatSeconds } from '../../domain/format';
import { selectSettings } from '../../store/settings';
import { SavedMinutesEditor } from './SavedMinutesEditor';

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
  ];

  return (
    <>
      <View style={styles.parts}>
        {parts.map(({ label, seconds }) => (
          <View key={label} accessible style={styles.part}>
            <AppText color="secondaryText" style={styles.label}>
              {label}
            </AppText>
            <AppText variant="label">{formatSeconds(seconds)}</AppText>
          </View>
        ))}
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
