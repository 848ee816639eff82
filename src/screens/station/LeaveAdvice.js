import Footprints from 'lucide-react-native/icons/footprints';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText } from '../../components/AppText';
import { ExpandIndicator } from '../../components/ExpandIndicator';
import { Row } from '../../components/Row';
import { FONTS, MIN_TOUCH_SIZE } from '../../config/theme';
import { formatClockTime } from '../../domain/format';
import { getLeaveAdvice } from '../../domain/leaveTime';
import { useClockFormat } from '../../hooks/useClockFormat';
import { useLiveValue } from '../../hooks/useLiveValue';
import { usePalette } from '../../hooks/usePalette';
import { selectTripFeed } from '../../store/feeds';
import { selectNetworkIndex } from '../../store/schedule';
import { selectSettings } from '../../store/settings';
import { ElevatorWarning } from '../shared/ElevatorWarning';
import { LeaveBreakdown } from './LeaveBreakdown';
import { useTimeToPlatform } from './useTimeToPlatform';

/** "Leave in 2 min for the 5:12 Orange", which expands to the arithmetic behind it. */
export const LeaveAdvice = memo(function LeaveAdvice({ station, directionId }) {
  const palette = usePalette();
  const clockFormat = useClockFormat();
  const tripFeed = useSelector(selectTripFeed);
  const { linesById } = useSelector(selectNetworkIndex);
  const { stepFreeOnly } = useSelector(selectSettings);
  const [isExpanded, setIsExpanded] = useState(false);

  const timeToPlatform = useTimeToPlatform(station);
  const advice = useLiveValue((nowMs) => {
    if (!timeToPlatform) return undefined;
    const secondsToPlatform = timeToPlatform.totalSeconds;
    return getLeaveAdvice({ station, tripFeed, secondsToPlatform, nowMs })[directionId];
  });
  if (!advice) return null;

  const { minutesUntilLeave, arrivalMs, lineId, marginSeconds } = advice;
  const trainTime = formatClockTime(arrivalMs, { ...clockFormat, omitsPeriod: true });

  return (
    <View>
      <View style={{ backgroundColor: palette.accentTint }}>
        <Row
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.row}
        >
          <Footprints size={18} color={palette.accent} />
          <View style={styles.text}>
            <AppText color="accent">
              <AppText color="accent" style={styles.instruction}>
                {minutesUntilLeave === 0 ? 'Leave now' : `Leave in ${minutesUntilLeave} min`}
              </AppText>
              {` for the ${trainTime} ${linesById.get(lineId).name}`}
            </AppText>
            {stepFreeOnly && <ElevatorWarning station={station} />}
          </View>
          <ExpandIndicator isExpanded={isExpanded} color="accent" />
        </Row>
      </View>
      {isExpanded && (
        <LeaveBreakdown
          station={station}
          timeToPlatform={timeToPlatform}
          marginSeconds={marginSeconds}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE },
  text: { flex: 1 },
  instruction: { fontFamily: FONTS.semibold },
});
