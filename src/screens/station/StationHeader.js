import MapIcon from 'lucide-react-native/icons/map';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconLabel } from '../../components/IconLabel';
import { LineDiscs } from '../../components/LineDisc';
import { LineStripe } from '../../components/LineStripe';
import { Touchable } from '../../components/Touchable';
import { VaultPattern } from '../../components/VaultPattern';
import { MIN_TOUCH_SIZE, RADIUS, SPACE } from '../../config/theme';
import { useLines } from '../../hooks/useLines';
import { usePalette } from '../../hooks/usePalette';
import { useOpenMap } from './useOpenMap';

const VAULT_SIZE = 520;
const MAX_LARGE_TITLE_LENGTH = 22;

export function StationHeader({ station, paddingTop }) {
  const palette = usePalette();
  const lines = useLines(station.lineIds);
  const openMap = useOpenMap(station);
  const titleVariant = station.name.length > MAX_LARGE_TITLE_LENGTH ? 'longTitle' : 'screenTitle';

  return (
    <View style={[styles.header, { paddingTop, backgroundColor: palette.header }]}>
      <VaultPattern
        size={VAULT_SIZE}
        innerRadius={64}
        arcCount={6}
        ribCount={24}
        color={palette.onHeader}
        opacity={0.11}
        style={styles.vault}
      />
      <View style={styles.content}>
        <AppText role="heading" variant={titleVariant} color="onHeader">
          {station.name}
        </AppText>
        <View style={styles.row}>
          <LineDiscs lines={lines} size={26} />
          <Touchable
            onPress={() => openMap({ type: 'station' })}
            style={[styles.mapButton, { backgroundColor: palette.headerControl }]}
          >
            <IconLabel icon={MapIcon} text="Show on map" color="onHeader" variant="label" />
          </Touchable>
        </View>
      </View>
      <LineStripe lines={lines} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { overflow: 'hidden' },
  vault: { position: 'absolute', right: 40 - VAULT_SIZE / 2, bottom: -VAULT_SIZE / 2 - 12 },
  content: {
    gap: SPACE.xs,
    paddingLeft: SPACE.lg + SPACE.xs,
    paddingRight: SPACE.lg,
    paddingBottom: SPACE.md,
  },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE.sm,
  },
  mapButton: {
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 14,
    borderRadius: RADIUS.pill,
  },
});
