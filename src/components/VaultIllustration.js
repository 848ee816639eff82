import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { RADIUS } from '../config/theme';
import { usePalette } from '../hooks/usePalette';
import { VaultPattern } from './VaultPattern';

const WIDTH = 168;
const HEIGHT = 112;
const DISC_SIZE = 64;

/** An icon that rises into the mouth of a station vault. `tone` is accent or warning. */
export function VaultIllustration({ icon: Icon, tone = 'accent' }) {
  const palette = usePalette();
  const color = palette[tone];
  const tintColor = tone === 'warning' ? palette.warningTint : palette.accentTint;
  const offsetY = useSharedValue(16);
  const riseStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));

  useEffect(() => {
    offsetY.set(withSpring(0));
  }, [offsetY]);

  return (
    <View aria-hidden style={styles.illustration}>
      <View style={[styles.vault, { backgroundColor: tintColor }]}>
        <VaultPattern
          size={WIDTH}
          innerRadius={44}
          arcCount={4}
          ribCount={24}
          color={color}
          opacity={0.28}
        />
      </View>
      <View style={[styles.platform, { backgroundColor: color }]} />
      <Animated.View style={[styles.disc, { backgroundColor: color }, riseStyle]}>
        <Icon size={30} color={palette.onAccent} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: { alignItems: 'center', height: HEIGHT + 4 },
  vault: {
    width: WIDTH,
    height: WIDTH / 2,
    borderTopLeftRadius: WIDTH / 2,
    borderTopRightRadius: WIDTH / 2,
    overflow: 'hidden',
  },
  platform: { width: WIDTH + 24, height: 3, borderRadius: RADIUS.pill, opacity: 0.35 },
  disc: {
    position: 'absolute',
    top: (WIDTH - DISC_SIZE) / 2,
    alignItems: 'center',
    justifyContent: 'center',
    width: DISC_SIZE,
    height: DISC_SIZE,
    borderRadius: RADIUS.pill,
  },
});
