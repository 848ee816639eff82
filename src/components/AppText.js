import { StyleSheet, Text } from 'react-native';
import { TYPE_SCALE } from '../config/theme';
import { usePalette } from '../hooks/usePalette';

// Titles are already large, and a single long word has to fit a 320 pt screen.
const MAX_FONT_SCALES = { screenTitle: 1.3, longTitle: 1.3, minutes: 1.5, cardTitle: 1.6 };
const DEFAULT_MAX_FONT_SCALE = 2;

/** `variant` is a key of the type scale, and `color` a key of the palette. */
export function AppText({ variant = 'body', color = 'text', style, ...textProps }) {
  const palette = usePalette();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? DEFAULT_MAX_FONT_SCALE}
      style={[styles.text, TYPE_SCALE[variant], { color: palette[color] }, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  text: { fontVariant: ['tabular-nums'] },
});
