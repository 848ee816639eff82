import { StyleSheet } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { AppText } from '../../components/AppText';
import { SPACE } from '../../config/theme';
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

export function MapAttribution() {
  const backgroundColor = `${usePalette().background}E6`;
  return (
    <AppText
      variant="caption"
      color="secondaryText"
      maxFontSizeMultiplier={1.2}
      style={[styles.attribution, { backgroundColor }]}
    >
      © OpenStreetMap contributors · Open Data DC · US Census Bureau
    </AppText>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', top: 0, pointerEvents: 'none' },
  attribution: {
    alignSelf: 'center',
    marginVertical: SPACE.xs,
    // Wider than the card, so that it stays on one line at 320 pt.
    marginHorizontal: -SPACE.sm,
    paddingHorizontal: SPACE.xs,
    borderRadius: 7,
    overflow: 'hidden',
    fontSize: 10,
    lineHeight: 14,
    textAlign: 'center',
  },
});
