import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { FONTS, LINE_LETTER_COLORS, SPACE } from '../config/theme';
import { describeLines } from '../domain/accessibilityLabels';
import { selectTextColor } from '../domain/contrast';

/** Hidden from screen readers: the row or group around it names the line. */
export const LineDisc = memo(function LineDisc({ line, size = 22 }) {
  const radius = size / 2;
  const color = selectTextColor(line.colorHex, LINE_LETTER_COLORS);
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size }]}>
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <Circle cx={radius} cy={radius} r={radius} fill={line.colorHex} />
      </Svg>
      <Text allowFontScaling={false} style={[styles.letter, { color, fontSize: size * 0.54 }]}>
        {line.letter}
      </Text>
    </View>
  );
});

/** Set `isDecorative` inside a control whose own label already names the lines. */
export function LineDiscs({ lines, size, isDecorative = false }) {
  return (
    <View
      accessible
      aria-hidden={isDecorative}
      role="img"
      aria-label={describeLines(lines)}
      style={styles.group}
    >
      {lines.map((line) => (
        <LineDisc key={line.id} line={line} size={size} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center' },
  letter: { fontFamily: FONTS.bold, includeFontPadding: false },
  group: { flexDirection: 'row', gap: SPACE.xs },
});
