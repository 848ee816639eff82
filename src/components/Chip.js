import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS, SPACE } from '../config/theme';
import { describeLines } from '../domain/accessibilityLabels';
import { usePalette } from '../hooks/usePalette';
import { AppText } from './AppText';
import { LineDiscs } from './LineDisc';
import { Touchable } from './Touchable';

const SELECTED_COLORS = { background: 'text', border: 'text', label: 'surface' };
const UNSELECTED_COLORS = { background: 'surface', border: 'outline', label: 'text' };

/** A selectable pill with the discs of `lines`, a `label`, or both. `role` is radio or checkbox. */
export function Chip({ label, lines, role, isSelected, onPress }) {
  const palette = usePalette();
  const colors = isSelected ? SELECTED_COLORS : UNSELECTED_COLORS;
  const colorStyle = {
    backgroundColor: palette[colors.background],
    borderColor: palette[colors.border],
  };
  return (
    <Touchable
      role={role}
      aria-label={lines ? describeLines(lines) : label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.chip, lines && styles.chipWithDiscs, colorStyle]}
    >
      {lines && <LineDiscs isDecorative lines={lines} />}
      {label && (
        <AppText variant="label" color={colors.label} style={styles.label}>
          {label}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACE.md,
    borderWidth: 1,
    borderRadius: RADIUS.pill,
  },
  chipWithDiscs: { paddingHorizontal: 10 },
  label: { paddingHorizontal: SPACE.xs },
});
