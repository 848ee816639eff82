import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { Platform, RefreshControl, StyleSheet, View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { MIN_TOUCH_SIZE, SPACE } from '../../config/theme';
import { usePalette } from '../../hooks/usePalette';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { FeedAgeFooter } from '../shared/FeedAge';
import { listStyles } from '../shared/listStyles';
import { FavoriteButton } from './FavoriteButton';
import { StationHeader } from './StationHeader';

const BAR_HEIGHT = MIN_TOUCH_SIZE + 2 * SPACE.sm;

/** The dark header that scrolls away under a fixed bar, then `children`, then the feed's age. */
export function StationLayout({ station, children }) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const refreshProps = usePullToRefresh();

  const scrollY = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler((event) => scrollY.set(event.contentOffset.y));
  const backdropStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollY.get(), [0, 16], [0, 1], 'clamp'),
  }));
  const titleStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollY.get(), [24, 48], [0, 1], 'clamp'),
  }));

  const headerColor = { backgroundColor: palette.header };
  const contentColor = { backgroundColor: palette.background };

  return (
    <View style={styles.screen}>
      {isFocused && <StatusBar style="light" />}
      <View style={[styles.overscrollBackdrop, headerColor]} />
      <View style={[styles.bar, { paddingTop: insets.top + SPACE.sm }]}>
        <Animated.View style={[styles.barBackdrop, headerColor, backdropStyle]} />
        <IconButton icon={ChevronLeft} variant="header" label="Back" onPress={navigation.goBack} />
        <Animated.View aria-hidden style={[styles.barTitle, titleStyle]}>
          <AppText variant="cardTitle" color="onHeader" numberOfLines={1}>
            {station.shortName}
          </AppText>
        </Animated.View>
        <FavoriteButton station={station} />
      </View>
      <Animated.ScrollView
        onScroll={handleScroll}
        refreshControl={
          <RefreshControl
            {...refreshProps}
            tintColor={palette.onHeader}
            progressViewOffset={insets.top}
            style={styles.refreshControl}
          />
        }
        contentContainerStyle={[styles.scrollContent, contentColor]}
      >
        <StationHeader station={station} paddingTop={insets.top + BAR_HEIGHT} />
        <View style={[listStyles.content, styles.content]}>{children}</View>
      </Animated.ScrollView>
      <FeedAgeFooter />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  overscrollBackdrop: { position: 'absolute', top: 0, left: 0, right: 0, height: '50%' },
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingBottom: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    pointerEvents: 'box-none',
  },
  barBackdrop: { position: 'absolute', inset: 0 },
  barTitle: { flex: 1 },
  // iOS would otherwise draw the spinner behind the header.
  refreshControl: { zIndex: Platform.select({ ios: 1 }) },
  scrollContent: { flexGrow: 1 },
  content: { paddingTop: SPACE.md },
});
