import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS, SPACE } from '../config/theme';
import { usePalette } from '../hooks/usePalette';
import { AppText } from './AppText';
import { LineDisc } from './LineDisc';
import { Touchable } from './Touchable';

/** A selectable pill, with the disc of `line` if given. `role` is "radio" or "checkbox". */
export function Chip({ label, line, role, isSelected, onPress }) {
  const palette = usePalette();
  const colorStyle = isSelected
    ? { backgroundColor: palette.accentTint, borderColor: palette.accent }
    : { backgroundColor: palette.surface, borderColor: palette.outline };
  return (
    <Touchable
      role={role}
      aria-label={line ? `${label} line` : label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.chip, line && styles.chipWithDisc, colorStyle]}
    >
      {line && <LineDisc line={line} />}
      <AppText variant="label" color={isSelected ? 'accent' : 'text'}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACE.lg,
    borderWidth: 1.5,
    borderRadius: RADIUS.pill,
  },
  chipWithDisc: { paddingLeft: 10, paddingRight: 14 },
});
