import Trash2 from 'lucide-react-native/icons/trash-2';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { RADIUS, SPACE } from '../config/theme';
import { usePalette } from '../hooks/usePalette';
import { AppText } from './AppText';

const REMOVE_THRESHOLD = 120;

function RemoveBackdrop() {
  const palette = usePalette();
  return (
    <View aria-hidden style={[styles.backdrop, { backgroundColor: palette.danger }]}>
      <View style={styles.action}>
        <Trash2 size={22} color={palette.onDanger} />
        <AppText variant="label" color="onDanger" maxFontSizeMultiplier={1.3}>
          Remove
        </AppText>
      </View>
    </View>
  );
}

/**
 * Calls `onRemove` after a swipe to the left. `children` is a function that receives a wrapper
 * for press handlers, because a swipe with a mouse or trackpad also ends in a press.
 */
export function SwipeToRemove({ onRemove, children }) {
  const isSwipingRef = useRef(false);

  function ignoreDuringSwipe(handlePress) {
    return () => {
      if (!isSwipingRef.current) handlePress();
    };
  }

  return (
    <Swipeable
      rightThreshold={REMOVE_THRESHOLD}
      overshootRight={false}
      renderRightActions={() => <RemoveBackdrop />}
      onSwipeableOpenStartDrag={() => (isSwipingRef.current = true)}
      onSwipeableClose={() => (isSwipingRef.current = false)}
      onSwipeableOpen={onRemove}
      childrenContainerStyle={styles.content}
    >
      {children(ignoreDuringSwipe)}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.xs, paddingBottom: SPACE.sm },
  backdrop: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    marginHorizontal: SPACE.lg,
    marginTop: SPACE.xs,
    marginBottom: SPACE.sm,
    borderRadius: RADIUS.card,
  },
  action: { alignItems: 'center', gap: SPACE.xs, paddingHorizontal: SPACE.xl },
});
