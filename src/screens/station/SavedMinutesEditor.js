import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { ControlRow } from '../../components/ControlRow';
import { Stepper } from '../../components/Stepper';
import { SAVED_MINUTES } from '../../config/limits';
import { SPACE } from '../../config/theme';
import { saveStationMinutes, selectSettings } from '../../store/settings';
import { useTimeToPlatform } from './useTimeToPlatform';

const DEFAULT_SECONDS = 300;

export function SavedMinutesEditor({ station }) {
  const dispatch = useDispatch();
  const savedMinutes = useSelector(selectSettings).savedMinutesByStationId[station.id];
  const currentSeconds = useTimeToPlatform(station)?.totalSeconds ?? DEFAULT_SECONDS;
  const [draftMinutes, setDraftMinutes] = useState(null);
  const minutes = draftMinutes ?? Math.min(SAVED_MINUTES.max, Math.ceil(currentSeconds / 60));

  function saveMinutes(value) {
    dispatch(saveStationMinutes({ stationId: station.id, minutes: value }));
    setDraftMinutes(null);
  }

  return (
    <>
      <ControlRow title="Use my own time">
        <Stepper
          name="minutes to the platform"
          unit="min"
          min={SAVED_MINUTES.min}
          max={SAVED_MINUTES.max}
          value={minutes}
          onChange={setDraftMinutes}
        />
      </ControlRow>
      <View style={styles.actions}>
        {minutes !== savedMinutes && (
          <Button
            label={`Save ${minutes} min`}
            onPress={() => saveMinutes(minutes)}
            style={styles.action}
          />
        )}
        {savedMinutes !== undefined && (
          <Button
            variant="secondary"
            label="Clear saved time"
            onPress={() => saveMinutes(null)}
            style={styles.action}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACE.sm,
    padding: SPACE.lg,
    paddingTop: 0,
  },
  action: { flexGrow: 1 },
});
