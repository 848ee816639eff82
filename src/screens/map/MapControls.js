import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Waypoints from 'lucide-react-native/icons/waypoints';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { Touchable } from '../../components/Touchable';
import { MIN_TOUCH_SIZE, RADIUS, SPACE } from '../../config/theme';
import { usePalette } from '../../hooks/usePalette';
import { selectLocation } from '../../store/location';

function BackButton({ station, onPress, style }) {
  const palette = usePalette();
  return (
    <Touchable
      aria-label={`Back to ${station.name}`}
      onPress={onPress}
      style={[
        styles.back,
        { backgroundColor: palette.surface, boxShadow: palette.floatingShadow },
        style,
      ]}
    >
      <ChevronLeft size={22} color={palette.text} />
      <AppText variant="label" numberOfLines={1} style={styles.backLabel}>
        {station.shortName}
      </AppText>
    </Touchable>
  );
}

/** `originStation` is the station whose screen opened the map, if any. */
export function MapControls({ originStation, onBack, onLocate, onShowSystem }) {
  const isLocating = useSelector(selectLocation).status === 'locating';
  // A shadow does not separate the controls from the dark map.
  const outline = { borderWidth: 1, borderColor: usePalette().outline };
  return (
    <View style={styles.controls}>
      {originStation && <BackButton station={originStation} onPress={onBack} style={outline} />}
      <View style={styles.buttons}>
        <IconButton
          icon={LocateFixed}
          label="Show my location"
          variant="floating"
          style={outline}
          disabled={isLocating}
          onPress={onLocate}
        />
        <IconButton
          icon={Waypoints}
          label="Show the whole system"
          variant="floating"
          style={outline}
          onPress={onShowSystem}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACE.md,
    pointerEvents: 'box-none',
  },
  buttons: { marginLeft: 'auto', gap: SPACE.sm, pointerEvents: 'box-none' },
  back: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: 2,
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: SPACE.sm,
    paddingRight: SPACE.lg,
    borderRadius: RADIUS.pill,
  },
  backLabel: { flexShrink: 1 },
});
