import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS, SPACE } from '../config/theme';
import { usePalette } from '../hooks/usePalette';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export function SegmentedControl({ label, options, value, onChange }) {
  const palette = usePalette();
  const selectedStyle = { backgroundColor: palette.raised, boxShadow: palette.cardShadow };
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.control, { backgroundColor: palette.background }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && selectedStyle]}>
              <AppText
                variant="label"
                color={isSelected ? 'text' : 'secondaryText'}
                maxFontSizeMultiplier={1.6}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: 'row', paddingHorizontal: SPACE.xs, borderRadius: RADIUS.medium },
  target: { justifyContent: 'center', minHeight: MIN_TOUCH_SIZE, paddingVertical: SPACE.xs },
  segment: {
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.medium - SPACE.xs,
  },
});
