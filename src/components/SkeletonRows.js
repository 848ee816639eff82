import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { RADIUS, SPACE } from '../config/theme';
import { usePalette } from '../hooks/usePalette';

const PULSE_MS = 800;
const BAR_WIDTHS = ['62%', '44%', '54%'];

/** Pulsing placeholders in the shape of train rows: compact ones, or two-line ones if `isLarge`. */
export function SkeletonRows({ rowCount, isLarge = false }) {
  const fill = { backgroundColor: usePalette().fill };
  const opacity = useSharedValue(0.5);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(1, { duration: PULSE_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={pulseStyle}>
      {BAR_WIDTHS.slice(0, rowCount).map((width) => (
        <View key={width} style={[styles.row, isLarge && styles.largeRow]}>
          <View style={[styles.disc, isLarge && styles.largeDisc, fill]} />
          <View style={styles.text}>
            <View style={[styles.bar, { width }, fill]} />
            {isLarge && <View style={[styles.bar, styles.detailBar, fill]} />}
          </View>
          <View style={[styles.countdown, fill]} />
        </View>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, height: 36 },
  largeRow: { height: 62, paddingHorizontal: SPACE.lg },
  disc: { width: 24, height: 24, borderRadius: RADIUS.pill },
  largeDisc: { width: 32, height: 32 },
  text: { flex: 1, gap: SPACE.sm },
  bar: { height: 14, borderRadius: RADIUS.pill },
  detailBar: { width: '30%', height: 10 },
  countdown: { width: 48, height: 22, borderRadius: RADIUS.small },
});
