import { StyleSheet, View } from 'react-native';
import { FONTS, RADIUS, SPACE } from '../config/theme';
import { usePalette } from '../hooks/usePalette';
import { AppText } from './AppText';

/** Minutes as a number, or BRD as a filled pill and ARR as an outlined one. */
export function Countdown({ label, minutes, isLarge = false }) {
  const palette = usePalette();

  if (minutes !== null) {
    return (
      <AppText variant={isLarge ? 'minutes' : 'cardTitle'} style={styles.minutes}>
        {minutes}
        <AppText
          variant="secondary"
          color="secondaryText"
          maxFontSizeMultiplier={1.5}
          style={styles.unit}
        >
          {' min'}
        </AppText>
      </AppText>
    );
  }

  const isFilled = label === 'BRD';
  return (
    <View
      style={[
        styles.pill,
        { borderColor: palette.text },
        isFilled && { backgroundColor: palette.text },
      ]}
    >
      <AppText
        variant="label"
        color={isFilled ? 'surface' : 'text'}
        maxFontSizeMultiplier={1.5}
        style={styles.pillText}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  minutes: { flexShrink: 0, fontFamily: FONTS.bold },
  // A nested line height would replace the larger one of the number on iOS.
  unit: { lineHeight: undefined },
  pill: {
    alignItems: 'center',
    minWidth: 52,
    paddingHorizontal: SPACE.sm,
    paddingVertical: 2,
    borderWidth: 1.5,
    borderRadius: RADIUS.small,
  },
  pillText: { fontFamily: FONTS.bold, letterSpacing: 0.4 },
});
