import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { AppText } from '../../components/AppText';
import { HOUR_MS } from '../../config/limits';
import { RADIUS, SPACE } from '../../config/theme';
import { formatAge } from '../../domain/format';
import { classifyFeed } from '../../domain/freshness';
import { useLiveValue } from '../../hooks/useLiveValue';
import { usePalette } from '../../hooks/usePalette';
import { selectTripFeed } from '../../store/feeds';

function describeFeed(feed, nowMs) {
  const status = classifyFeed(feed, nowMs);
  if (status === 'loading') return { isLive: false, text: 'Updating…' };
  if (feed.dataTimeMs === null || nowMs - feed.dataTimeMs >= HOUR_MS) {
    return { isLive: false, text: 'Not up to date' };
  }
  return { isLive: status === 'live', text: `Updated ${formatAge(nowMs - feed.dataTimeMs)} ago` };
}

/** "Updated 12 s ago", after a dot that is green only while the feed is live. */
export function FeedAge({ selectFeed = selectTripFeed }) {
  const palette = usePalette();
  const feed = useSelector(selectFeed);
  const { isLive, text } = useLiveValue((nowMs) => describeFeed(feed, nowMs));
  return (
    <View style={styles.age}>
      <View style={[styles.dot, { backgroundColor: isLive ? palette.live : palette.inactive }]} />
      <AppText variant="secondary" color="secondaryText" maxFontSizeMultiplier={1.5}>
        {text}
      </AppText>
    </View>
  );
}

export function FeedAgeFooter() {
  const { background, divider } = usePalette();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, SPACE.sm);
  return (
    <View
      style={[styles.footer, { paddingBottom, backgroundColor: background, borderColor: divider }]}
    >
      <FeedAge />
    </View>
  );
}

const styles = StyleSheet.create({
  age: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  dot: { width: 8, height: 8, borderRadius: RADIUS.pill },
  footer: { alignItems: 'center', paddingTop: SPACE.sm, borderTopWidth: 1 },
});
