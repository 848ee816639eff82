import { useNavigation } from '@react-navigation/native';
import isDeepEqual from 'fast-deep-equal';
import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText } from '../../components/AppText';
import { LineDiscs } from '../../components/LineDisc';
import { Row } from '../../components/Row';
import { RADIUS, SPACE } from '../../config/theme';
import { describeLines } from '../../domain/accessibilityLabels';
import { formatClockTime } from '../../domain/format';
import { getLines } from '../../domain/networkIndex';
import { useClockFormat } from '../../hooks/useClockFormat';
import { usePalette } from '../../hooks/usePalette';
import { selectNetworkIndex } from '../../store/schedule';

const TIME_WIDTH = 44;
const MAX_TIME_SCALE = 1.4;

export const StopRow = memo(function StopRow({
  stop,
  line,
  isRiderStation,
  hasTrackAbove,
  hasTrackBelow,
}) {
  const navigation = useNavigation();
  const palette = usePalette();
  const clockFormat = useClockFormat();
  const timeWidth = TIME_WIDTH * Math.min(useWindowDimensions().fontScale, MAX_TIME_SCALE);
  const networkIndex = useSelector(selectNetworkIndex);

  const { stationId, timeMs, isSkipped } = stop;
  const station = networkIndex.stationsById.get(stationId);
  const transferLineIds = isSkipped ? [] : station.lineIds.filter((id) => id !== line.id);
  const transferLines = getLines(networkIndex, transferLineIds);
  const time = timeMs && formatClockTime(timeMs, { ...clockFormat, omitsPeriod: true });
  const skipLabel = hasTrackBelow ? 'Skipped' : 'Not served';
  const labelParts = [
    station.name,
    isSkipped ? skipLabel.toLowerCase() : time,
    isRiderStation && 'your station',
    transferLines.length > 0 && `transfer to ${describeLines(transferLines)}`,
  ];

  const servedColor = isRiderStation ? palette.text : line.colorHex;
  const markerColor = isSkipped ? palette.inactive : servedColor;
  const trackStyle = { backgroundColor: line.colorHex };

  return (
    <Row
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={() => navigation.push('Station', { stationId })}
      style={[styles.row, isRiderStation && { backgroundColor: palette.accentTint }]}
    >
      <AppText
        color="secondaryText"
        maxFontSizeMultiplier={MAX_TIME_SCALE}
        style={{ width: timeWidth }}
      >
        {time ?? '–'}
      </AppText>
      <View style={styles.trackColumn}>
        <View style={[styles.track, hasTrackAbove && trackStyle]} />
        <View style={[styles.track, hasTrackBelow && trackStyle]} />
        <View
          style={[
            styles.marker,
            isSkipped && styles.skippedMarker,
            {
              borderColor: markerColor,
              backgroundColor: isSkipped ? palette.surface : palette.stopMarker,
            },
          ]}
        />
      </View>
      <View style={styles.station}>
        <View style={styles.name}>
          <AppText
            variant={isRiderStation ? 'rowTitle' : 'row'}
            color={isSkipped ? 'secondaryText' : 'text'}
            style={isSkipped && styles.skippedName}
          >
            {station.name}
          </AppText>
          {isRiderStation && (
            <AppText variant="secondary" color="accent">
              Your station
            </AppText>
          )}
        </View>
        {isSkipped && (
          <AppText variant="label" color="warning">
            {skipLabel}
          </AppText>
        )}
        {transferLines.length > 0 && <LineDiscs isDecorative lines={transferLines} size={20} />}
      </View>
    </Row>
  );
}, isDeepEqual);

const styles = StyleSheet.create({
  row: { gap: SPACE.sm, paddingVertical: 0 },
  trackColumn: { alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center', width: 18 },
  track: { flex: 1, width: 6 },
  marker: {
    position: 'absolute',
    width: 18,
    height: 18,
    borderWidth: 4,
    borderRadius: RADIUS.pill,
  },
  skippedMarker: { width: 12, height: 12, borderWidth: 2 },
  station: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE.xs,
    paddingLeft: SPACE.sm,
    paddingVertical: SPACE.sm,
  },
  name: { flexShrink: 1 },
  skippedName: { textDecorationLine: 'line-through' },
});
