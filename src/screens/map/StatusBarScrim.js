import { StyleSheet } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { usePalette } from '../../hooks/usePalette';

/** Keeps the status bar readable over the map. */
export function StatusBarScrim({ height }) {
  const { background } = usePalette();
  return (
    <Svg aria-hidden width="100%" height={height} style={styles.scrim}>
      <Defs>
        <LinearGradient id="statusBarScrim" x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0.45" stopColor={background} stopOpacity={0.85} />
          <Stop offset="1" stopColor={background} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill="url(#statusBarScrim)" />
    </Svg>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', top: 0, pointerEvents: 'none' },
});
