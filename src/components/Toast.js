import { StyleSheet } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MIN_TOUCH_SIZE, MOTION_MS, RADIUS, SPACE, TAB_BAR_HEIGHT } from '../config/theme';
import { usePalette } from '../hooks/usePalette';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export function Toast({ message, actionLabel, onAction }) {
  const palette = usePalette();
  const bottom = useSafeAreaInsets().bottom + TAB_BAR_HEIGHT + SPACE.md;
  return (
    <Animated.View
      entering={FadeInDown.duration(MOTION_MS.transition)}
      style={[
        styles.toast,
        { bottom, backgroundColor: palette.text, boxShadow: palette.floatingShadow },
      ]}
    >
      <AppText variant="label" color="surface" style={styles.message}>
        {message}
      </AppText>
      {actionLabel && (
        <Touchable onPress={onAction} style={styles.action}>
          <AppText variant="rowTitle" color="inverseAccent">
            {actionLabel}
          </AppText>
        </Touchable>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: SPACE.xxl,
    right: SPACE.xxl,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.medium,
  },
  message: { flex: 1, padding: SPACE.lg },
  action: { justifyContent: 'center', minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACE.lg },
});
