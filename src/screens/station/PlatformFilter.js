import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Chip } from '../../components/Chip';
import { SPACE } from '../../config/theme';
import { getLines } from '../../domain/networkIndex';
import { selectNetworkIndex } from '../../store/schedule';

// More directions than this do not fit on one screen.
const MAX_UNFILTERED_DIRECTION_COUNT = 2;

/** The two directions of a platform level serve the same lines, and so have the same key. */
export function getPlatformKey(directionGroup) {
  return directionGroup.lineIds.join();
}

/** At a transfer station, narrows the directions to those of one level. Null selects all. */
export const PlatformFilter = memo(function PlatformFilter({ station, platformKey, onChange }) {
  const networkIndex = useSelector(selectNetworkIndex);
  const { directionGroups } = station;
  if (directionGroups.length <= MAX_UNFILTERED_DIRECTION_COUNT) return null;

  const groupsByKey = new Map(directionGroups.map((group) => [getPlatformKey(group), group]));
  return (
    <View role="radiogroup" aria-label="Show trains of" style={styles.chips}>
      <Chip
        role="radio"
        label="All"
        isSelected={platformKey === null}
        onPress={() => onChange(null)}
      />
      {[...groupsByKey].map(([key, group]) => (
        <Chip
          key={key}
          role="radio"
          lines={getLines(networkIndex, group.lineIds)}
          isSelected={key === platformKey}
          onPress={() => onChange(key)}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm, marginBottom: -SPACE.xs },
});
