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
import { Card, Divider } from './Card';

const PULSE_MS = 800;
const DESTINATION_WIDTHS = ['62%', '44%', '54%', '48%'];

function Pulse({ style, children }) {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={[style, pulseStyle]}>
      {children}
    </Animated.View>
  );
}

function Shape({ width, height, borderRadius = RADIUS.pill }) {
  return <View style={{ width, height, borderRadius, backgroundColor: usePalette().fill }} />;
}

function TrainShapes({ rowCount, isLarge }) {
  const discSize = isLarge ? 32 : 24;
  return DESTINATION_WIDTHS.slice(0, rowCount).map((width) => (
    <View key={width} style={[styles.row, isLarge && styles.largeRow]}>
      <Shape width={discSize} height={discSize} />
      <View style={styles.text}>
        <Shape width={width} height={14} />
        {isLarge && <Shape width="30%" height={10} />}
      </View>
      <Shape width={48} height={22} borderRadius={RADIUS.small} />
    </View>
  ));
}

export function TrainRowsSkeleton({ rowCount, isLarge = false }) {
  return (
    <Pulse>
      <TrainShapes rowCount={rowCount} isLarge={isLarge} />
    </Pulse>
  );
}

export function StationCardSkeleton() {
  return (
    <Card>
      <Pulse style={styles.card}>
        <Shape width="55%" height={20} />
        <Shape width="28%" height={16} />
        <View>
          <Divider />
          <TrainShapes rowCount={2} />
        </View>
      </Pulse>
    </Card>
  );
}

export function AlertCardSkeleton() {
  return (
    <Card>
      <Pulse style={styles.card}>
        <Shape width={24} height={24} />
        <Shape width="65%" height={20} />
        <Shape width="100%" height={12} />
        <Shape width="85%" height={12} />
        <Shape width="35%" height={14} />
      </Pulse>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.md, padding: SPACE.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, height: 36 },
  largeRow: { height: 62, paddingHorizontal: SPACE.lg },
  text: { flex: 1, gap: SPACE.sm },
});
