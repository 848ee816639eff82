import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { LineDisc } from '../../components/LineDisc';
import { NoticeBar } from '../../components/NoticeBar';
import { Section } from '../../components/Section';
import { SPACE } from '../../config/theme';
import { selectNetworkIndex } from '../../store/schedule';
import { StopRow } from './StopRow';

export function TrainDetail({ train, riderStationId }) {
  const { linesById, stationsById } = useSelector(selectNetworkIndex);
  const { status, lineId, destination, cars, isTurnedShort, stops } = train;
  const line = linesById.get(lineId);
  const nextStation = stationsById.get(stops.find((stop) => !stop.isSkipped).stationId);
  const progress =
    status === 'notStarted'
      ? `Hasn’t left ${nextStation.name} yet`
      : `Next stop ${nextStation.name}`;
  const detail = cars ? `${cars} cars · ${progress}` : progress;
  const lastServedIndex = stops.findLastIndex((stop) => !stop.isSkipped);

  return (
    <>
      <Card
        accessible
        aria-label={`${line.name} line to ${destination}. ${detail}`}
        style={styles.summary}
      >
        <LineDisc line={line} size={44} />
        <View style={styles.summaryText}>
          <AppText variant="cardTitle">{`To ${destination}`}</AppText>
          <AppText variant="secondary" color="secondaryText">
            {detail}
          </AppText>
        </View>
      </Card>
      {isTurnedShort && (
        <NoticeBar
          tone="warning"
          icon={TriangleAlert}
          title={`This train ends early, at ${destination}`}
          detail="To go farther, change trains there."
        />
      )}
      <Section title="Stops">
        <Card>
          {stops.map((stop, index) => (
            <StopRow
              key={stop.key}
              stop={stop}
              line={line}
              isRiderStation={stop.stationId === riderStationId}
              hasTrackAbove={index <= lastServedIndex && (index > 0 || status === 'running')}
              hasTrackBelow={index < lastServedIndex}
            />
          ))}
        </Card>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, padding: SPACE.lg },
  summaryText: { flex: 1 },
});
