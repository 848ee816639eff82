import MapPin from 'lucide-react-native/icons/map-pin';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { NoticeBar } from '../../components/NoticeBar';
import { SPACE } from '../../config/theme';
import { formatEntranceDetail } from '../../domain/format';
import { OfflineNotice } from '../shared/OfflineNotice';
import { StationPredictions } from '../shared/StationPredictions';
import { BestExitAdvice } from './BestExitAdvice';
import { ExitDetails } from './ExitDetails';
import { MapCard } from './MapCard';

const CALLOUT_PREDICTION_COUNT = 2;

function StationTrains({ selection: { station } }) {
  return (
    <>
      <OfflineNotice />
      <StationPredictions station={station} count={CALLOUT_PREDICTION_COUNT} />
    </>
  );
}

function EntranceSummary({ selection: { station, entrance } }) {
  return (
    <ExitDetails
      station={station}
      entrance={entrance}
      title={entrance.name}
      detail={formatEntranceDetail(entrance)}
    />
  );
}

function BestExitPrompt() {
  return (
    <NoticeBar
      icon={MapPin}
      tone="accent"
      title="Press and hold on your destination"
      detail="We’ll show you the closest exit."
    />
  );
}

const CONTENT_COMPONENTS = {
  station: StationTrains,
  entrance: EntranceSummary,
  bestExitPrompt: BestExitPrompt,
  pin: BestExitAdvice,
};

export function SelectionCard({
  selection,
  originStation,
  onOpenStation,
  onShowExits,
  ...cardProps
}) {
  const { type, station } = selection;
  if (!station) {
    return (
      <MapCard title="No exit found" {...cardProps}>
        <AppText color="secondaryText">
          No exit is listed as step-free. Turn off “Step-free exits only” in Settings to see the
          others.
        </AppText>
      </MapCard>
    );
  }

  const Content = CONTENT_COMPONENTS[type];
  return (
    <MapCard title={station.name} lineIds={station.lineIds} {...cardProps}>
      <Content selection={selection} originStation={originStation} />
      <View style={styles.actions}>
        {type === 'station' && (
          <Button
            label="Exits"
            variant="secondary"
            onPress={() => onShowExits(station)}
            style={styles.secondaryAction}
          />
        )}
        <Button label="See arrivals" onPress={() => onOpenStation(station)} style={styles.action} />
      </View>
    </MapCard>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  action: { flexGrow: 2 },
  secondaryAction: { flexGrow: 1 },
});
